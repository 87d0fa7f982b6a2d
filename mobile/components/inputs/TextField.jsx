import { removeUnstorableCharacters } from '@apronlog/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { RADIUS } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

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
        outlineStyle={styles.outline}
        contentStyle={multiline && styles.multiline}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.sm },
  multiline: { minHeight: 84, maxHeight: 220 },
});
