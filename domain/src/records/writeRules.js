import { getPayloadError } from '../schemas/write.js';
import { isTemperatureInRange } from '../temperature.js';
import { getImmutableFields, isConfigurationTable } from './tables.js';
import { EDIT_WINDOW_MINUTES, isWithinEditWindow } from './writeBuilders.js';

function getAuthorError({ table, staffId, payload }, { ownerUserId, getVersions }) {
  const isOwner = staffId === ownerUserId;
  const staffVersions = getVersions('staff', staffId);
  if (!isOwner && staffVersions.length === 0) {
    return { code: 'unknown_staff', message: `staffId ${staffId} is not in this kitchen` };
  }
  if (!isConfigurationTable(table)) {
    if (payload.staffId === staffId) return null;
    return { code: 'invalid_write', message: `payload.staffId must equal staffId ${staffId}` };
  }
  if (isOwner || staffVersions.some((version) => version.payload.role === 'manager')) return null;
  return { code: 'manager_required', message: `staffId ${staffId} may not write to ${table}` };
}

function getOwnershipError({ table, payload }, { kitchenId, ownerUserId }) {
  if (table === 'kitchens' && payload.id !== kitchenId) {
    return { code: 'invalid_write', message: `payload.id must equal kitchenId ${kitchenId}` };
  }
  if (table === 'kitchens' && (payload.ownerUserId ?? ownerUserId) !== ownerUserId) {
    return { code: 'invalid_write', message: `payload.ownerUserId must equal ${ownerUserId}` };
  }
  const isOwnerRecord = table === 'staff' && payload.id === ownerUserId;
  if (isOwnerRecord && (payload.role !== 'manager' || !payload.active || payload.archived)) {
    return { code: 'invalid_write', message: `owner ${ownerUserId} must stay an active manager` };
  }
  return null;
}

function getParentError({ table, parentIds, payload }, { getVersions }) {
  const versions = getVersions(table, payload.id);
  const unknownId = parentIds.find((id) => !versions.some((version) => version.id === id));
  if (!unknownId) return null;
  return {
    code: 'unknown_parent',
    message: `parentId ${unknownId} is not a version of ${table} ${payload.id}`,
  };
}

function getImmutableFieldError({ table, payload }, { getVersions }) {
  const [originalVersion] = getVersions(table, payload.id);
  if (!originalVersion) return null;
  const field = getImmutableFields(table).find(
    (name) => payload[name] !== originalVersion.payload[name],
  );
  if (!field) return null;
  return { code: 'immutable_field', message: `${field} of ${table} ${payload.id} cannot change` };
}

function getEditWindowError({ table, staffId, createdAt, payload }, { getVersions }) {
  const [originalVersion] = getVersions(table, payload.id);
  if (!originalVersion || isConfigurationTable(table)) return null;
  if (isWithinEditWindow(originalVersion, { staffId, now: createdAt })) return null;
  return {
    code: 'edit_not_allowed',
    message: `only staffId ${originalVersion.staffId} may edit ${table} ${payload.id}, within ${EDIT_WINDOW_MINUTES} minutes of ${originalVersion.createdAt}`,
  };
}

function getReadingError({ table, payload }, { getVersions }) {
  if (table !== 'temperatureReadings') return null;
  const { equipmentId, valueC, inRange } = payload;
  const kind = getVersions('equipment', equipmentId)[0]?.payload.kind;
  if (!kind) {
    return {
      code: 'unknown_equipment',
      message: `equipmentId ${equipmentId} is not in this kitchen`,
    };
  }
  if (inRange === isTemperatureInRange(kind, valueC)) return null;
  return {
    code: 'in_range_mismatch',
    message: `inRange must be ${!inRange} for kind ${kind} and valueC ${valueC}`,
  };
}

function getCorrectionError({ table, payload }, context) {
  if (table !== 'corrections') return null;
  const { targetTable, targetId, businessDate, changes } = payload;
  const target = context.getVersions(targetTable, targetId).at(-1);
  if (target?.payload.businessDate !== businessDate) {
    return {
      code: 'unknown_target',
      message: `targetId ${targetId} is not in ${targetTable} on businessDate ${businessDate}`,
    };
  }
  const corrected = { table: targetTable, payload: { ...target.payload, ...changes } };
  return (
    getPayloadError(corrected) ??
    getImmutableFieldError(corrected, context) ??
    ('valueC' in changes ? getReadingError(corrected, context) : null)
  );
}

/**
 * Checks a schema-valid `write` against stored data. Returns `{ code, message }` or null.
 * `context` is `{ kitchenId, ownerUserId, getVersions(table, recordId) }`.
 * Lateness, the plan and a deactivated author are never errors: they would strand offline work.
 */
export function getWriteRuleError(write, context) {
  return (
    getAuthorError(write, context) ??
    getOwnershipError(write, context) ??
    getParentError(write, context) ??
    getEditWindowError(write, context) ??
    getImmutableFieldError(write, context) ??
    getReadingError(write, context) ??
    getCorrectionError(write, context)
  );
}

/** Lists the record ids in `write` whose versions `getWriteRuleError` reads. */
export function getReferencedRecordIds({ table, staffId, payload }) {
  if (table === 'temperatureReadings') return [payload.id, staffId, payload.equipmentId];
  if (table === 'corrections') return [payload.id, staffId, payload.targetId];
  return [payload.id, staffId];
}
