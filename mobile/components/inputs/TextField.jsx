import { removeUnstorableCharacters } from '@apronlog/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { RADIUS } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

// Paper clips the raised label 6 dp above the outline, which cuts the dots of İ and Ü. This lowers
// the outline, and through the font that they share, the label and the input.
const LABEL_CLEARANCE = { marginTop: 2 };
const INPUT_THEME = { fonts: { bodyLarge: LABEL_CLEARANCE } };

/** It has no `maxLength`: a limit is reported as an error, so that pasted text is never cut. */
export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  multiline,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused} style={style}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={value}
        onChangeText={(text) => onChange(removeUnstorableCharacters(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        error={Boolean(error)}
        multiline={multiline}
        theme={INPUT_THEME}
        outlineStyle={styles.outline}
        contentStyle={[styles.input, multiline && styles.multiline]}
        style={[styles.labelAndInput, { backgroundColor: colors.surface }]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { ...LABEL_CLEARANCE, borderRadius: RADIUS.sm },
  // The label's own line box must hold the dots too. A line height would misalign an iOS input.
  labelAndInput: { lineHeight: 24 },
  input: { lineHeight: undefined },
  multiline: { minHeight: 84, maxHeight: 220 },
});
