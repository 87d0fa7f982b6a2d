import { PastReviewsScreen } from '@/screens/review/PastReviewsScreen';
import { ReviewDetailScreen } from '@/screens/review/ReviewDetailScreen';
import { ReviewScreen } from '@/screens/review/ReviewScreen';

export const REVIEW_SCREENS = {
  Review: ReviewScreen,
  PastReviews: PastReviewsScreen,
  ReviewDetail: ReviewDetailScreen,
};
