export { DayDetailScreen as default } from '../../../src/features/history/day/day-detail-screen';
