import {
  countMinutesBetween,
  findParentLog,
  getCoolingCompletion,
  isCoolingFailed,
  isDeliveryTooWarm,
} from '@apronlog/domain';
import { LOG_ENTRY_ICONS } from '../../constants/icons.js';
import { formatCode, formatOptionalTemperature, joinParts } from './values.js';

export function formatCoolingLimit({ limitC, limitMinutes }, { t, formatters }) {
  return t('records.values.coolingLimit', {
    limit: formatters.formatLimit(limitC),
    duration: formatters.formatDuration(limitMinutes),
  });
}

function describeDelivery({ details }, context) {
  const { t } = context;
  const isTooWarm = isDeliveryTooWarm(details);
  const values = {
    supplier: details.supplier,
    goods: details.items,
    storageType: formatCode('common.storageTypes', details.storageType, context),
    temperature: formatOptionalTemperature(details.valueC, context),
    result: joinParts(
      isTooWarm && t('records.values.tooWarm'),
      t(`records.values.${details.accepted ? 'accepted' : 'rejected'}`),
    ),
  };
  return {
    title: joinParts(values.supplier, values.temperature),
    summary: joinParts(values.result, values.goods),
    icon: LOG_ENTRY_ICONS.delivery,
    tone: isTooWarm ? 'error' : 'blue',
    values,
  };
}

function describePrep({ details }) {
  return {
    title: details.item,
    summary: joinParts(details.notes),
    icon: LOG_ENTRY_ICONS.prep,
    tone: 'purple',
    values: { food: details.item, note: details.notes },
  };
}

function describeCoolingResult(details, completion, { t, formatters }) {
  const isFailed = isCoolingFailed(details, completion);
  const duration = formatters.formatDuration(
    countMinutesBetween(details.startedAt, completion.endedAt),
  );
  const result = t(`records.values.${isFailed ? 'notCooledInTime' : 'cooledInTime'}`);
  const range = t('records.values.coolingRange', {
    start: formatters.formatTemperature(details.startValueC),
    end: formatters.formatTemperature(completion.endValueC),
    duration,
  });
  return {
    duration,
    result,
    summary: joinParts(result, range),
    tone: isFailed ? 'error' : 'success',
  };
}

function describeCooling(entry, context) {
  const { t, formatters, recordSet } = context;
  const { details } = entry;
  const completion = getCoolingCompletion(recordSet, entry);
  const outcome = completion && describeCoolingResult(details, completion, context);
  const values = {
    food: details.item,
    startedAt: formatters.formatFullTimestamp(details.startedAt),
    startTemperature: formatters.formatTemperature(details.startValueC),
    limit: formatCoolingLimit(details, context),
  };
  return {
    title: details.item,
    summary:
      outcome?.summary ?? t('records.values.coolingUnfinished', { start: values.startTemperature }),
    icon: LOG_ENTRY_ICONS.cooling,
    tone: outcome?.tone ?? 'warning',
    values,
  };
}

function describeCoolingCompletion(completion, context) {
  const { t, formatters, recordSet } = context;
  const details = findParentLog(recordSet, completion)?.details;
  const outcome = details && describeCoolingResult(details, completion, context);
  return {
    title: joinParts(details?.item, t('records.types.coolingCompletions')),
    summary: outcome?.summary,
    icon: LOG_ENTRY_ICONS.cooling,
    tone: outcome?.tone,
    values: {
      food: details?.item,
      endedAt: formatters.formatFullTimestamp(completion.endedAt),
      endTemperature: formatters.formatTemperature(completion.endValueC),
      duration: outcome?.duration,
      result: outcome?.result,
    },
  };
}

function describeWaste({ details }, { formatters }) {
  const { item, quantity } = details;
  const reason = formatters.formatText(details, 'reason');
  return {
    title: item,
    summary: joinParts(quantity, reason),
    icon: LOG_ENTRY_ICONS.waste,
    tone: 'orange',
    values: { food: item, quantity, reason },
  };
}

export const LOG_ENTRY_DESCRIBERS = {
  delivery: describeDelivery,
  prep: describePrep,
  cooling: describeCooling,
  coolingCompletions: describeCoolingCompletion,
  waste: describeWaste,
};
