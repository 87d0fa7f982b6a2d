import { getOpenDateOverride, isKitchenOpen } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate } from '@/hooks/store/useClock';
import { usePlan } from '@/hooks/store/usePlan';
import { useKitchen, useRecordSelector, useRecordWriter } from '@/hooks/store/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';

/** Renders nothing on an open day. On a closed one, anyone can mark today as open. */
export function ClosedDayNotice() {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { features } = usePlan();
  const { openWeekdays } = useKitchen();
  const recordWriter = useRecordWriter();
  const date = useBusinessDate();
  const isOpen = useRecordSelector((recordSet) => isKitchenOpen(recordSet, date));
  const override = useRecordSelector((recordSet) => getOpenDateOverride(recordSet, date));

  const [voidOverride] = useAsyncAction((record) =>
    recordWriter.updateRecord(record, { voided: true }),
  );
  const [markDateOpen, isSaving] = useAsyncAction(async () => {
    const record = await recordWriter.createRecord('openDateOverrides', { date, open: true });
    showMessage(t('kitchen.closedDay.opened'), {
      label: t('common.undo'),
      onPress: () => voidOverride(record),
    });
  });

  if (isOpen) return null;
  const isUnscheduled = openWeekdays.length === 0 && !override;
  return (
    <SurfaceCard style={styles.card}>
      <NavigationRow
        icon="store-clock-outline"
        tone="neutral"
        title={t(isUnscheduled ? 'kitchen.closedDay.unscheduled' : 'kitchen.closedDay.closed')}
        subtitle={t('kitchen.closedDay.message')}
      />
      {features.canWrite && (
        <ActionButton
          label={t('kitchen.closedDay.open')}
          isLoading={isSaving}
          onPress={markDateOpen}
          style={styles.button}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  button: { margin: SPACING.md, marginTop: 0 },
});
