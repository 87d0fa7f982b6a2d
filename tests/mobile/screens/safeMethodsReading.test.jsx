import { findSafeMethodByKey } from '@apronlog/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp, TEST_NOW } from '../support/renderApp.jsx';
import {
  addReadConfirmation,
  createKitchenWithMethods,
  openSafeMethod,
  openSafeMethods,
} from '../support/safeMethodActions.js';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressRole,
  typeText,
} from '../support/userActions.js';

function createKitchenWithChangedMethod() {
  const kitchen = createKitchenWithMethods();
  addReadConfirmation(kitchen, 'freezing', kitchen.owner);
  const method = findSafeMethodByKey(kitchen.recordSet, 'freezing');
  kitchen.updateRecord(method, { localProcedure: 'Use the chest freezer.', version: 2 });
  return kitchen;
}

test('starts a new kitchen with 31 methods to read', async () => {
  await openSafeMethods({ kitchen: createTestKitchen({ preset: 'takeaway' }) });

  expect(screen.getByText('You have read 0 of 31')).toBeOnTheScreen();
});

test('names the foods that need a method of the kitchen’s own', async () => {
  await openSafeMethods();

  expect(screen.getByText(/Kebabs, sushi and sous vide need a method/)).toBeOnTheScreen();
});

test('disclaims an endorsement', async () => {
  await openSafeMethods();

  expect(screen.getByText(/Safer Food, Better Business.*not endorsed/)).toBeOnTheScreen();
});

test('shows a safety point with its reason, and what to do when things go wrong', async () => {
  await openSafeMethod('Chilled storage', { kitchen: createTestKitchen({ preset: 'cafe' }) });

  expect(screen.getByText('Never use or serve anything past its use-by date.')).toBeOnTheScreen();
  expect(screen.getByText(/^Why\? It can be unsafe even when it looks/)).toBeOnTheScreen();
  expect(screen.getByText(/^If a fridge fails/)).toBeOnTheScreen();
});

test('labels starter text that no manager has reviewed', async () => {
  await openSafeMethod('Freezing');

  expect(screen.getByText('Starter text, not yet reviewed by a manager')).toBeOnTheScreen();
});

test('shows a method in Turkish', async () => {
  await renderApp({ kitchen: createKitchenWithMethods({ locale: 'tr' }) });
  await pressRole('tab', 'Diğer');
  await pressButton('Güvenli yöntemler');

  await pressButton('Okumaya başla');

  expect(screen.getByRole('heading', { name: 'Çözdürme' })).toBeOnTheScreen();
});

test('finds a method by a word of its text', async () => {
  await openSafeMethods({ kitchen: createKitchenWithChangedMethod() });

  await typeText('Search safe methods', ' CHEST');

  expect(screen.getByText('Freezing')).toBeOnTheScreen();
  expect(screen.queryByText('Defrosting')).toBeNull();
});

test('records the person and the version that they read', async () => {
  const kitchen = createKitchenWithChangedMethod();
  const staffMember = kitchen.addStaff({ pin: '5678' });
  const { getServerPayloads } = await openSafeMethod('Freezing', { kitchen, pin: '5678' });

  await pressButton('I have read this');

  expect(getServerPayloads('readConfirmations').at(-1)).toMatchObject({
    staffId: staffMember.id,
    version: 2,
  });
});

test('offers the next unread method after a confirmation', async () => {
  await openSafeMethod('Defrosting');
  await pressButton('I have read this');

  await pressButton('Next: Freezing');

  expect(screen.getByRole('heading', { name: 'Freezing' })).toBeOnTheScreen();
});

test('says that nothing is left after the last confirmation', async () => {
  const kitchen = createKitchenWithMethods();
  addReadConfirmation(kitchen, 'freezing', kitchen.owner);
  await openSafeMethod('Defrosting', { kitchen });

  await pressButton('I have read this');

  expect(screen.getByText('You are up to date')).toBeOnTheScreen();
});

test('confirms once on a double tap', async () => {
  const { getServerPayloads } = await openSafeMethod('Defrosting');
  const confirmButton = screen.getByRole('button', { name: 'I have read this' });

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);
  await flushUpdates();

  expect(getServerPayloads('readConfirmations')).toHaveLength(1);
});

test('does not confirm the next method on a double tap of Next', async () => {
  const { getServerPayloads } = await openSafeMethod('Defrosting');
  await pressButton('I have read this');

  await pressButton('Next: Freezing');
  await advanceTime(200);
  await pressButton('I have read this');

  expect(getServerPayloads('readConfirmations')).toHaveLength(1);
});

test('leaves a method unconfirmed and reports the cause when storage is full', async () => {
  const { adapters } = await openSafeMethod('Defrosting');
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('I have read this');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I have read this' })).toBeEnabled();
});

test('leads from the overview to a method that changed since it was read', async () => {
  await openSafeMethods({ kitchen: createKitchenWithChangedMethod() });

  await pressButton(/^Freezing/);

  expect(screen.getByText(/This has changed since you read it/)).toBeOnTheScreen();
});

test('returns to a linking form with its input after reading several methods', async () => {
  const kitchen = createKitchenWithMethods();
  kitchen.addReading(kitchen.addEquipment({ kind: 'freezer' }), -10, { now: TEST_NOW });
  await renderApp({ kitchen });
  await pressButton(/^1 open flag/);
  await pressRole('radio', 'Other');
  await typeText('Details', 'Shut the lid');
  await pressButton('Safe method: Freezing');
  await advanceTime(1000);
  await pressButton('I have read this');
  await pressButton('Next: Defrosting');

  await pressButton('Back');

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Shut the lid');
});

test('offers no confirmation on an expired plan', async () => {
  await openSafeMethod('Freezing', { plan: 'expired' });

  expect(screen.queryByRole('button', { name: 'I have read this' })).toBeNull();
});

test('shows no configuration control to a staff member', async () => {
  const kitchen = createKitchenWithMethods();
  kitchen.addStaff({ pin: '5678' });

  await openSafeMethod('Freezing', { kitchen, pin: '5678' });

  expect(screen.queryByRole('button', { name: /Edit|Write how|Mark as/ })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});
