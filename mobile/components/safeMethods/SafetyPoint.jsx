import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

export function SafetyPoint({ number, point, reason, tone }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.number, { backgroundColor: colors[`${tone}Container`] }]}>
        <AppText variant="label" color={tone} align="center">
          {number}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="subtitle">{point}</AppText>
        {Boolean(reason) && (
          <AppText color="secondaryText">
            <AppText variant="label" color={tone}>
              {t('safeMethods.why')}
            </AppText>{' '}
            {reason}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  number: { minWidth: 28, padding: SPACING.xs, borderRadius: RADIUS.pill },
  text: { flex: 1, gap: SPACING.xs, paddingTop: 2 },
});
