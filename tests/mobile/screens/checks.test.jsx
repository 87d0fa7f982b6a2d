import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import { TEST_NOW } from '../support/renderApp.jsx';
import {
  addTask,
  CHECK_LABELS,
  failNextStorageWrite,
  openChecks,
  pressCheckboxes,
  pressChecksRow,
} from '../support/routineActions.js';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressKeys,
  pressRole,
  resumeAppAt,
  typeText,
} from '../support/userActions.js';

async function openWithTwoChecked(options) {
  const app = await openChecks(options);
  await pressCheckboxes(['Fridges working', 'Hot water']);
  return app;
}

async function openWithAllChecked(options) {
  const app = await openChecks(options);
  await pressCheckboxes(CHECK_LABELS);
  return app;
}

function countCheckedItems() {
  return screen.queryAllByRole('checkbox', { checked: true }).length;
}

describe('signing off', () => {
  test('is disabled with 2 of 3 items checked', async () => {
    await openWithTwoChecked();

    expect(screen.getByRole('button', { name: 'Sign off' })).toBeDisabled();
  });

  test('records the staff member and time after the third item', async () => {
    const { kitchen, getServerPayloads } = await openWithTwoChecked();
    await pressRole('checkbox', 'No pests');

    await pressButton('Sign off');

    expect(getServerPayloads('checkSignoffs')).toMatchObject([
      { phase: 'opening', staffId: kitchen.ownerUserId, signedAt: TEST_NOW },
    ]);
  });

  test('shows the staff name and time', async () => {
    await openWithAllChecked({ pin: '5678' });

    await pressButton('Sign off');

    expect(screen.getByRole('button', { name: /Signed by Sam/ })).toHaveTextContent(/Today 10:41/);
  });

  test('makes the list read-only', async () => {
    await openWithAllChecked();

    await pressButton('Sign off');

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  test('links to the record', async () => {
    await openWithAllChecked();
    await pressButton('Sign off');

    await pressButton(/Signed by Elif/);

    expect(screen.getByRole('button', { name: 'Mark as entered in error' })).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const { getServerPayloads } = await openWithAllChecked();
    const button = screen.getByRole('button', { name: 'Sign off' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(getServerPayloads('checkSignoffs')).toHaveLength(1);
  });

  test('keeps the draft when the save fails', async () => {
    failNextStorageWrite(await openWithAllChecked());

    await pressButton('Sign off');

    expect(countCheckedItems()).toBe(3);
  });

  test('is not offered on an expired plan', async () => {
    await openChecks({ plan: 'expired' });

    expect(screen.queryByRole('button', { name: /Sign off|Mark N\/A/ })).toBeNull();
  });
});

describe('not applicable', () => {
  async function openReasonSheet() {
    const app = await openWithTwoChecked();
    await pressButton('Mark N/A: No pests');
    return app;
  }

  test('signs a suggested reason in both languages', async () => {
    const { getServerPayloads } = await openReasonSheet();
    await pressRole('radio', 'Not used today');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButton('Sign off');

    expect(getServerPayloads('checkSignoffs')[0].itemResults[2]).toMatchObject({
      done: false,
      naReason: 'Not used today',
      translations: { tr: { naReason: 'Bugün kullanılmadı' } },
    });
  });

  test('signs a typed reason', async () => {
    await openReasonSheet();
    await typeText('Another reason', ' Store room locked ');
    await pressButton('Save reason');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButton('Sign off');

    expect(screen.getByLabelText('No pests. N/A: Store room locked')).toBeOnTheScreen();
  });

  test('does not sign off with the second tap of a double tap on Save reason', async () => {
    const { getServerPayloads } = await openReasonSheet();
    await typeText('Another reason', 'Store room locked');

    await pressButton('Save reason');
    await pressButton('Sign off');

    expect(getServerPayloads('checkSignoffs')).toEqual([]);
  });

  test('refuses a blank reason', async () => {
    await openReasonSheet();
    await typeText('Another reason', '  ');

    await pressButton('Save reason');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
  });

  test('disables sign-off again when the reason is removed', async () => {
    await openReasonSheet();
    await pressRole('radio', 'Not used today');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton('Mark N/A: No pests');

    await pressButton('Remove N/A');

    expect(screen.getByRole('button', { name: 'Sign off' })).toBeDisabled();
  });
});

describe('the draft', () => {
  test('keeps an item checked after a double tap', async () => {
    await openChecks();

    await pressCheckboxes(['Hot water', 'Hot water']);

    expect(countCheckedItems()).toBe(1);
  });

  test('unchecks an item on a later tap', async () => {
    await openWithTwoChecked();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressRole('checkbox', 'Hot water');

    expect(countCheckedItems()).toBe(1);
  });

  test('survives a lock', async () => {
    await openWithTwoChecked();

    await resumeAppAt('2027-01-07T11:00:00.000Z');
    await pressKeys(OWNER_PIN);

    expect(countCheckedItems()).toBe(2);
  });

  test('survives a user switch', async () => {
    await openWithTwoChecked();

    await resumeAppAt('2027-01-07T11:00:00.000Z');
    await pressKeys('5678');
    await pressChecksRow('opening');

    expect(countCheckedItems()).toBe(2);
  });

  test('survives a restart', async () => {
    const { launchApp } = await openWithTwoChecked();

    await launchApp();
    await pressKeys(OWNER_PIN);
    await pressChecksRow('opening');

    expect(countCheckedItems()).toBe(2);
  });

  test('survives midnight within the business day', async () => {
    await openWithTwoChecked();

    await resumeAppAt('2027-01-08T00:40:00.000Z');
    await pressKeys(OWNER_PIN);

    expect(countCheckedItems()).toBe(2);
  });

  test('is empty on the next business day', async () => {
    await openWithTwoChecked();

    await resumeAppAt('2027-01-08T04:00:00.000Z');
    await pressKeys(OWNER_PIN);

    expect(screen.getByText('3 left to tick or mark N/A')).toBeOnTheScreen();
  });

  test("survives opening an item's safe method", async () => {
    await openChecks({ kitchen: createTestKitchen({ preset: 'takeaway' }) });
    await pressRole('checkbox', /^Ovens/);

    await pressButton(/Chilled storage/);
    await pressButton('Back');

    expect(countCheckedItems()).toBe(1);
  });
});

test.each([
  ['temperature', /1 open flag/],
  ['cleaning', /0 of 1 cleaned/],
  ['prove_it', /None today/],
])("shows today's %s status beside a linked item", async (linkedLog, expectedText) => {
  const kitchen = createTestKitchen();
  kitchen.createRecord('checkItems', { phase: 'opening', label: 'Linked item', linkedLog });
  addTask(kitchen);
  kitchen.addAction(kitchen.addReading(kitchen.addEquipment(), 7.2, { now: TEST_NOW }));

  await openChecks({ kitchen });

  expect(screen.getByRole('checkbox', { name: /Linked item/ })).toHaveTextContent(expectedText);
});
