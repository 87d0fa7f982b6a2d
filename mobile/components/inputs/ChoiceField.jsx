import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** Unlike Paper's Chip, it is 48 dp high and wraps its label. */
export function ChoiceChip({ label, role = 'radio', isSelected, onPress }) {
  const colors = useColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, chipColors]}
    >
      {isSelected && <Icon name="check" size="sm" color="primary" />}
      <AppText
        variant="control"
        align="center"
        color={isSelected ? 'primary' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

/** Selects one of `options` (`{ value, label }`). */
export function ChoiceField({ options, value, onChange, ...frameProps }) {
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

/** Selects any of `options`. `value` is an array. */
export function MultipleChoiceField({ options, value, onChange, ...frameProps }) {
  function toggleOption(optionValue) {
    const isSelected = value.includes(optionValue);
    onChange(isSelected ? value.filter((item) => item !== optionValue) : [...value, optionValue]);
  }

  return (
    <FieldFrame {...frameProps}>
      <ChipGroup>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
