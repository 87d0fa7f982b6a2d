import {
  buildCorrectionWrite,
  buildCreateWrite,
  buildUpdateWrite,
  canEditLog,
  findRecord,
  getAllRecords,
  getBusinessDate,
  getEffectivePlan,
  getKitchen,
  getWriteSchemaError,
  isClockTooFarBehind,
  isConfigurationTable,
  isWriteAllowedByPlan,
} from '@apronlog/domain';
import { AppError } from '../errors/AppError.js';

function assertCanSave(writes, { recordSet, syncState }, now) {
  const { entitlement, serverTime } = syncState;
  if (isClockTooFarBehind(now, serverTime)) {
    throw new AppError('clock_behind', `device time ${now} is over a day before ${serverTime}`);
  }
  const plan = getEffectivePlan(entitlement, now);
  // A plan can be chosen only after Setup, so an expired plan must not block Setup.
  const isSetupComplete = getAllRecords(recordSet, 'staff').length > 0;
  for (const write of writes) {
    if (isSetupComplete && !isWriteAllowedByPlan(plan, write)) {
      throw new AppError('plan_expired', `plan ${plan} may not write to ${write.table}`);
    }
    const error = getWriteSchemaError(write);
    if (error) throw new AppError(error.code, error.message);
  }
}

/**
 * The only way in which screens change records. Each method stamps `getStaffId()` and the time,
 * resolves once the write is on the device, and rejects with an AppError otherwise.
 */
export function createRecordWriter({ recordStore, getStaffId, getNow, createId, onSaved }) {
  /** Saves the writes that `buildWrites(context, recordSet)` returns. Resolves to their records. */
  async function saveWrites(buildWrites) {
    const { recordSet, syncState } = recordStore.getState();
    const now = getNow();
    const businessDate = getBusinessDate(now, getKitchen(recordSet));
    const builtWrites = buildWrites(
      { staffId: getStaffId(), now, businessDate, createId },
      recordSet,
    );
    // Memory must hold exactly what storage and the server will, so undefined fields are dropped.
    const writes = JSON.parse(JSON.stringify(builtWrites));
    assertCanSave(writes, { recordSet, syncState }, now);

    await recordStore.enqueueWrites(writes);
    onSaved();
    return writes.map(({ table, payload }) =>
      findRecord(recordStore.getState().recordSet, {
        table,
        recordId: payload.id,
        businessDate: payload.businessDate,
      }),
    );
  }

  async function saveWrite(buildWrite) {
    const [record] = await saveWrites((context) => [buildWrite(context)]);
    return record;
  }

  function createRecord(table, fields) {
    return saveWrite((context) => buildCreateWrite(context, table, fields));
  }

  /** `record` is the record as it was when the form opened. A log has a 15-minute limit. */
  function updateRecord(record, changes) {
    return saveWrite((context) => {
      if (!isConfigurationTable(record.meta.table) && !canEditLog(record, context)) {
        throw new AppError('edit_not_allowed', `record ${record.id} needs a correction`);
      }
      return buildUpdateWrite(context, record, changes);
    });
  }

  /** Updates `record`, or creates one in `table` when `record` is undefined. */
  function saveRecord(table, record, fields) {
    return record ? updateRecord(record, fields) : createRecord(table, fields);
  }

  function correctRecord(record, changes, reasonFields) {
    return saveWrite((context) => buildCorrectionWrite(context, record, changes, reasonFields));
  }

  return { saveWrites, createRecord, updateRecord, saveRecord, correctRecord };
}
