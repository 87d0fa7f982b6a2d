import { getProbeCheckVerdict, TEXT_LIMITS } from '@apronlog/domain';
import { formatCode, formatOptionalTemperature, getItemName, joinParts } from './values.js';

function describeNote({ details }) {
  // Titles are never truncated, so a long `description` goes in the summary, under the type's name.
  const fitsTitle = details.description.length <= TEXT_LIMITS.name;
  return {
    title: fitsTitle ? joinParts(details.description) : undefined,
    summary: joinParts(!fitsTitle && details.description, details.action),
    icon: 'note-text-outline',
    tone: 'orange',
    values: { problem: details.description, action: details.action },
  };
}

function describeExtraCheck({ details }, context) {
  const check = formatCode('common.extraCheckTypes', details.checkType, context);
  return {
    title: joinParts(context.t('records.types.extra_check'), check),
    summary: joinParts(details.description),
    icon: 'clipboard-plus-outline',
    tone: 'blue',
    values: { check, details: details.description },
  };
}

function describeProveIt({ details }, context) {
  const { t } = context;
  const temperature = formatOptionalTemperature(details.valueC, context);
  const values = {
    safeMethod: getItemName('safeMethods', details.methodId, context),
    food: details.food,
    proof: details.description,
    coreTemperature: temperature,
  };
  return {
    title: joinParts(t('records.types.prove_it'), values.food),
    summary: joinParts(values.safeMethod, temperature, values.proof),
    icon: 'check-decagram-outline',
    tone: 'purple',
    values,
  };
}

function describeProbeCheck({ details }, { t, formatters }) {
  const { isAccurate } = getProbeCheckVerdict(details);
  const values = {
    icedTemperature: formatters.formatTemperature(details.icedValueC),
    boilingTemperature: formatters.formatTemperature(details.boilingValueC),
    result: t(`records.values.${isAccurate ? 'accurate' : 'notAccurate'}`),
    action: details.action,
  };
  const temperatures = t('records.values.probeTemperatures', {
    iced: values.icedTemperature,
    boiling: values.boilingTemperature,
  });
  return {
    summary: joinParts(values.result, temperatures, values.action),
    icon: 'thermometer-check',
    tone: isAccurate ? 'success' : 'error',
    values,
  };
}

function describeSignature(signature, { t }) {
  const statement = t('records.values.signatureStatement');
  return { summary: statement, icon: 'draw-pen', tone: 'success', values: { statement } };
}

export const DIARY_DESCRIBERS = {
  note: describeNote,
  extra_check: describeExtraCheck,
  prove_it: describeProveIt,
  probe_check: describeProbeCheck,
  signature: describeSignature,
};
