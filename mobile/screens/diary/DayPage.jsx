import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SPACING } from '@/constants/sizes';
import { useFormatters } from '@/hooks/useFormatters';
import { DayEntries } from '@/screens/diary/DayEntries';
import { DAY_STATUS_STYLES } from '@/screens/diary/dayStatuses';
import { DayTotals } from '@/screens/diary/DayTotals';
import { TradingNotice } from '@/screens/diary/TradingNotice';

/** `day` is the result of `getDiaryDay`. */
export function DayPage({ day, isToday, isCleaningLoaded }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const statusStyle = DAY_STATUS_STYLES[day.status];

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {formatDate(day.businessDate, 'long')}
        </AppText>
        {statusStyle && <StatusBadge label={t(`diary.statuses.${day.status}`)} {...statusStyle} />}
      </View>
      <TradingNotice day={day} isToday={isToday} />
      {day.canWrite ? (
        <>
          <DayTotals day={day} isToday={isToday} isCleaningLoaded={isCleaningLoaded} />
          <DayEntries day={day} />
        </>
      ) : (
        <EmptyListPlaceholder
          icon="calendar-clock-outline"
          title={t('diary.future.title')}
          message={t('diary.future.message')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
