import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { FieldBox } from '@/components/inputs/FieldBox';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { SPACING } from '@/constants/sizes';

/** A field that shows `text` and opens a picker. With `onClear` it can be emptied. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  error,
  hint,
  style,
}) {
  const { t } = useTranslation();
  const canClear = Boolean(onClear && text);
  const color = error ? 'error' : 'secondaryText';
  const clearAction = { icon: 'close', label: t('common.clearField', { label }), onPress: onClear };

  return (
    <FieldFrame error={error} hint={hint} style={style}>
      <FieldBox color={color} action={canClear && clearAction}>
        <Touchable
          aria-label={text ? `${label}: ${text}` : label}
          onPress={onPress}
          style={styles.button}
        >
          <View style={styles.text}>
            <AppText variant="caption" color={color}>
              {label}
            </AppText>
            <AppText color={text ? 'text' : 'secondaryText'}>{text || placeholder}</AppText>
          </View>
          {!canClear && <Icon name={icon} />}
        </Touchable>
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg - 1,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm - 1,
  },
  text: { flex: 1 },
});
