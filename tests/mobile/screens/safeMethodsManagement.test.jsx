import { screen, within } from '@testing-library/react-native';
import {
  addReadConfirmation,
  createKitchenWithMethods,
  openSafeMethod,
  openSafeMethods,
} from '../support/safeMethodActions.js';
import { pressButton, pressRole, typeText } from '../support/userActions.js';

function createKitchenWithConfirmations() {
  const kitchen = createKitchenWithMethods();
  addReadConfirmation(kitchen, 'freezing', kitchen.addStaff({ name: 'Sam', pin: '5678' }));
  addReadConfirmation(kitchen, 'freezing', kitchen.addStaff({ name: 'Deniz', pin: '2468' }));
  return kitchen;
}

async function returnToOverview() {
  await pressButton('Back');
  await pressButton('Back');
}

async function openConfirmationsByMethod() {
  await pressButton(/^Who has read what/);
  await pressRole('tab', 'By method');
}

function getUnconfirmedNames(title) {
  const row = screen.getByRole('button', { name: new RegExp(`^${title}`) });
  const text = within(row).getByText(/^Not confirmed: /).props.children;
  return text.replace('Not confirmed: ', '').split(', ').sort();
}

async function addCustomMethod() {
  const app = await openSafeMethods();
  await pressButton('Add a method');
  await typeText('Title', ' Doner kebab ');
  await pressRole('radio', 'Cooking');
  await typeText('Safety points', 'Slice only cooked meat.\nThe inside is still raw.');
  await pressButton('Save');
  return app;
}

test('lists both staff as not confirmed after the manager edits a method', async () => {
  await openSafeMethod('Freezing', { kitchen: createKitchenWithConfirmations() });
  await pressButton('Edit method');
  await typeText('If things go wrong', 'Call Elif.');

  await pressButton('Save');
  await returnToOverview();
  await openConfirmationsByMethod();

  expect(getUnconfirmedNames('Freezing')).toEqual(['Deniz', 'Elif', 'Sam']);
});

test('keeps both confirmations when the manager saves a method unchanged', async () => {
  await openSafeMethod('Freezing', { kitchen: createKitchenWithConfirmations() });
  await pressButton('Edit method');

  await pressButton('Save');
  await returnToOverview();
  await openConfirmationsByMethod();

  expect(getUnconfirmedNames('Freezing')).toEqual(['Elif']);
});

test('shows when a person confirmed a method', async () => {
  await openSafeMethods({ kitchen: createKitchenWithConfirmations() });
  await pressButton(/^Who has read what/);

  await pressButton(/^Sam/);

  expect(screen.getByText('Version 1 · 1 Jan 09:00')).toBeOnTheScreen();
});

test('hides the read confirmations from a staff member', async () => {
  await openSafeMethods({ kitchen: createKitchenWithConfirmations(), pin: '5678' });

  expect(screen.queryByText('Who has read what')).toBeNull();
});

test.each(['Edit method', 'Write how you do it'])(
  'warns under "%s" that everyone must read changed text again',
  async (buttonName) => {
    await openSafeMethod('Freezing');

    await pressButton(buttonName);

    expect(screen.getByText(/everyone has to read this method again/)).toBeOnTheScreen();
  },
);

test('saves the local procedure in both languages as a new version', async () => {
  const { getServerPayloads } = await openSafeMethod('Freezing');
  await pressButton('Write how you do it');
  await typeText('How we do this here', 'Date every bag.');
  await pressButton('Add Turkish text');
  await typeText('How we do this here (Turkish)', 'Her poşete tarih yazın.');

  await pressButton('Save');

  expect(getServerPayloads('safeMethods').at(-1)).toMatchObject({
    version: 2,
    localProcedure: 'Date every bag.',
    translations: { tr: { title: 'Gıdaları dondurma', localProcedure: 'Her poşete tarih yazın.' } },
  });
});

test('warns when only one language of a text has changed', async () => {
  await openSafeMethod('Freezing');
  await pressButton('Edit method');

  await typeText('Safety points', 'Freeze on the day of delivery.');

  expect(screen.getByText(/The Turkish text has not changed/)).toBeOnTheScreen();
});

test('marks starter text as reviewed without raising its version', async () => {
  await openSafeMethod('Freezing');

  await pressButton('Mark as reviewed');

  expect(screen.getByText('Version 1 · Reviewed by Elif · Today 10:41')).toBeOnTheScreen();
});

test('removes a reviewed method from the list to review', async () => {
  await openSafeMethods();
  await pressButton(/^Starter text to review/);
  await pressButton(/^Freezing/);

  await pressButton('Mark as reviewed');
  await pressButton('Back');

  expect(screen.getByText('Defrosting')).toBeOnTheScreen();
  expect(screen.queryByText('Freezing')).toBeNull();
});

test('leaves a method that is not relevant out of the count to read', async () => {
  await openSafeMethod('Freezing');

  await pressRole('switch', /^Not relevant/);
  await returnToOverview();

  expect(screen.getByText('You have read 0 of 1')).toBeOnTheScreen();
});

test('adds a custom method to the chosen section', async () => {
  const { getServerPayloads } = await addCustomMethod();

  expect(getServerPayloads('safeMethods').at(-1)).toMatchObject({
    title: 'Doner kebab',
    section: 'cooking',
    version: 1,
  });
});

test('requires a title, a section and safety points for a custom method', async () => {
  await openSafeMethods();
  await pressButton('Add a method');

  await pressButton('Save');

  expect(screen.getAllByRole('alert')).toHaveLength(3);
});

test('returns to the overview without a deleted custom method', async () => {
  await addCustomMethod();
  await pressButton('Edit method');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('You have read 0 of 2')).toBeOnTheScreen();
});

test('offers no deletion of a starter method', async () => {
  await openSafeMethod('Freezing');

  await pressButton('Edit method');

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
