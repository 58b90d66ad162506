export { ReviewDetailScreen as default } from '../../../../src/features/reviews/review-detail-screen';
