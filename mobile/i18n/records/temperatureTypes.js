import { findParentLog, getRecord, TEMPERATURE_LIMITS } from '@apronlog/domain';
import { getActionName } from '../actionNames.js';
import { formatCode, formatOptionalTemperature, getItemName, joinParts } from './values.js';

function describeReading({ equipmentId, valueC, inRange, source, note }, context) {
  const { t, formatters, recordSet } = context;
  const limit = TEMPERATURE_LIMITS[getRecord(recordSet, 'equipment', equipmentId)?.kind];
  const failureKey = limit?.direction === 'above' ? 'tooCold' : 'tooWarm';
  const values = {
    equipment: getItemName('equipment', equipmentId, context),
    temperature: formatters.formatTemperature(valueC),
    result: t(`records.values.${inRange ? 'inRange' : failureKey}`),
    limit:
      limit &&
      t(`records.values.${limit.direction}`, { limit: formatters.formatLimit(limit.limitC) }),
    source: formatCode('records.sources', source, context),
    note,
  };
  return {
    title: joinParts(values.equipment, values.temperature),
    summary: joinParts(values.result, source === 'probe' && values.source, note),
    icon: inRange ? 'check' : 'flag',
    tone: inRange ? 'success' : 'error',
    values,
  };
}

function describeSkippedCheck({ equipmentId, reason, note }, context) {
  const values = {
    equipment: getItemName('equipment', equipmentId, context),
    reason: formatCode('common.skipReasons', reason, context),
    note,
  };
  return {
    title: joinParts(values.equipment, context.t('records.types.skippedChecks')),
    summary: joinParts(values.reason, note),
    icon: 'power-plug-off-outline',
    tone: 'neutral',
    values,
  };
}

function getFlaggedItemName(action, context) {
  const record = findParentLog(context.recordSet, action);
  if (!record) return null;
  if (record.equipmentId) return getItemName('equipment', record.equipmentId, context);
  return record.details.item ?? record.details.supplier;
}

function describeCorrectiveAction(action, context) {
  const { t, formatters } = context;
  const values = {
    subject: getFlaggedItemName(action, context),
    action: formatCode('common.actionTypes', action.actionType, context),
    details: formatters.formatText(action, 'description'),
    recheck:
      formatOptionalTemperature(action.recheckValueC, context) ??
      (action.recheckImpossible && t('records.values.notPossible')),
  };
  return {
    title: joinParts(values.subject, getActionName(t, action)),
    summary: joinParts(
      values.details,
      values.recheck && t('records.values.recheck', { value: values.recheck }),
    ),
    icon: 'wrench',
    tone: 'warning',
    values,
  };
}

export const TEMPERATURE_DESCRIBERS = {
  temperatureReadings: describeReading,
  skippedChecks: describeSkippedCheck,
  correctiveActions: describeCorrectiveAction,
};
