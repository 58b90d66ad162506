export { MiddayScreen as default } from '../../src/features/midday/midday-screen';
