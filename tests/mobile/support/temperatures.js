import { WEEKDAYS } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from './renderApp.jsx';
import { advanceTime, pressButton, pressKeys, pressRole } from './userActions.js';

export const TEMPERATURE_LABEL = 'Temperature in °C';

/** A kitchen whose fridge, freezer and hot-hold are each checked at 10:00 and 18:00. */
export function createMonitoredKitchen(options) {
  const kitchen = createTestKitchen(options);
  for (const timeOfDay of ['10:00', '18:00']) {
    kitchen.createRecord('reminders', { target: 'temperature', timeOfDay, weekdays: WEEKDAYS });
  }
  return {
    kitchen,
    fridge: kitchen.addEquipment(),
    freezer: kitchen.addEquipment({ name: 'Chest freezer', kind: 'freezer' }),
    hotHold: kitchen.addEquipment({ name: 'Bain-marie', kind: 'hot_hold' }),
  };
}

export async function openTemperatures(options) {
  const app = await renderApp({ kitchen: createMonitoredKitchen().kitchen, ...options });
  await pressRole('tab', /^(Temperatures|Sıcaklık)/);
  return app;
}

export async function startChecks(options) {
  const app = await openTemperatures(options);
  await pressButton('Start checks');
  return app;
}

export async function openReading(equipmentName, options) {
  const app = await openTemperatures(options);
  await pressButton(`Add reading: ${equipmentName}`);
  return app;
}

export async function saveReading(keys) {
  await pressKeys(keys);
  await pressButton(/^Save/);
}

/** Presses a button that ignores the second tap of a double tap. */
export async function pressButtonAfterDelay(name) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}

export function getTemperatureInput() {
  return screen.getByLabelText(TEMPERATURE_LABEL);
}
