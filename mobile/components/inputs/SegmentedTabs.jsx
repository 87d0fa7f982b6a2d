import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** Switches between `options`: `{ value, label, count?, countTone? }`. A count of 0 is hidden. */
export function SegmentedTabs({ options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map(({ value: optionValue, label, count = 0, countTone = 'primary' }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.tab, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'text'}
              align="center"
              style={styles.label}
            >
              {label}
            </AppText>
            {count > 0 && (
              <View style={[styles.count, { backgroundColor: colors[countTone] }]}>
                <AppText variant="badge" color="onPrimary" align="center">
                  {count}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.md, overflow: 'hidden' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    // With large text, the count moves below its label.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
