import { getTemperatureDayProgress } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

/** Says what is left of today's checks. It renders nothing on a day without any. */
export function DayProgress() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { scheduledCount, doneCount, dueCount, overdueCount, dueAt } = getTemperatureDayProgress(
    useRecordSet(),
    useBusinessDate(),
    useNow(),
  );
  if (scheduledCount === 0) return null;
  const progressText = t('temperatures.list.progress', { done: doneCount, total: scheduledCount });

  function getHeadline() {
    const count = dueCount + overdueCount;
    if (count > 0) return t('temperatures.list.due', { count });
    if (dueAt) return t('temperatures.list.nextCheck', { time: formatTime(dueAt) });
    return t('temperatures.list.finished');
  }

  return (
    <View style={styles.container}>
      <View>
        <AppText variant="headline">{getHeadline()}</AppText>
        <View style={styles.row}>
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {progressText}
          </AppText>
          <SyncBadge />
        </View>
      </View>
      <ProgressMeter value={doneCount} total={scheduledCount} label={progressText} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SPACING.xl },
  text: { flex: 1 },
});
