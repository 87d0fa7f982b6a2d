import { getDefaultReminders } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { CHECK_PHASE_ICONS, EQUIPMENT_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/sizes';

// Keyed by reminder target or equipment kind. Freezers have the default times of fridges.
const ROWS = {
  opening: { icon: CHECK_PHASE_ICONS.opening, labelKey: 'common.checkPhases.opening' },
  fridge: { icon: EQUIPMENT_ICONS.fridge, labelKey: 'kitchen.checkTimes.cold' },
  hot_hold: { icon: EQUIPMENT_ICONS.hot_hold, labelKey: 'common.equipmentKinds.hot_hold' },
  cleaning: { icon: 'spray-bottle', labelKey: 'common.tabs.cleaning' },
  closing: { icon: CHECK_PHASE_ICONS.closing, labelKey: 'common.checkPhases.closing' },
};

/** Lists the check and reminder times that `getDefaultReminders` derives from `hours`. */
export function CheckTimesPreview({ hours }) {
  const { t } = useTranslation();
  const reminders = getDefaultReminders(hours);

  return (
    <SurfaceCard style={styles.card}>
      {Object.entries(ROWS).map(([key, { icon, labelKey }]) => {
        const times = reminders
          .filter(({ target, equipmentKinds }) => target === key || equipmentKinds?.includes(key))
          .map(({ timeOfDay }) => timeOfDay)
          .join(', ');
        return (
          <View key={key} accessible aria-label={`${t(labelKey)}: ${times}`} style={styles.row}>
            <Icon name={icon} color="primary" />
            <AppText style={styles.label}>{t(labelKey)}</AppText>
            <AppText variant="label" align="right" style={styles.times}>
              {times}
            </AppText>
          </View>
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  times: { maxWidth: '40%' },
});
