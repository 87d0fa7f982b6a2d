import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { StatusBadge } from '@/components/common/StatusBadge';
import { getSyncBadge } from '@/components/sync/syncBadges';
import { RADIUS, TEXT_STYLES, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { useUnsyncedItems } from '@/hooks/store/useSync';

/** Counts unsynced writes and uploads, and opens Sync. It renders nothing when there are none. */
export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badge = getSyncBadge(t, useUnsyncedItems());
  if (!badge) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Sync')} style={styles.target}>
      <StatusBadge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the rows below from moving each time the badge appears.
  target: {
    justifyContent: 'center',
    marginVertical: (TEXT_STYLES.label.lineHeight - TOUCH_TARGET_SIZE) / 2,
    borderRadius: RADIUS.md,
  },
});
