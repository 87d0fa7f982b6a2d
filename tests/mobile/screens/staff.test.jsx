import { hashPin } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  openMoreItem,
  pressButton,
  pressKeys,
  pressRole,
  typeText,
} from '../support/userActions.js';

function createKitchenWithStaff(fields) {
  const kitchen = createTestKitchen();
  kitchen.addStaff({ name: 'Sam', pin: '5678', ...fields });
  return kitchen;
}

/** Sam is deactivated on one device, then renamed on another that has not seen that. */
function createKitchenWithConflict() {
  const kitchen = createTestKitchen();
  const staffMember = kitchen.addStaff();
  kitchen.updateRecord(staffMember, { active: false });
  kitchen.updateRecord(staffMember, { name: 'Sam Lee' });
  return kitchen;
}

async function openStaff(options) {
  const app = await renderApp(options);
  await openMoreItem('Staff');
  return app;
}

async function openStaffMember(name, options) {
  const app = await openStaff(options);
  await pressButton(new RegExp(`^${name}`));
  return app;
}

async function openNewStaffPin() {
  const app = await openStaff();
  await pressButton('Add a person');
  await typeText('Name', ' Deniz ');
  await pressRole('radio', 'Türkçe');
  await pressButton('Next: choose a PIN');
  return app;
}

function enterNewPin(pin) {
  return pressKeys(pin.repeat(2));
}

test('adds a person with a role, a language and a hashed PIN', async () => {
  const { getServerPayloads, kitchen } = await openNewStaffPin();

  await enterNewPin('2468');

  expect(getServerPayloads('staff').at(-1)).toMatchObject({
    name: 'Deniz',
    role: 'staff',
    locale: 'tr',
    active: true,
    pinHash: hashPin('2468', kitchen.kitchenId),
  });
});

test('lists a person after they are added', async () => {
  await openNewStaffPin();

  await enterNewPin('2468');

  expect(screen.getByRole('button', { name: /^Deniz/ })).toBeOnTheScreen();
});

test('refuses a PIN that someone else uses', async () => {
  await openNewStaffPin();

  await pressKeys(OWNER_PIN);

  expect(screen.getByText('Someone else uses that PIN. Choose another.')).toBeOnTheScreen();
});

test('refuses a name that someone else has', async () => {
  await openStaff();
  await pressButton('Add a person');
  await typeText('Name', 'ELİF ');

  await pressButton('Next: choose a PIN');

  expect(screen.getByText(/Someone already has this name/)).toBeOnTheScreen();
});

test('changes a role', async () => {
  const { getServerPayloads } = await openStaffMember('Sam', { kitchen: createKitchenWithStaff() });
  await pressButton('Edit details');
  await pressRole('radio', 'Manager');

  await pressButton('Save');

  expect(getServerPayloads('staff').at(-1)).toMatchObject({ role: 'manager', active: true });
});

test('deactivates a person after asking', async () => {
  const { getServerPayloads } = await openStaffMember('Sam', { kitchen: createKitchenWithStaff() });

  await pressButton('Deactivate');
  await pressButton('Deactivate');

  expect(getServerPayloads('staff').at(-1).active).toBe(false);
});

test('reactivates a person whose PIN is still free', async () => {
  const kitchen = createKitchenWithStaff({ active: false });
  const { getServerPayloads } = await openStaffMember('Sam', { kitchen });

  await pressButton('Reactivate');

  expect(getServerPayloads('staff').at(-1).active).toBe(true);
});

test('needs a new PIN to reactivate a person whose PIN is in use', async () => {
  const kitchen = createKitchenWithStaff({ active: false, pin: OWNER_PIN });
  const { getServerPayloads } = await openStaffMember('Sam', { kitchen });

  await pressButton('Reactivate');
  await enterNewPin('2468');

  expect(getServerPayloads('staff').slice(2)).toMatchObject([
    { active: true, pinHash: hashPin('2468', kitchen.kitchenId) },
  ]);
});

test.each(['trial', 'expired'])('resets a staff PIN on the %s plan', async (plan) => {
  const kitchen = createKitchenWithStaff();
  const { getServerPayloads } = await openStaffMember('Sam', { kitchen, plan });

  await pressButton('Change PIN');
  await enterNewPin('2468');

  expect(getServerPayloads('staff').at(-1).pinHash).toBe(hashPin('2468', kitchen.kitchenId));
});

test('lets the owner change their own PIN', async () => {
  await openStaffMember('Elif');

  expect(screen.getByRole('button', { name: 'Change PIN' })).toBeOnTheScreen();
});

test.each(['Change PIN', 'Deactivate'])(
  'offers another manager no "%s" for the owner',
  async (name) => {
    const kitchen = createKitchenWithStaff({ role: 'manager' });

    await openStaffMember('Elif', { kitchen, pin: '5678' });

    expect(screen.queryByRole('button', { name })).toBeNull();
  },
);

test('offers no other role for the owner', async () => {
  const kitchen = createKitchenWithStaff({ role: 'manager' });
  await openStaffMember('Elif', { kitchen, pin: '5678' });

  await pressButton('Edit details');

  expect(screen.queryByRole('radio', { name: 'Staff member' })).toBeNull();
});

test('offers a staff member no way to add a person', async () => {
  await openStaff({ kitchen: createKitchenWithStaff(), pin: '5678' });

  expect(screen.queryByRole('button', { name: 'Add a person' })).toBeNull();
});

test('shows a staff member their page without configuration controls', async () => {
  await openStaffMember('Sam', { kitchen: createKitchenWithStaff(), pin: '5678' });

  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('opens the plans and creates no record when adding a second person on Lite', async () => {
  const { getServerPayloads } = await openStaff({ plan: 'lite' });

  await pressButton('Add a person');

  expect(screen.getByText('Adding more staff needs Pro')).toBeOnTheScreen();
  expect(getServerPayloads('staff')).toHaveLength(1);
});

test('opens the plans and writes nothing when reactivating a person on Lite', async () => {
  const kitchen = createKitchenWithStaff({ active: false });
  const { getServerPayloads } = await openStaffMember('Sam', { kitchen, plan: 'lite' });

  await pressButton('Reactivate');

  expect(screen.getByText('Adding more staff needs Pro')).toBeOnTheScreen();
  expect(getServerPayloads('staff')).toHaveLength(2);
});

test('shows a person as deactivated when one conflicting version says so', async () => {
  await openStaffMember('Sam', { kitchen: createKitchenWithConflict() });

  expect(screen.getByText('Deactivated')).toBeOnTheScreen();
});

test('keeps a person deactivated when saving resolves their conflict', async () => {
  const { getServerPayloads } = await openStaffMember('Sam', {
    kitchen: createKitchenWithConflict(),
  });
  await pressButton('Edit details');

  await pressButton('Save');

  expect(getServerPayloads('staff').at(-1)).toMatchObject({ name: 'Sam Lee', active: false });
});

test('tells a manager who shares a PIN', async () => {
  const kitchen = createKitchenWithStaff();
  kitchen.addStaff({ name: 'Deniz', pin: '5678' }, { now: '2027-01-02T09:00:00.000Z' });

  await openStaff({ kitchen });

  expect(screen.getByText(/have the same PIN: Sam, Deniz/)).toBeOnTheScreen();
});
