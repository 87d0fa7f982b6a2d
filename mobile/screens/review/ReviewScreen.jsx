import { getReviewSchedule } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { Screen } from '@/components/layout/Screen';
import { REVIEW_ICON } from '@/components/review/reviewStatuses';
import { useNow } from '@/hooks/store/useClock';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useActiveStaff } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';
import { ReviewForm } from '@/screens/review/ReviewForm';

export function ReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const schedule = getReviewSchedule(useRecordSet(), useNow());
  const periodLoader = useLoadedPeriod(schedule);
  // One draft per manager, so that nobody signs another person's answers.
  const draft = useLocalValue(`reviewDraft:${useActiveStaff().id}`);
  const loader = periodLoader.isLoaded ? draft.loader : periodLoader;

  const screenProps = {
    title: t('records.types.periodicReviews'),
    headerActions: [
      {
        icon: 'history',
        label: t('review.past.title'),
        onPress: () => navigation.navigate('PastReviews', undefined, { pop: true }),
      },
    ],
  };

  if (loader.isLoaded && schedule.canSign) {
    return (
      <ReviewForm key={schedule.fromDate} schedule={schedule} draft={draft} {...screenProps} />
    );
  }
  return (
    <Screen {...screenProps}>
      <LoadingBoundary loader={loader}>
        <EmptyListPlaceholder
          icon={REVIEW_ICON}
          title={t('review.empty.title')}
          message={t('review.empty.message', { date: formatDate(schedule.dueDate) })}
        />
      </LoadingBoundary>
    </Screen>
  );
}
