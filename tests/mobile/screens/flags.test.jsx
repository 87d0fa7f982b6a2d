import { screen } from '@testing-library/react-native';
import { addDelivery, startCooling } from '../../domain/support/fixtures.js';
import {
  createKitchenAwaitingRecheck,
  openFlagsNotice,
  READING_TIME,
} from '../support/flagFixtures.js';
import { pressButton, pressKeys, pressRole, typeText } from '../support/userActions.js';

async function saveRecheck(keys) {
  await pressButton('Re-check now');
  await pressKeys(keys);
  await pressButton('Save re-check');
}

async function openClosedFlags(kitchen) {
  await openFlagsNotice({ kitchen });
  await pressButton('All flags');
  await pressRole('tab', 'Closed');
}

function createKitchenWithResolvedFlag(now) {
  const { kitchen, equipment } = createKitchenAwaitingRecheck({
    createdAt: '2026-05-01T09:00:00.000Z',
  });
  kitchen.addAction(kitchen.addReading(equipment, 9, { now }), {
    recheckValueC: 3,
    resolved: true,
  });
  return kitchen;
}

describe('a re-check', () => {
  test('of 3.0°C removes the flag from the Home count', async () => {
    const { kitchen } = createKitchenAwaitingRecheck();
    kitchen.addAction(kitchen.addReading(kitchen.addEquipment({ name: 'Milk fridge' }), 9));
    await openFlagsNotice({ kitchen });
    await pressButton(/Salad fridge 7\.2°C/);

    await saveRecheck('3.0');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('1 open flag')).toBeOnTheScreen();
  });

  test.each(['Resolved', 'Re-check 3.0°C · in range', 'Resolved in 41 min'])(
    'of 3.0°C shows "%s"',
    async (expectedText) => {
      await openFlagsNotice(createKitchenAwaitingRecheck());

      await saveRecheck('3.0');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test.each(['Salad fridge is still too warm', 'What did you do next?'])(
    'that is out of range shows "%s"',
    async (expectedText) => {
      await openFlagsNotice(createKitchenAwaitingRecheck());

      await saveRecheck('6.5');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('of a freezer starts negative', async () => {
    const equipmentFields = { kind: 'freezer' };
    await openFlagsNotice(createKitchenAwaitingRecheck({ valueC: -12, equipmentFields }));

    await saveRecheck('19');

    expect(screen.getByText('Re-check −19.0°C · in range')).toBeOnTheScreen();
  });

  test('needs a value', async () => {
    await openFlagsNotice(createKitchenAwaitingRecheck());

    await saveRecheck('');

    expect(screen.getByText('Enter a temperature.')).toBeOnTheScreen();
  });

  test('that is implausible needs a confirmation', async () => {
    await openFlagsNotice(createKitchenAwaitingRecheck());

    await saveRecheck('35');

    expect(screen.getByRole('heading', { name: /35\.0°C/ })).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  test('shows who took an action and when', async () => {
    await openFlagsNotice(createKitchenAwaitingRecheck());

    expect(screen.getByRole('button', { name: /Moved the food/ })).toHaveTextContent(
      /Today 10:20 · Elif/,
    );
  });

  test('shows another action after it is saved', async () => {
    await openFlagsNotice(createKitchenAwaitingRecheck());
    await pressButton('Add another action');
    await pressRole('radio', 'Called engineer');
    await typeText('Details', 'Ali comes at noon');

    await pressButton('Save action');

    expect(screen.getByRole('button', { name: /Ali comes at noon/ })).toBeOnTheScreen();
  });

  test('opens the record of an entry', async () => {
    await openFlagsNotice(createKitchenAwaitingRecheck());

    await pressButton(/Moved the food/);

    expect(screen.getByRole('heading', { name: 'Corrective action' })).toBeOnTheScreen();
  });

  test('explains why a flag was withdrawn', async () => {
    const { kitchen, equipment } = createKitchenAwaitingRecheck();
    kitchen.correctRecord(kitchen.addReading(equipment, 9), { valueC: 0.9, inRange: true });
    await openClosedFlags(kitchen);

    await pressButton(/Salad fridge 9\.0°C/);

    expect(
      screen.getByText('The temperature was changed to 0.9°C. Typing mistake'),
    ).toBeOnTheScreen();
  });

  test('shows when an unfinished cooling passed its time limit', async () => {
    const { kitchen } = createKitchenAwaitingRecheck();
    const entry = startCooling(kitchen, '2027-01-07T08:00:00.000Z');
    kitchen.addAction(entry, { resolved: true }, { now: READING_TIME });
    await openClosedFlags(kitchen);

    await pressButton(/Rice cooling/);

    expect(screen.getByText('Today 09:30')).toBeOnTheScreen();
  });
});

describe('the flag list', () => {
  test('shows the time, last action, person and state of a flag', async () => {
    await openFlagsNotice(createKitchenAwaitingRecheck());

    await pressButton('All flags');

    expect(screen.getByRole('button', { name: /Salad fridge 7\.2°C/ })).toHaveTextContent(
      /Today 10:00.*Moved the food · Elif.*Waiting for re-check/,
    );
  });

  test('shows the work that was done rather than the re-check', async () => {
    await openFlagsNotice(createKitchenAwaitingRecheck());
    await saveRecheck('3');

    await pressButton('All flags');
    await pressRole('tab', 'Closed');

    expect(screen.getByText('Moved the food · Elif')).toBeOnTheScreen();
  });

  test('keeps the flagged value of a delivery that was corrected to ambient', async () => {
    const { kitchen } = createKitchenAwaitingRecheck();
    const delivery = addDelivery(kitchen, { valueC: 11 });
    const details = { ...delivery.details, storageType: 'ambient', valueC: null };
    kitchen.correctRecord(delivery, { details });

    await openClosedFlags(kitchen);

    expect(screen.getByRole('button', { name: /Bay Fish delivery 11\.0°C/ })).toHaveTextContent(
      /Withdrawn/,
    );
  });

  test('includes a resolved flag from five months ago', async () => {
    await openClosedFlags(createKitchenWithResolvedFlag('2026-08-07T10:00:00.000Z'));

    expect(screen.getByText('Salad fridge 9.0°C')).toBeOnTheScreen();
  });

  test('hides a resolved flag from before the archive limit', async () => {
    await openClosedFlags(createKitchenWithResolvedFlag('2026-07-06T10:00:00.000Z'));

    expect(screen.getByText('No closed flags')).toBeOnTheScreen();
  });
});
