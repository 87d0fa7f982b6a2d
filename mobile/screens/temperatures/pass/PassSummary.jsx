import { findRecord, getRecord } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { OpenFlagsNotice } from '@/components/flags/OpenFlagsNotice';
import { Screen } from '@/components/layout/Screen';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { EQUIPMENT_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/sizes';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { describeRecord, getRecordContent, joinParts, listRecordMarkers } from '@/i18n/records';
import { useHasElapsed } from '@/hooks/useHasElapsed';

function SummaryRow({ equipmentId, reference }) {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const { t, formatters, recordSet } = context;
  const equipment = getRecord(recordSet, 'equipment', equipmentId);
  const rowProps = {
    icon: EQUIPMENT_ICONS[equipment.kind],
    title: formatters.formatText(equipment, 'name'),
  };
  if (!reference) {
    const badge = { tone: 'warning', label: t('temperatures.summary.skipped') };
    return <NavigationRow {...rowProps} tone="warning" badge={badge} />;
  }

  const record = findRecord(recordSet, reference);
  const isReading = reference.table === 'temperatureReadings';
  const { summary, tone } = describeRecord(getRecordContent(record), context);
  const markerLabels = listRecordMarkers(record, context).map(({ label }) => label);
  return (
    <NavigationRow
      {...rowProps}
      tone={tone}
      subtitle={joinParts(!isReading && t('temperatures.notInUse'), summary, ...markerLabels)}
      subtitleColor={tone}
      trailing={
        isReading ? (
          <AppText variant="title">{formatters.formatTemperature(record.valueC)}</AppText>
        ) : null
      }
      onPress={() => navigation.navigate('RecordDetail', reference)}
    />
  );
}

/** The end of a pass. `queue` is from `usePassQueue`. */
export function PassSummary({ queue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Done takes the position of the last item's Save button.
  const isPastDoubleTap = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  const { equipmentIds, references, uncheckedCount } = queue;
  const total = equipmentIds.length;
  const isComplete = uncheckedCount === 0;

  return (
    <Screen
      title={t('temperatures.summary.title')}
      leadingAction={{ icon: 'close', label: t('common.close'), onPress: navigation.goBack }}
      footer={
        <>
          {!isComplete && (
            <ActionButton
              label={t('temperatures.summary.resume', { count: uncheckedCount })}
              onPress={queue.requeueSkippedItems}
            />
          )}
          <ActionButton
            variant={isComplete ? 'filled' : 'outlined'}
            label={t('common.done')}
            disabled={!isPastDoubleTap}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <Icon
          name={isComplete ? 'check-circle' : 'progress-check'}
          size="xl"
          color={isComplete ? 'success' : 'primary'}
        />
        <AppText role="heading" variant="headline" align="center">
          {isComplete
            ? t('temperatures.summary.complete')
            : t('temperatures.summary.partial', { done: total - uncheckedCount, total })}
        </AppText>
      </View>
      <RowGroup>
        {equipmentIds.map((id) => (
          <SummaryRow key={id} equipmentId={id} reference={references[id]} />
        ))}
      </RowGroup>
      <OpenFlagsNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
});
