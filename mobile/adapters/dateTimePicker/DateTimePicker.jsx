import { Platform } from 'react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog.jsx';
import { IosPickerSheet } from './IosPickerSheet.jsx';

/**
 * Rendered only while picking. Props: `mode` ('date' or 'time'), `title`, `value` ('YYYY-MM-DD' or
 * 'HH:mm'), optional `minimumDate` and `maximumDate`, `onConfirm(value)` and `onDismiss`.
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;
