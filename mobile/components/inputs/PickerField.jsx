import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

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
  const colors = useColors();
  const canClear = Boolean(onClear && text);
  const boxColors = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : colors.outline,
  };

  return (
    <FieldFrame error={error} hint={hint} style={style}>
      <View style={[styles.box, boxColors]}>
        <Touchable
          aria-label={text ? `${label}: ${text}` : label}
          onPress={onPress}
          style={styles.button}
        >
          <View style={styles.text}>
            <AppText variant="caption" color={error ? 'error' : 'secondaryText'}>
              {label}
            </AppText>
            <AppText color={text ? 'text' : 'secondaryText'}>{text || placeholder}</AppText>
          </View>
          {!canClear && <Icon name={icon} />}
        </Touchable>
        {canClear && (
          <IconAction
            icon="close"
            color="secondaryText"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.sm, overflow: 'hidden' },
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
