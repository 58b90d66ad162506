export { MorningScreen as default } from '../../src/features/morning/morning-screen';
