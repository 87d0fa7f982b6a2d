import { randomUUID } from 'node:crypto';
import {
  buildSetupWrites,
  createRecordSet,
  createSetupDraft,
  evaluateBatch,
  getRecords,
  parseBatch,
} from '@apronlog/domain';

export const KITCHEN_ID = '7b0e6f0c-5a0d-4c56-9f59-2f1f4f1f8a11';
export const OWNER_USER_ID = 'c3d1a2b4-6e7f-4a89-b0c1-d2e3f4a5b6c7';
export const SETUP_DATE = '2027-02-01';

const IDS = { kitchenId: KITCHEN_ID, ownerUserId: OWNER_USER_ID };

export function createNamedDraft(type = 'takeaway', changes = {}) {
  return { ...createSetupDraft(type), name: 'Harbour Grill', ownerName: 'Elif', ...changes };
}

export function createContext(now = `${SETUP_DATE}T10:00:00.000Z`) {
  return { staffId: OWNER_USER_ID, now, businessDate: now.slice(0, 10), createId: randomUUID };
}

export function getPresetKeys(items) {
  return items.map(({ presetKey }) => presetKey);
}

/** Builds an account with no records. `appendWrites` throws unless the server accepts every write. */
export function createEmptyKitchen() {
  const storedWrites = [];
  const getRecordSet = () => createRecordSet(storedWrites);

  function appendWrites(writes) {
    const batch = parseBatch(JSON.parse(JSON.stringify(writes)));
    const { results, newWrites } = evaluateBatch(batch, { ...IDS, storedWrites });
    const rejectedResult = results.find(({ status }) => status === 'rejected');
    if (rejectedResult) throw new Error(rejectedResult.error.message);
    storedWrites.push(...newWrites);
  }

  function buildWrites(draft, { now, language = 'en' } = {}) {
    const setup = { ...IDS, recordSet: getRecordSet(), language, draft, pin: '1234' };
    return buildSetupWrites(createContext(now), setup);
  }

  const listRecords = (table) => getRecords(getRecordSet(), table);
  return { getRecordSet, listRecords, appendWrites, buildWrites };
}

export function completeSetup(draft = createNamedDraft(), options = {}) {
  const kitchen = createEmptyKitchen();
  kitchen.appendWrites(kitchen.buildWrites(draft, options));
  return kitchen;
}
