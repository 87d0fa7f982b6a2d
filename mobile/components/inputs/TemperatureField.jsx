import { parseTemperature } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { PickerField } from '@/components/inputs/PickerField';
import { TemperatureDisplay } from '@/components/inputs/TemperatureDisplay';
import { TemperatureKeypad } from '@/components/inputs/TemperatureKeypad';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useFormatters } from '@/hooks/useFormatters';
import { MINUS_SIGN } from '@/i18n/formatters';

/** Returns the field error of temperature `text`, or null. */
export function getTemperatureError(text, { isOptional = false } = {}) {
  const { errorCode } = parseTemperature(text);
  if (!errorCode || (isOptional && errorCode === 'empty')) return null;
  return { code: `temperature.${errorCode}` };
}

function TemperatureEditor({ label, initialText, onChange, onDone }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);

  function handleChange(nextText) {
    setText(nextText);
    onChange(parseTemperature(nextText).errorCode === 'empty' ? '' : nextText);
  }

  return (
    <SheetContent title={label} footer={<ActionButton label={t('common.done')} onPress={onDone} />}>
      <FieldFrame error={getTemperatureError(text, { isOptional: true })}>
        <TemperatureDisplay value={text} onChange={handleChange} onSubmit={onDone} />
      </FieldFrame>
      <TemperatureKeypad value={text} onChange={handleChange} />
    </SheetContent>
  );
}

/**
 * A form field that opens the app's keypad. `value` is text for `parseTemperature`.
 * `startsNegative` turns the minus sign on for an empty value, as for a freezer.
 */
export function TemperatureField({
  label,
  value,
  onChange,
  startsNegative,
  isOptional,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { valueC, errorCode } = parseTemperature(value);

  return (
    <>
      <PickerField
        label={label}
        text={errorCode ? value : formatTemperature(valueC)}
        placeholder={t('common.keypad.placeholder')}
        icon="thermometer"
        onPress={() => setIsEditing(true)}
        onClear={isOptional && (() => onChange(''))}
        {...fieldProps}
      />
      {isEditing && (
        <BottomSheet onDismiss={() => setIsEditing(false)}>
          <TemperatureEditor
            label={label}
            initialText={value || (startsNegative ? MINUS_SIGN : '')}
            onChange={onChange}
            onDone={() => setIsEditing(false)}
          />
        </BottomSheet>
      )}
    </>
  );
}
