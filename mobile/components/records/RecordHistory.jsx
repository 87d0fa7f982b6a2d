import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LabeledValue } from '@/components/common/LabeledValue';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RecordRow } from '@/components/rows/RecordRow';
import { SPACING } from '@/constants/sizes';
import { listHistoryEntries } from '@/i18n/records';

const ENTRY_APPEARANCES = {
  original: { icon: 'plus-circle-outline', tone: 'neutral' },
  edit: { icon: 'pencil-outline', tone: 'blue' },
  correction: { icon: 'file-edit-outline', tone: 'purple' },
};

/** The read-only changes of `record`, newest first. It renders nothing for an unchanged record. */
export function RecordHistory({ record }) {
  const context = useDescriptionContext();
  const { t, formatters } = context;
  const entries = listHistoryEntries(record, context).reverse();
  if (entries.length === 1) return null;

  function renderChange({ key, label, before, after }) {
    return (
      <View key={key} accessible aria-label={t('records.history.change', { label, before, after })}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText>
          <AppText color="secondaryText">{before}</AppText> → {after}
        </AppText>
      </View>
    );
  }

  return (
    <>
      <SectionHeading title={t('records.history.title')} />
      {entries.map(({ id, type, title, staffName, createdAt, reason, changes }) => (
        <RecordRow
          key={id}
          {...ENTRY_APPEARANCES[type]}
          title={title}
          time={formatters.formatTimestamp(createdAt)}
          description={staffName}
        >
          {type !== 'original' && (
            <View style={styles.changes}>
              {changes.map(renderChange)}
              {Boolean(reason) && (
                <LabeledValue label={t('records.change.reason')} value={reason} />
              )}
            </View>
          )}
        </RecordRow>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  changes: { gap: SPACING.sm, marginTop: SPACING.xs },
});
