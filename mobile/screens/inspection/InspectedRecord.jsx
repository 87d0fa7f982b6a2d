import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { LogRecordRow } from '@/components/records/LogRecordRow';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { SPACING } from '@/constants/sizes';
import { joinParts, listHistoryEntries } from '@/i18n/records';

/** A log record, followed by each of its edits and corrections with both values. */
export function InspectedRecord({ record, showsDate, onToggle = null }) {
  const context = useDescriptionContext();
  const { t, formatters } = context;
  const changeEntries = listHistoryEntries(record, context).slice(1);

  return (
    <View style={styles.record}>
      <LogRecordRow record={record} showsDate={showsDate} onPress={onToggle} />
      {changeEntries.map(({ id, title, staffName, createdAt, changes, reason }) => (
        <Notice key={id} tone="neutral" icon="subdirectory-arrow-right">
          <AppText variant="label">
            {joinParts(title, formatters.formatTimestamp(createdAt), staffName)}
          </AppText>
          {changes.map(({ key, ...change }) => (
            <AppText key={key} variant="caption">
              {t('records.history.change', change)}
            </AppText>
          ))}
          {Boolean(reason) && (
            <AppText variant="caption">{t('inspection.reason', { reason })}</AppText>
          )}
        </Notice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: SPACING.xs },
});
