import { useTranslation } from 'react-i18next';
import { Keypad } from '@/components/inputs/Keypad';
import { DECIMAL_SEPARATORS, MINUS_SIGN } from '@/i18n/formatters';

// Longer than any valid value, so that an extra digit is reported and never silently dropped.
const MAX_TYPED_LENGTH = 6;

function toggleSign(text) {
  const unsignedText = text.replace(/^\s*[+−-]/, '');
  return /^\s*[−-]/.test(text) ? unsignedText : MINUS_SIGN + unsignedText;
}

/** Edits `value`, the text that `parseTemperature` reads. System keypads lack a minus or a point. */
export function TemperatureKeypad({ value, onChange }) {
  const { t, i18n } = useTranslation();
  const separator = DECIMAL_SEPARATORS[i18n.language];

  function handleKeyPress(key) {
    if (key === 'sign') {
      onChange(toggleSign(value));
      return;
    }
    const isSecondSeparator = key === separator && /[.,]/.test(value);
    if (!isSecondSeparator && value.length < MAX_TYPED_LENGTH) onChange(value + key);
  }

  return (
    <Keypad
      leftKey={{ value: 'sign', text: '+/−', label: t('common.keypad.sign') }}
      rightKey={{ value: separator, text: separator, label: t('common.keypad.separator') }}
      onKeyPress={handleKeyPress}
    />
  );
}
