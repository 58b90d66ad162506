export { ValuesScreen as default } from '../../../src/features/values/values-screen';
