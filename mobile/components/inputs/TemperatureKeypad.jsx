import { normalizeTemperatureText } from '@apronlog/domain';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keypad } from '@/components/inputs/Keypad';
import { DECIMAL_SEPARATORS, MINUS_SIGN } from '@/i18n/formatters';

// Longer than any valid value, so that an extra digit is reported and never silently dropped.
const MAX_TYPED_LENGTH = 6;
const SEPARATOR = /[.,]/;

function toggleSign(text) {
  const normalizedText = normalizeTemperatureText(text);
  const unsignedText = normalizedText.replace(/^[+-]/, '');
  return normalizedText.startsWith('-') ? unsignedText : MINUS_SIGN + unsignedText;
}

function applyKey(text, key) {
  if (key === 'sign') return toggleSign(text);
  const isSecondSeparator = SEPARATOR.test(key) && SEPARATOR.test(text);
  return isSecondSeparator || text.length >= MAX_TYPED_LENGTH ? text : text + key;
}

function SignedDecimalKeypad({ onKeyPress }) {
  const { t, i18n } = useTranslation();
  const separator = DECIMAL_SEPARATORS[i18n.language];
  return (
    <Keypad
      leftKey={{ value: 'sign', text: '+/−', label: t('common.keypad.sign') }}
      rightKey={{ value: separator, text: separator, label: t('common.keypad.separator') }}
      onKeyPress={onKeyPress}
    />
  );
}

const MemoizedKeypad = memo(SignedDecimalKeypad);

/** Edits `value`, the text that `parseTemperature` reads. System keypads lack a minus or a point. */
export function TemperatureKeypad({ value, onChange }) {
  // The handler reads the props through a ref, so that a press does not render the keys again.
  const propsRef = useRef(null);
  useLayoutEffect(() => {
    propsRef.current = { value, onChange };
  });

  const handleKeyPress = useCallback((key) => {
    const text = applyKey(propsRef.current.value, key);
    if (text !== propsRef.current.value) propsRef.current.onChange(text);
  }, []);

  return <MemoizedKeypad onKeyPress={handleKeyPress} />;
}
