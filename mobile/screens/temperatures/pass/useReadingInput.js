import { parseTemperature } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProbeReading } from '@/components/probe/useProbeReading';
import { formatTemperatureValue, MINUS_SIGN } from '@/i18n/formatters';

/**
 * Holds the `text` and `source` of one reading on equipment of `kind`. It also returns the result
 * of `parseTemperature`, and the `probeReading` that can fill the text.
 */
export function useReadingInput(kind) {
  const { i18n } = useTranslation();
  const initialText = kind === 'freezer' ? MINUS_SIGN : '';
  const [input, setInput] = useState({ text: initialText, source: 'manual' });

  const probeReading = useProbeReading((valueC) =>
    setInput({ text: formatTemperatureValue(valueC, i18n.language), source: 'probe' }),
  );

  function changeText(nextText) {
    probeReading.cancelRead();
    // A probe value has no room for another digit, so typing after it starts a new value.
    const isReplacement = input.source === 'probe' && nextText.startsWith(input.text);
    const text = isReplacement ? initialText + nextText.slice(input.text.length) : nextText;
    setInput({ text, source: 'manual' });
  }

  return {
    ...input,
    ...parseTemperature(input.text),
    probeReading,
    changeText,
    clearText: () => changeText(initialText),
    markSubmitted: () => setInput({ ...input, isSubmitted: true }),
  };
}
