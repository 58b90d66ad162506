export { ValueDetailScreen as default } from '../../../src/features/values/value-detail-screen';
