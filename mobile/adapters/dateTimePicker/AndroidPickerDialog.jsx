import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { buildNativeProps, clampValue, formatPickedValue } from './pickerValues.js';

const MONDAY = 1;

// The library's own component reopens the dialog, and discards the selection, whenever a callback
// prop changes identity. This one opens it once.
export function AndroidPickerDialog({ onConfirm, onDismiss, ...pickerProps }) {
  const { mode } = pickerProps;
  const confirmDate = useEffectEvent((date) => onConfirm(formatPickedValue(mode, date)));
  const dismissDialog = useEffectEvent(() => onDismiss());
  const getNativeProps = useEffectEvent(() =>
    buildNativeProps({ ...pickerProps, value: clampValue(pickerProps) }),
  );

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissDialog(),
      onError: (error) => {
        console.warn(`Cannot open the picker dialog for mode "${mode}"`, error);
        dismissDialog();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
