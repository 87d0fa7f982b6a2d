import { getCertificates } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/common/AppText';
import { StatusBadge } from '@/components/common/StatusBadge';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { getTrainingBadge } from '@/components/training/trainingBadges';
import { SPACING } from '@/constants/sizes';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';

/** Shows an `entry` from `getTrainingEntries` with its certificates. `onEdit` may be falsy. */
export function TrainingCard({ entry, onEdit }) {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useFormatters();
  const getStaffName = useStaffNames();
  const certificates = getCertificates(useRecordSet(), entry.record);
  const { course, completedOn, expiresOn, meta } = entry.record;
  const { staffId, createdAt } = meta.currentVersion;

  return (
    <RowGroup>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText variant="subtitle">{course}</AppText>
          <View style={styles.badge}>
            <StatusBadge {...getTrainingBadge(t, entry)} />
          </View>
          <AppText>{t('training.completedOn', { date: formatDate(completedOn) })}</AppText>
          {Boolean(expiresOn) && (
            <AppText>{t('training.expiresOn', { date: formatDate(expiresOn) })}</AppText>
          )}
          <AppText variant="caption" color="secondaryText">
            {t('training.savedBy', {
              name: getStaffName(staffId),
              time: formatTimestamp(createdAt),
            })}
          </AppText>
        </View>
        {onEdit && (
          <IconAction
            icon="pencil-outline"
            label={t('common.editNamed', { name: course })}
            onPress={onEdit}
          />
        )}
      </View>
      {certificates.map((certificate) => (
        <DocumentRow key={certificate.id} document={certificate} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: 2, padding: SPACING.md },
  badge: { alignItems: 'flex-start', marginVertical: SPACING.xs },
});
