import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/sizes';

/** `action` is the `ActionButton` props of the next step, such as Add, or falsy for none. */
export function EmptyListPlaceholder({ icon, title, message, action }) {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size="xl" />
      </View>
      <AppText variant="title" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
      {action && <ActionButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  icon: { opacity: 0.4 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
