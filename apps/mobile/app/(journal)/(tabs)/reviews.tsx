export { ReviewsScreen as default } from '../../../src/features/reviews/reviews-screen';
