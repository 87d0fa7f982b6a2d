import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

const TABS = {
  Home: { icon: 'home', labelKey: 'common.tabs.home' },
  Temperatures: { icon: 'thermometer', labelKey: 'common.tabs.temperatures' },
  Cleaning: { icon: 'spray-bottle', labelKey: 'common.tabs.cleaning' },
  Diary: { icon: 'book-open-variant', labelKey: 'common.tabs.diary' },
  More: { icon: 'dots-horizontal', labelKey: 'common.tabs.more' },
};

/** Unlike the default bar, it sizes each tab to its label, so that large text is not cut. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={TABS[name].icon} color={color} />
              <AppText variant="tab" color={color} maxFontSizeMultiplier={1.3}>
                {t(TABS[name].labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.md,
  },
});
