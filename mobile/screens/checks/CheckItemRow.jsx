import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { StatusBadge } from '@/components/common/StatusBadge';
import { CheckboxRow } from '@/components/rows/CheckboxRow';
import { SafeMethodLink } from '@/components/safeMethods/SafeMethodLink';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { usePlan } from '@/hooks/store/usePlan';
import { useAdapters } from '@/hooks/store/useServices';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useFormatters } from '@/hooks/useFormatters';

/** `result` is the item's entry in the draft, and `findings` are those of its linked log. */
export function CheckItemRow({ item, result = {}, findings, onChange, onRequestReason }) {
  const { t, i18n } = useTranslation();
  const { haptics } = useAdapters();
  const { features } = usePlan();
  const label = useFormatters().formatText(item, 'label');
  const reason = result.naReason?.[i18n.language] ?? result.naReason;

  const handleChange = useDoubleTapGuard((done) => {
    haptics.playFeedback('tap');
    onChange({ done });
  });

  return (
    <CheckboxRow
      title={label}
      titleVariant="control"
      subtitle={reason && t('checks.notApplicable.result', { reason })}
      value={Boolean(result.done)}
      uncheckedIcon={reason ? 'minus-circle' : undefined}
      isDisabled={!features.canWrite}
      onChange={handleChange}
      trailing={
        <>
          <SafeMethodLink safeMethodKey={item.safeMethodKey} isCompact />
          {features.canWrite && (
            <Touchable
              aria-label={t('checks.notApplicable.action', { label })}
              onPress={onRequestReason}
              style={styles.reasonButton}
            >
              <AppText variant="badge" color="primary" align="center">
                {t('checks.notApplicable.short')}
              </AppText>
            </Touchable>
          )}
        </>
      }
    >
      {findings && (
        <View style={styles.findings}>
          {findings.map(({ type, severity, count, total }) => (
            <StatusBadge
              key={type}
              tone={severity}
              label={t(`checks.findings.${type}`, { count, total })}
            />
          ))}
        </View>
      )}
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({
  findings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  reasonButton: {
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginRight: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
