import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { useAdapters } from '@/hooks/store/useServices';
import { useColors } from '@/hooks/useColors';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const TALL_WINDOW_HEIGHT = 760;
const TALL_KEY_HEIGHT = 62;

function createDigitKey(digit) {
  return { value: digit, text: digit, label: digit };
}

/** A digit grid. `leftKey` and `rightKey` (`{ value, label, text | icon }`) flank the zero. */
export function Keypad({ leftKey, rightKey, onKeyPress, isDisabled = false }) {
  const colors = useColors();
  const { haptics } = useAdapters();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const rows = [
    ...DIGIT_ROWS.map((digits) => digits.map(createDigitKey)),
    [leftKey, createDigitKey('0'), rightKey],
  ];
  const keyStyle = {
    minHeight: isTall ? TALL_KEY_HEIGHT : TOUCH_TARGET_SIZE,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };

  function handlePress(value) {
    haptics.playFeedback('tap');
    onKeyPress(value);
  }

  return (
    <View style={[styles.grid, isDisabled && styles.disabled]}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {key && (
                <Touchable
                  aria-label={key.label}
                  disabled={isDisabled}
                  onPress={() => handlePress(key.value)}
                  style={[styles.key, keyStyle]}
                >
                  {key.icon ? (
                    <Icon name={key.icon} color="text" />
                  ) : (
                    <AppText variant="key" maxFontSizeMultiplier={1.4}>
                      {key.text}
                    </AppText>
                  )}
                </Touchable>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm - 1 },
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row', gap: SPACING.sm - 1 },
  cell: { flex: 1 },
  key: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.md },
});
