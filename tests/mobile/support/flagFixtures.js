import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from './renderApp.jsx';
import { pressButton } from './userActions.js';

export const READING_TIME = '2027-01-07T10:00:00.000Z';
const ACTION_TIME = '2027-01-07T10:20:00.000Z';

/** Creates a kitchen with one out-of-range reading, by default 7.2°C on "Salad fridge". */
export function createFlaggedKitchen({ valueC = 7.2, equipmentFields, ...kitchenFields } = {}) {
  const kitchen = createTestKitchen(kitchenFields);
  const equipment = kitchen.addEquipment(equipmentFields);
  const reading = kitchen.addReading(equipment, valueC, { now: READING_TIME });
  return { kitchen, equipment, reading };
}

/** Like `createFlaggedKitchen`, with an action, so that the flag waits for a re-check. */
export function createKitchenAwaitingRecheck(options) {
  const fixture = createFlaggedKitchen(options);
  fixture.kitchen.addAction(fixture.reading, {}, { now: ACTION_TIME });
  return fixture;
}

/** Launches the app and presses the open flags notice on Home. */
export async function openFlagsNotice(renderOptions) {
  const app = await renderApp(renderOptions);
  await pressButton(/open flag|açık uyarı/);
  return app;
}
