import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/common/AppText';
import { TOUCH_TARGET_SIZE } from '@/constants/sizes';

export function ScreenHeader({ title, leadingAction, actions = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();

  const { type, routes } = navigation.getState();
  const isPushed = type === 'stack' && routes[0].key !== route.key;
  const backAction = isPushed && {
    icon: 'chevron-left',
    size: 'lg',
    label: t('common.back'),
    onPress: navigation.goBack,
  };
  const firstAction = leadingAction ?? backAction;
  const visibleActions = actions.filter(Boolean);
  // Equal sides keep the title centered.
  const sideStyle = { width: Math.max(1, visibleActions.length) * TOUCH_TARGET_SIZE };

  return (
    <View style={styles.row}>
      <View style={sideStyle}>{firstAction && <IconAction {...firstAction} />}</View>
      <AppText role="heading" variant="title" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.row, sideStyle]}>
        {visibleActions.map((action) => (
          <IconAction key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
