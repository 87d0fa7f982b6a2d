import { normalizeTemperatureText, parseTemperature } from '@apronlog/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/common/AppText';
import { TEXT_STYLES, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** A typed or pasted sign replaces the minus sign that a freezer's value starts with. */
function removeReplacedSign(text) {
  return /^- ?[+-]/.test(normalizeTemperatureText(text)) ? text.slice(1).trimStart() : text;
}

/**
 * The large readout above a `TemperatureKeypad`. An invisible input covers it and takes a hardware
 * keyboard or a paste, without opening the system keypad. Enter calls `onSubmit`. The input takes
 * focus again when `isActive` becomes true, as after a sheet or a dialog closes.
 */
export function TemperatureDisplay({ value, onChange, onSubmit, color = 'text', isActive = true }) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasUnit = /[°℃c]/i.test(value);
  const isEmpty = parseTemperature(value).errorCode === 'empty';
  const inputRef = useRef(null);

  useEffect(() => {
    if (isActive) inputRef.current.focus();
  }, [isActive]);

  return (
    <View style={styles.row}>
      <View style={styles.readout}>
        <AppText
          aria-hidden
          variant="display"
          color={color}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {value}
          {isEmpty && <Text style={{ color: colors.border }}>_</Text>}
          {!hasUnit && <Text style={[styles.unit, { color: colors.secondaryText }]}>°C</Text>}
        </AppText>
        <TextInput
          ref={inputRef}
          accessibilityLabel={t('common.keypad.temperature')}
          value={value}
          onChangeText={(text) => onChange(removeReplacedSign(text))}
          onSubmitEditing={() => onSubmit()}
          submitBehavior="submit"
          showSoftInputOnFocus={false}
          autoFocus
          autoCorrect={false}
          caretHidden
          style={styles.input}
        />
      </View>
      <IconAction
        icon="backspace-outline"
        size="lg"
        color="secondaryText"
        label={t('common.keypad.delete')}
        onPress={() => onChange(value.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingLeft: TOUCH_TARGET_SIZE,
  },
  readout: { flex: 1, justifyContent: 'center', minHeight: TEXT_STYLES.display.lineHeight },
  unit: { fontFamily: TEXT_STYLES.key.fontFamily, fontSize: TEXT_STYLES.key.fontSize },
  // iOS sends no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
