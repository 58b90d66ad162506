export { HorizonScreen as default } from '../../../src/features/horizon/horizon-screen';
