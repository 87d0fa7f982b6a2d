import { screen } from '@testing-library/react-native';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import {
  createKitchenWithStaff,
  openSettings,
  queryPinLock,
  STAFF_PIN,
} from '../support/accountActions.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  advanceTime,
  openMoreItem,
  pressAndroidBack,
  pressButton,
  pressKeys,
  pressRole,
  resumeAppAt,
  typeText,
} from '../support/userActions.js';

const WRONG_PIN = '0000';
const AFTER_IDLE_TIMEOUT = '2027-01-07T10:51:30.000Z';

async function enterWrongPins(attemptCount) {
  const app = await renderApp({ pin: null });
  await pressKeys(WRONG_PIN.repeat(attemptCount));
  return app;
}

async function lockOverSupplierForm() {
  await renderApp({ kitchen: createKitchenWithStaff() });
  await openMoreItem('Suppliers and contacts');
  await pressButton('Add a supplier');
  await typeText('Business name', 'Aegean Me');
  await resumeAppAt(AFTER_IDLE_TIMEOUT);
}

test('opens Home with a correct PIN', async () => {
  await renderApp({ kitchen: createKitchenWithStaff(), pin: STAFF_PIN });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test("refuses another person's PIN after a name is picked", async () => {
  await renderApp({ kitchen: createKitchenWithStaff(), pin: null });
  await pressRole('radio', 'Sam');

  await pressKeys(OWNER_PIN);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test("accepts another person's PIN after the picked person is deactivated", async () => {
  const kitchen = createTestKitchen();
  const staffMember = kitchen.addStaff({ name: 'Sam', pin: STAFF_PIN });
  await renderApp({ kitchen, pin: null });
  await pressRole('radio', 'Sam');
  kitchen.updateRecord(staffMember, { active: false });
  await resumeAppAt(AFTER_IDLE_TIMEOUT);

  await pressKeys(OWNER_PIN);

  expect(queryPinLock()).toBeNull();
});

describe('lockout', () => {
  test('starts after 5 wrong tries', async () => {
    await enterWrongPins(5);

    expect(screen.getByText('Too many wrong tries. Wait 60 seconds.')).toBeOnTheScreen();
  });

  test('still disables the keypad after 59 s', async () => {
    await enterWrongPins(5);

    await advanceTime(59_000);

    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('ends after 60 s', async () => {
    await enterWrongPins(5);
    await advanceTime(60_500);

    await pressKeys(OWNER_PIN);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('survives a restart', async () => {
    const { launchApp } = await enterWrongPins(5);

    await launchApp();

    expect(await screen.findByRole('button', { name: '1' })).toBeDisabled();
  });

  test('counts wrong tries across a restart', async () => {
    const { launchApp } = await enterWrongPins(3);
    await launchApp();

    await pressKeys(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
  });
});

describe('idle timeout', () => {
  test('stays unlocked after 9 minutes', async () => {
    await renderApp();

    await advanceTime(9 * 60_000);

    expect(queryPinLock()).toBeNull();
  });

  test('locks at the first minute tick after 10 minutes', async () => {
    await renderApp();

    await advanceTime(11 * 60_000);

    expect(queryPinLock()).toBeOnTheScreen();
  });

  test('counts time in the background', async () => {
    await renderApp();

    await resumeAppAt(AFTER_IDLE_TIMEOUT);

    expect(queryPinLock()).toBeOnTheScreen();
  });

  test('hides the covered form from a screen reader', async () => {
    await lockOverSupplierForm();

    expect(screen.queryByLabelText('Business name')).toBeNull();
  });

  test('resumes a half-filled form for the same person', async () => {
    await lockOverSupplierForm();

    await pressKeys(OWNER_PIN);

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Aegean Me');
  });

  test('starts at Home for another person', async () => {
    await lockOverSupplierForm();

    await pressKeys(STAFF_PIN);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('keeps Android back from the covered screen', async () => {
    await openSettings();
    await resumeAppAt(AFTER_IDLE_TIMEOUT);

    await pressAndroidBack();

    await pressKeys(OWNER_PIN);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('shared PIN', () => {
  test('asks for the name', async () => {
    await renderApp({ kitchen: createKitchenWithStaff({ pin: OWNER_PIN }) });

    expect(screen.getByText('Someone else has this PIN too. Tap your name.')).toBeOnTheScreen();
  });

  test('unlocks with the role of the chosen name', async () => {
    await renderApp({ kitchen: createKitchenWithStaff({ pin: OWNER_PIN }) });

    await pressRole('radio', 'Sam');

    await openMoreItem('Settings');
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });
});

describe('deactivated staff member', () => {
  test('cannot unlock', async () => {
    await renderApp({ kitchen: createKitchenWithStaff({ active: false }), pin: STAFF_PIN });

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  test('is locked out by the next sync', async () => {
    const kitchen = createTestKitchen();
    const staffMember = kitchen.addStaff({ pin: STAFF_PIN });
    await renderApp({ kitchen, pin: STAFF_PIN });
    kitchen.updateRecord(staffMember, { active: false });

    await advanceTime(60_000);

    expect(queryPinLock()).toBeOnTheScreen();
  });
});
