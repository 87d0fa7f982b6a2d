import { getProbeCheckVerdict, PROBE_CHECK_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TextField } from '@/components/inputs/TextField';
import {
  getNoteError,
  getTemperatureText,
  parseOptionalTemperature,
} from '@/components/records/editors/formValues';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/records';

function parseTemperatures({ iced, boiling }) {
  return {
    icedValueC: parseOptionalTemperature(iced),
    boilingValueC: parseOptionalTemperature(boiling),
  };
}

/** Returns `{ iced, boiling }`: true when in range, false when not, and null without a value. */
function getResults(values) {
  const temperatures = parseTemperatures(values);
  const { isIcedInRange, isBoilingInRange } = getProbeCheckVerdict(temperatures);
  return {
    iced: temperatures.icedValueC === null ? null : isIcedInRange,
    boiling: temperatures.boilingValueC === null ? null : isBoilingInRange,
  };
}

function hasFailedResult(values) {
  return Object.values(getResults(values)).includes(false);
}

function ProbeCheckFields({ form }) {
  const { t } = useTranslation();
  const { formatLimit } = useFormatters();
  const results = getResults(form.values);
  const hasFailed = hasFailedResult(form.values);

  function getTemperatureProps(name) {
    const { minC, maxC } = PROBE_CHECK_LIMITS[name];
    const resultKey = results[name] ? 'records.values.inRange' : 'records.editors.outOfRange';
    return {
      ...form.getFieldProps(name),
      label: t(`records.fields.${name}Temperature`),
      hint: joinParts(
        results[name] !== null && t(resultKey),
        t('records.editors.probeRange', { min: formatLimit(minC), max: formatLimit(maxC) }),
      ),
    };
  }

  return (
    <>
      <TemperatureField {...getTemperatureProps('iced')} />
      <TemperatureField {...getTemperatureProps('boiling')} />
      {results.iced && results.boiling && (
        <Notice tone="success" icon="check" title={t('records.editors.probeAccurate')} />
      )}
      {hasFailed && (
        <Notice
          tone="error"
          icon="alert-outline"
          title={t('records.editors.probeInaccurate')}
          message={t('records.editors.probeGuidance')}
        />
      )}
      <TextField
        label={t(hasFailed ? 'records.editors.action' : 'records.editors.optionalAction')}
        multiline
        {...form.getFieldProps('action')}
      />
    </>
  );
}

export const probeCheckEditor = {
  getInitialValues: (record, { language }) => ({
    iced: getTemperatureText(record?.details.icedValueC, language),
    boiling: getTemperatureText(record?.details.boilingValueC, language),
    action: record?.details.action ?? '',
  }),
  getErrors: (values) => ({
    iced: getTemperatureError(values.iced),
    boiling: getTemperatureError(values.boiling),
    action: getNoteError(values.action, { isOptional: !hasFailedResult(values) }),
  }),
  getChanges: (values, { record }) => ({
    details: { ...record?.details, ...parseTemperatures(values), action: values.action || null },
  }),
  Fields: ProbeCheckFields,
};
