import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from './renderApp.jsx';
import { openMoreItem, pressButton, typeText } from './userActions.js';

/** Write options for 10 minutes and for 2 hours before TEST_NOW. */
export const WITHIN_EDIT_WINDOW = { now: '2027-01-07T10:31:00.000Z' };
export const OUTSIDE_EDIT_WINDOW = { now: '2027-01-07T08:41:00.000Z' };

/** Creates a kitchen with the staff member Sam, in which Elif logged one fridge reading. */
export function createReadingKitchen({ valueC = 3, ...options } = {}) {
  const kitchen = createTestKitchen();
  const staffMember = kitchen.addStaff();
  const fridge = kitchen.addEquipment();
  const reading = kitchen.addReading(fridge, valueC, { ...OUTSIDE_EDIT_WINDOW, ...options });
  return { kitchen, staffMember, fridge, reading };
}

export async function openArchive(appOptions) {
  const app = await renderApp(appOptions);
  await openMoreItem('Archive');
  return app;
}

/** Opens the archive row whose title starts with the pattern `title`, which follows an icon. */
export async function openRecord(title, appOptions) {
  const app = await openArchive(appOptions);
  await pressButton(new RegExp(`^\\W*${title}`));
  return app;
}

export async function openChangeForm(title, appOptions) {
  const app = await openRecord(title, appOptions);
  await pressButton(/^(Edit|Correct) record$/);
  return app;
}

export async function replaceTemperature(fieldName, text) {
  await pressButton(fieldName);
  await typeText('Temperature in °C', text);
  await pressButton('Done');
}
