import { getReviews } from '@apronlog/domain';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { ItemList } from '@/components/layout/ItemList';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { REVIEW_ICON } from '@/components/review/reviewStatuses';
import { RecordRow } from '@/components/rows/RecordRow';
import { listRecordMarkers } from '@/i18n/records';
import { describeReviewSignature, formatReviewPeriod } from '@/i18n/reviewDescriptions';

export function PastReviewsScreen({ navigation }) {
  const context = useDescriptionContext();
  const { t, recordSet } = context;

  function renderReview(review) {
    const count = review.repeatedProblemCount;
    return (
      <RecordRow
        title={formatReviewPeriod(review, context)}
        description={describeReviewSignature(review, context)}
        badges={[
          count > 0 && { tone: 'warning', label: t('review.repeatedCount', { count }) },
          ...listRecordMarkers(review, context),
        ]}
        onPress={() => navigation.navigate('ReviewDetail', { reviewId: review.id })}
      />
    );
  }

  return (
    <Screen title={t('review.past.title')} isScrollable={false}>
      <ItemList
        items={getReviews(recordSet)}
        renderItem={renderReview}
        placeholder={
          <EmptyListPlaceholder
            icon={REVIEW_ICON}
            title={t('review.past.emptyTitle')}
            message={t('review.past.emptyMessage')}
            action={{
              label: t('review.past.openNext'),
              onPress: () => navigation.navigate('Review', undefined, { pop: true }),
            }}
          />
        }
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}
