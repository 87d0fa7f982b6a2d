import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useKitchen } from '@/hooks/store/useRecords';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useActiveStaff } from '@/hooks/store/useStaff';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';

export function HomeHeader() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { lockStore } = useKitchenServices();
  const { name } = useActiveStaff();
  const colors = useColors();
  const kitchen = useKitchen();
  const businessDate = useBusinessDate();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {kitchen.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatDate(businessDate, 'long')}
        </AppText>
      </View>
      <Touchable
        aria-label={t('home.switchUser', { name })}
        onPress={lockStore.lockApp}
        style={[styles.userButton, { backgroundColor: colors.primaryContainer }]}
      >
        <Icon name="account-switch" color="primary" />
        <AppText variant="label" color="primary" numberOfLines={1} style={styles.userName}>
          {name}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
  userButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '42%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  userName: { flexShrink: 1 },
});
