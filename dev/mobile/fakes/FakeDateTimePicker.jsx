import { TextInput } from 'react-native';

/** For screen tests: changing the text of "Picker value" confirms that text. */
export function FakeDateTimePicker({ value, onConfirm, onDismiss }) {
  return (
    <TextInput
      accessibilityLabel="Picker value"
      defaultValue={value}
      onChangeText={onConfirm}
      onBlur={onDismiss}
    />
  );
}
