import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { PickerSheet } from './PickerSheet.jsx';
import { buildNativeProps, clampValue, formatPickedValue } from './pickerValues.js';

// The region gives a 24-hour clock and weeks that start on Monday.
const LOCALES = { en: 'en_GB', tr: 'tr_TR' };

export function IosPickerSheet({ title, onConfirm, onDismiss, ...pickerProps }) {
  const { mode } = pickerProps;
  const { i18n } = useTranslation();
  const theme = useTheme();
  // UIDatePicker shows a value outside its limits as the nearest limit, and reports no change.
  const [selectedValue, setSelectedValue] = useState(clampValue(pickerProps));

  return (
    <PickerSheet title={title} onDone={() => onConfirm(selectedValue)} onDismiss={onDismiss}>
      <NativeDateTimePicker
        {...buildNativeProps({ ...pickerProps, value: selectedValue })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={LOCALES[i18n.language]}
        themeVariant={theme.dark ? 'dark' : 'light'}
        accentColor={theme.colors.primary}
        onValueChange={(_event, date) => setSelectedValue(formatPickedValue(mode, date))}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
