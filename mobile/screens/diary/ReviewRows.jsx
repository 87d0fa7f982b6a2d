import { getRepeatedProblems, getReviewSchedule } from '@apronlog/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { REVIEW_ICON, REVIEW_STATUS_TONES } from '@/components/review/reviewStatuses';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useNow } from '@/hooks/store/useClock';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { joinParts } from '@/i18n/records';
import { describeReviewSchedule } from '@/i18n/reviewDescriptions';

/** Links to the next 4-weekly review and to the signed ones. */
export function ReviewRows() {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const now = useNow();
  const { t, recordSet } = context;
  const schedule = getReviewSchedule(recordSet, now);
  const { fromDate, toDate, status } = schedule;
  const { isLoaded } = useLoadedPeriod(schedule);
  // The tab stays mounted, and a save on another screen must not wait for four weeks of summaries.
  const showsCount = useIsFocused() && isLoaded;
  const count = useMemo(
    () => (showsCount ? getRepeatedProblems(recordSet, { fromDate, toDate, now }).length : 0),
    [showsCount, recordSet, fromDate, toDate, now],
  );

  return (
    <>
      <SectionHeading title={t('diary.sections.reviews')} />
      <RowGroup>
        <NavigationRow
          icon={REVIEW_ICON}
          tone={REVIEW_STATUS_TONES[status]}
          title={t('records.types.periodicReviews')}
          subtitle={joinParts(
            describeReviewSchedule(schedule, context),
            count > 0 && t('review.repeatedCount', { count }),
          )}
          onPress={() => navigation.navigate('Review')}
        />
        <NavigationRow
          icon="history"
          title={t('review.past.title')}
          onPress={() => navigation.navigate('PastReviews')}
        />
      </RowGroup>
    </>
  );
}
