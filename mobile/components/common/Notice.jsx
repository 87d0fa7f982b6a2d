import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** A tinted block of guidance or warning. With `onPress` it is a button with a chevron. */
export function Notice({ tone = 'primary', icon, title, message, onPress, children }) {
  const colors = useColors();
  const textColor = tone === 'primary' ? 'text' : tone;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      {icon && <Icon name={icon} color={tone} />}
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="subtitle" color={textColor}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant={title ? 'caption' : 'body'} color={textColor}>
            {message}
          </AppText>
        )}
        {children}
      </View>
      {onPress && <Icon name="chevron-right" color={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1 },
});
