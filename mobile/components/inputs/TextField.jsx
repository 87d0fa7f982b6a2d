import { removeUnstorableCharacters } from '@apronlog/domain';
import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { FieldBox } from '@/components/inputs/FieldBox';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { FONT_FAMILIES, SPACING, TEXT_STYLES } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/**
 * It has no `maxLength`: a limit is reported as an error, so that pasted text is never cut. It does
 * not use Paper's input, whose floating label holds one line and clips the dots of İ and Ü.
 */
export function TextField({
  ref,
  label,
  value,
  onChange,
  error,
  hint,
  action,
  multiline,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? 'primary' : 'secondaryText';
  const color = error ? 'error' : validColor;

  useImperativeHandle(ref, () => inputRef.current, []);

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused} style={style}>
      <FieldBox color={color} action={action}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current.focus()}
          style={styles.content}
        >
          <AppText aria-hidden variant="caption" color={color}>
            {label}
          </AppText>
          <TextInput
            ref={inputRef}
            accessibilityLabel={label}
            value={value}
            onChangeText={(text) => onChange(removeUnstorableCharacters(text))}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            multiline={multiline}
            cursorColor={colors.primary}
            placeholderTextColor={colors.secondaryText}
            style={[styles.input, multiline && styles.multiline, { color: colors.text }]}
            {...inputProps}
          />
        </Pressable>
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.lg - 1, paddingVertical: SPACING.sm - 1 },
  // It has no line height, which would misalign the text on iOS.
  input: {
    minHeight: TEXT_STYLES.body.lineHeight,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 66, maxHeight: 220, textAlignVertical: 'top' },
});
