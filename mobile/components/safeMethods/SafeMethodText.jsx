import { getSafeMethodSection, isSafeMethodUnreviewed, parseSafetyPoints } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { RowGroup } from '@/components/rows/RowGroup';
import { SafetyPoint } from '@/components/safeMethods/SafetyPoint';
import { SECTION_ICONS } from '@/components/safeMethods/sectionIcons';
import { SPACING } from '@/constants/sizes';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';

function TextCard({ icon, tone, title, children }) {
  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <Icon name={icon} color={tone} />
        <AppText role="heading" variant="subtitle" color={tone} style={styles.fill}>
          {title}
        </AppText>
      </View>
      {children}
    </SurfaceCard>
  );
}

function ReviewStatus({ method }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const getStaffName = useStaffNames();

  if (method.notRelevant) return <StatusBadge icon="minus" label={t('safeMethods.notRelevant')} />;
  if (isSafeMethodUnreviewed(method)) {
    return <StatusBadge tone="warning" label={t('safeMethods.unreviewed')} />;
  }
  if (!method.reviewedAt) return null;
  return (
    <AppText variant="caption" color="secondaryText">
      {t('safeMethods.reviewedBy', {
        version: method.version,
        name: getStaffName(method.reviewedBy),
        time: formatTimestamp(method.reviewedAt),
      })}
    </AppText>
  );
}

/** The whole text of `method`. `localProcedureAction` is an element under its `localProcedure`. */
export function SafeMethodText({ method, localProcedureAction }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const { icon, tone } = SECTION_ICONS[getSafeMethodSection(method)];
  const safetyPoints = parseSafetyPoints(formatText(method, 'body'));
  const correctiveGuidance = formatText(method, 'correctiveGuidance');
  const localProcedure = formatText(method, 'localProcedure');

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="headline" style={styles.fill}>
          {formatText(method, 'title')}
        </AppText>
      </View>
      <View style={styles.status}>
        <ReviewStatus method={method} />
      </View>
      {safetyPoints.length > 0 && <SectionHeading title={t('safeMethods.fields.body')} />}
      <RowGroup>
        {safetyPoints.map((safetyPoint, index) => (
          <SafetyPoint key={index} number={index + 1} tone={tone} {...safetyPoint} />
        ))}
      </RowGroup>
      {Boolean(correctiveGuidance) && (
        <TextCard
          icon="alert-outline"
          tone="warning"
          title={t('safeMethods.fields.correctiveGuidance')}
        >
          <AppText>{correctiveGuidance}</AppText>
        </TextCard>
      )}
      <TextCard icon="chef-hat" tone="primary" title={t('safeMethods.fields.localProcedure')}>
        <AppText color={localProcedure ? 'text' : 'secondaryText'}>
          {localProcedure || t('safeMethods.localProcedure.empty')}
        </AppText>
        {localProcedureAction}
      </TextCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
