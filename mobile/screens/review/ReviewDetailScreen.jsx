import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SignedReview } from '@/components/review/SignedReview';
import { useRecord } from '@/hooks/store/useRecords';

export function ReviewDetailScreen({ route }) {
  const { t } = useTranslation();
  const review = useRecord('periodicReviews', route.params.reviewId);
  return (
    <Screen title={t('records.types.periodicReviews')}>
      <SignedReview review={review} />
    </Screen>
  );
}
