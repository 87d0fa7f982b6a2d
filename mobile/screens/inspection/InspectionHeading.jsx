import { getKitchen, getKitchenStartDate, INSPECTION_DAY_COUNT } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { LanguageTabs } from '@/components/inputs/LanguageTabs';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { ClockSkewNotice } from '@/components/sync/ClockSkewNotice';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { useSyncState } from '@/hooks/store/useSync';
import { formatReviewPeriod } from '@/i18n/reviewDescriptions';

/** Says whose records these are, for which dates, and how complete this device's copy is. */
export function InspectionHeading({ summary }) {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const { t, formatters, recordSet } = context;
  const syncSummary = useSyncSummary();
  const syncedAt = useSyncState((state) => state.syncedAt);
  const startDate = getKitchenStartDate(recordSet);
  const dayCount = INSPECTION_DAY_COUNT;

  return (
    <>
      <LanguageTabs
        value={formatters.language}
        onChange={(language) => navigation.setParams({ language })}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          {getKitchen(recordSet).name}
        </AppText>
        <AppText>
          {t('inspection.period', { dayCount, dates: formatReviewPeriod(summary, context) })}
        </AppText>
        {startDate > summary.fromDate && (
          <AppText variant="caption" color="secondaryText">
            {t('inspection.startDate', { date: formatters.formatDate(startDate) })}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {t('sync.status.lastSync', { time: formatters.formatTimestamp(syncedAt) })}
        </AppText>
      </View>
      {syncSummary.tone !== 'success' && (
        <Notice {...syncSummary} message={t('inspection.unsynced')} />
      )}
      <ClockSkewNotice />
      {!summary.hasRecords && (
        <Notice
          tone="warning"
          icon="clipboard-text-off-outline"
          title={t('inspection.noRecords', { dayCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
});
