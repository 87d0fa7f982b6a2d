import {
  buildReadConfirmationFields,
  findSafeMethodByKey,
  getStarterRecords,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from './renderApp.jsx';
import { advanceTime, openMoreItem, pressButton } from './userActions.js';

/** Builds a kitchen whose only methods are the starter texts Defrosting and Freezing. */
export function createKitchenWithMethods(kitchenFields) {
  const kitchen = createTestKitchen(kitchenFields);
  for (const { table, presetKey, fields } of getStarterRecords()) {
    if (['defrosting', 'freezing'].includes(presetKey)) kitchen.createRecord(table, fields);
  }
  return kitchen;
}

export function addReadConfirmation(kitchen, safeMethodKey, staffMember) {
  const fields = buildReadConfirmationFields(findSafeMethodByKey(kitchen.recordSet, safeMethodKey));
  kitchen.createRecord('readConfirmations', fields, { staffId: staffMember.id });
}

export async function openSafeMethods({ kitchen = createKitchenWithMethods(), ...options } = {}) {
  const app = await renderApp({ kitchen, ...options });
  await openMoreItem('Safe methods');
  return app;
}

/** Opens a method of the Chilling section, and waits until it can be confirmed. */
export async function openSafeMethod(title, options) {
  const app = await openSafeMethods(options);
  await pressButton(/^Chilling/);
  await pressButton(new RegExp(`^${title}`));
  await advanceTime(1000);
  return app;
}
