import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

const SHORTCUTS = [
  { key: 'safeMethods', icon: 'book-check', routeName: 'SafeMethods' },
  { key: 'freeFrom', icon: 'peanut-off', routeName: 'FreeFrom' },
  { key: 'otherLogs', icon: 'truck', routeName: 'OtherLogs' },
];

export function ShortcutGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();

  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ key, icon, routeName }) => (
        <Touchable
          key={key}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.shortcut, { backgroundColor: colors.surface }]}
        >
          <Icon name={icon} size="lg" color="primary" />
          <AppText variant="badge" align="center">
            {t(`home.shortcuts.${key}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    boxShadow: CARD_SHADOW,
  },
});
