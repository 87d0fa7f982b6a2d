import { useRef } from 'react';
import { useTheme } from 'react-native-paper';

import { PickerSheet } from '@/adapters/dateTimePicker/PickerSheet';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const { colors, dark, fonts } = useTheme();
  const inputRef = useRef(null);

  function confirmValue() {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <PickerSheet title={title} onDone={confirmValue} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        required
        style={{
          padding: 16,
          border: `1px solid ${colors.outline}`,
          borderRadius: 12,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: dark ? 'dark' : 'light',
          fontFamily: fonts.bodyLarge.fontFamily,
          fontSize: 20,
        }}
      />
    </PickerSheet>
  );
}
