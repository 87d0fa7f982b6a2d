import { buildCreateWrite } from '@apronlog/domain';
import { createKitchenStorage } from '@/persistence/kitchenStorage';
import { OWNER_PIN } from '../../support/testKitchen.js';
import { createKitchenWithStaff } from './accountActions.js';
import { renderApp } from './renderApp.jsx';
import { pressKeys } from './userActions.js';

export const REJECTION = { code: 'invalid_write', message: 'payload is not valid' };

/**
 * Restarts the app offline with a stored queue: `readingCount` readings that have `error`, and
 * `uploads`. Then it unlocks with `pin`.
 */
export async function renderAppWithQueue({
  readingCount = 0,
  error = null,
  uploads = [],
  pin = OWNER_PIN,
}) {
  const kitchen = createKitchenWithStaff();
  const fields = {
    equipmentId: kitchen.addEquipment().id,
    valueC: 3,
    inRange: true,
    source: 'manual',
  };
  const context = kitchen.createContext({ now: '2027-01-07T09:15:00.000Z' });
  const app = await renderApp({ kitchen });
  app.server.faults.isOffline = true;

  const kitchenStorage = createKitchenStorage(app.adapters.storage, kitchen.kitchenId);
  for (let queueIndex = 1; queueIndex <= readingCount; queueIndex += 1) {
    const write = buildCreateWrite(context, 'temperatureReadings', fields);
    await kitchenStorage.writePendingWrite({ write, queueIndex, attempts: 0, error });
  }
  for (const upload of uploads) await kitchenStorage.writePendingUpload(upload);

  await app.launchApp();
  await pressKeys(pin);
  return app;
}

/** Returns a kitchen in which two devices renamed one fridge. */
export function createKitchenWithConflict() {
  const kitchen = createKitchenWithStaff();
  const fridge = kitchen.addEquipment();
  kitchen.updateRecord(fridge, { name: 'Dairy fridge' });
  kitchen.updateRecord(fridge, { name: 'Drinks fridge' });
  return kitchen;
}
