export { EveningScreen as default } from '../../src/features/evening/evening-screen';
