import { randomUUID } from 'node:crypto';
import {
  addWrites,
  buildCorrectionWrite,
  buildCreateWrite,
  buildSetupWrites,
  buildUpdateWrite,
  createSetupDraft,
  EMPTY_RECORD_SET,
  evaluateBatch,
  findRecord,
  getBusinessDate,
  getKitchen,
  getRecordReference,
  hashPin,
  isTemperatureInRange,
  KITCHEN_DEFAULTS,
  parseBatch,
} from '@apronlog/domain';

export const OWNER_PIN = '1234';

/**
 * Builds a kitchen's history, one write at a time, with the owner Elif already set up. Each write
 * passes the server's checks or throws. Each method returns the resulting record and takes the
 * options `{ now, staffId }`; `now` defaults to the last time given and `staffId` to the owner.
 * With `preset` (a kitchen type) it starts with all that Setup writes, otherwise with nothing else.
 */
export function createTestKitchen({
  createdAt = '2027-01-01T09:00:00.000Z',
  kitchenId = randomUUID(),
  ownerUserId = randomUUID(),
  preset,
  ...kitchenFields
} = {}) {
  const writes = [];
  let recordSet = EMPTY_RECORD_SET;
  let currentTime = createdAt;

  function createContext({ now = currentTime, staffId = ownerUserId } = {}) {
    currentTime = now;
    const businessDate = getBusinessDate(now, getKitchen(recordSet));
    return { staffId, now, businessDate, createId: randomUUID };
  }

  function appendWrites(inputWrites) {
    const batch = parseBatch(JSON.parse(JSON.stringify(inputWrites)));
    const { results, newWrites } = evaluateBatch(batch, {
      kitchenId,
      ownerUserId,
      storedWrites: writes,
    });
    const error = results.find((result) => result.error)?.error;
    if (error) throw new Error(`${error.code}: ${error.message}`);

    const syncedWrites = newWrites.map((write, index) => ({
      ...write,
      sequence: writes.length + index + 1,
      receivedAt: write.createdAt,
    }));
    writes.push(...syncedWrites);
    recordSet = addWrites(recordSet, syncedWrites);
  }

  function reloadRecord(record) {
    return findRecord(recordSet, getRecordReference(record));
  }

  function createRecord(table, fields, options) {
    const write = buildCreateWrite(createContext(options), table, fields);
    appendWrites([write]);
    const { id, businessDate } = write.payload;
    return findRecord(recordSet, { table, recordId: id, businessDate });
  }

  function updateRecord(record, changes, options) {
    appendWrites([buildUpdateWrite(createContext(options), record, changes)]);
    return reloadRecord(record);
  }

  function correctRecord(record, changes, { reason = 'Typing mistake', ...options } = {}) {
    appendWrites([buildCorrectionWrite(createContext(options), record, changes, { reason })]);
    return reloadRecord(record);
  }

  function addStaff({ pin = '5678', ...fields } = {}, options) {
    const defaults = { name: 'Sam', role: 'staff', active: true, pinHash: hashPin(pin, kitchenId) };
    return createRecord('staff', { ...defaults, ...fields }, options);
  }

  function addEquipment(fields, options) {
    return createRecord('equipment', { name: 'Salad fridge', kind: 'fridge', ...fields }, options);
  }

  function addReading(equipment, valueC, options) {
    const inRange = isTemperatureInRange(equipment.kind, valueC);
    const fields = { equipmentId: equipment.id, valueC, inRange, source: 'manual' };
    return createRecord('temperatureReadings', fields, options);
  }

  function addAction(flaggedRecord, fields, options) {
    const defaults = {
      logType: flaggedRecord.type ?? 'temperature',
      logId: flaggedRecord.id,
      businessDate: flaggedRecord.businessDate,
      actionType: 'moved_food',
      description: 'Moved the food',
      resolved: false,
    };
    return createRecord('correctiveActions', { ...defaults, ...fields }, options);
  }

  const name = 'Harbour Grill';
  if (preset) {
    const { locale: language = 'en', ...draftFields } = kitchenFields;
    const draft = { ...createSetupDraft(preset), name, ownerName: 'Elif', ...draftFields };
    const setup = { recordSet, kitchenId, ownerUserId, language, draft, pin: OWNER_PIN };
    appendWrites(buildSetupWrites(createContext(), setup));
  } else {
    const fields = { ...KITCHEN_DEFAULTS, name, type: 'takeaway', ...kitchenFields };
    createRecord('kitchens', { ...fields, id: kitchenId, ownerUserId, createdAt });
    addStaff({ id: ownerUserId, name: 'Elif', role: 'manager', pin: OWNER_PIN });
  }
  const owner = findRecord(recordSet, { table: 'staff', recordId: ownerUserId });

  return {
    kitchenId,
    ownerUserId,
    owner,
    writes,
    get recordSet() {
      return recordSet;
    },
    createContext,
    appendWrites,
    reloadRecord,
    createRecord,
    updateRecord,
    correctRecord,
    addStaff,
    addEquipment,
    addReading,
    addAction,
  };
}
