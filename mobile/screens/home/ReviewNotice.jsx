import { getReviewSchedule } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';

/** Tells a manager that the 4-weekly review is due. */
export function ReviewNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canConfigure = useCanConfigure();
  const { status } = getReviewSchedule(useRecordSet(), useNow());

  if (!canConfigure || status === 'upcoming') return null;
  return (
    <Notice
      tone="warning"
      icon="clipboard-text-clock-outline"
      title={t(`home.review.${status}`)}
      message={t('home.review.message')}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
