import { screen } from '@testing-library/react-native';
import { finishCooling, getJanuaryTime, startCooling } from '../../domain/support/fixtures.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { openLog, openOtherLogs, saveDiscardAction } from '../support/logActions.js';
import {
  enterTemperature,
  pickDateTime,
  pressButton,
  pressRole,
  resumeAppAt,
  typeText,
} from '../support/userActions.js';

function createKitchenWithCooling(startTime, kitchenFields) {
  const kitchen = createTestKitchen(kitchenFields);
  kitchen.addStaff({ pin: '5678' });
  return { kitchen, entry: startCooling(kitchen, getJanuaryTime(7, startTime)) };
}

describe('adding', () => {
  async function fillStart(options) {
    const app = await openLog('Cooling', options);
    await pressButton('Add cooling');
    await typeText('Food', 'Rice');
    await enterTemperature('Start temperature', '75');
    return app;
  }

  async function fillEnd(keys) {
    await pressRole('radio', 'Finished');
    await enterTemperature('End temperature', keys);
  }

  test("starts at the current minute with the kitchen's thresholds", async () => {
    const kitchen = createTestKitchen({ coolingLimitC: 5, coolingLimitMinutes: 120 });
    const { getServerPayloads } = await fillStart({ kitchen, now: '2027-01-07T10:41:37.000Z' });

    await pressButton('Start cooling');

    expect(getServerPayloads('logEntries')[0].details).toEqual({
      item: 'Rice',
      startedAt: '2027-01-07T10:41:00.000Z',
      startValueC: 75,
      limitC: 5,
      limitMinutes: 120,
    });
  });

  test("interprets a picked date and time in the kitchen's zone", async () => {
    const kitchen = createTestKitchen({ timeZone: 'Europe/Istanbul' });
    const { getServerPayloads } = await fillStart({ kitchen });
    await pickDateTime(/Start date/, '2027-01-06');
    await pickDateTime(/Start time/, '23:30');

    await pressButton('Start cooling');

    expect(getServerPayloads('logEntries')[0].details.startedAt).toBe('2027-01-06T20:30:00.000Z');
  });

  test('saves a finished cooling with its completion', async () => {
    const { getServerPayloads } = await fillStart();
    await pickDateTime(/Start time/, '09:30');
    await fillEnd('6');

    await pressButton('Save');

    const [{ id: logId }] = getServerPayloads('logEntries');
    expect(getServerPayloads('coolingCompletions')).toMatchObject([
      { logId, endedAt: getJanuaryTime(7, '10:41'), endValueC: 6 },
    ]);
  });

  test('asks for a corrective action after a cooling of 91 minutes', async () => {
    await fillStart();
    await pickDateTime(/Start time/, '09:10');
    await fillEnd('6');

    await pressButton('Save');

    expect(screen.getByText('Rice did not cool in time')).toBeOnTheScreen();
  });

  test('refuses a start in the future', async () => {
    await fillStart();
    await pickDateTime(/Start time/, '10:42');

    await pressButton('Start cooling');

    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
  });

  test('refuses a finished cooling whose start equals its end', async () => {
    await fillStart();
    await fillEnd('6');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose when it started/);
  });

  test('refuses the default times of a finished cooling after the minute changes', async () => {
    await fillStart();
    await fillEnd('6');
    await resumeAppAt(getJanuaryTime(7, '10:43'));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose when it started/);
  });
});

describe('notices', () => {
  test.each([
    { startTime: '10:00', expectedText: /49 min left/ },
    { startTime: '09:00', expectedText: /11 min overdue/ },
  ])('shows $expectedText for a start at $startTime', async ({ startTime, expectedText }) => {
    await openOtherLogs(createKitchenWithCooling(startTime));

    expect(screen.getByRole('button', { name: /Cooling: Rice/ })).toHaveTextContent(expectedText);
  });

  test('omits an overdue cooling that has a corrective action', async () => {
    const { kitchen, entry } = createKitchenWithCooling('08:00');
    kitchen.addAction(entry, { actionType: 'discarded' }, { now: getJanuaryTime(7, '10:00') });

    await openOtherLogs({ kitchen });

    expect(screen.queryByText('Cooling: Rice')).toBeNull();
  });
});

describe('list', () => {
  test('marks an overdue cooling as needing action', async () => {
    await openLog('Cooling', createKitchenWithCooling('09:00'));

    expect(screen.getByText('Needs action')).toBeOnTheScreen();
  });

  test('shows no flag state on a cooling within its time limit', async () => {
    await openLog('Cooling', createKitchenWithCooling('10:00'));

    expect(screen.getByRole('button', { name: /not finished/ })).not.toHaveTextContent(
      /Needs action/,
    );
  });
});

describe('finishing', () => {
  async function fillFinishForm(keys, options = createKitchenWithCooling('10:00')) {
    const app = await openOtherLogs(options);
    await pressButton(/Cooling: Rice/);
    await enterTemperature('End temperature', keys);
    return app;
  }

  test("gives another person's completion on the next day the entry's businessDate", async () => {
    const { kitchen, entry } = createKitchenWithCooling('03:30');
    const now = getJanuaryTime(7, '04:30');
    const { getServerPayloads } = await fillFinishForm('6', { kitchen, now, pin: '5678' });

    await pressButton('Save');

    const staffId = getServerPayloads('staff').at(-1).id;
    expect(getServerPayloads('coolingCompletions')).toMatchObject([
      { logId: entry.id, businessDate: '2027-01-06', endedAt: now, staffId },
    ]);
  });

  test('shows the new calendar date as the end date after midnight', async () => {
    const { kitchen } = createKitchenWithCooling('23:30');

    await fillFinishForm('6', { kitchen, now: getJanuaryTime(8, '00:40') });

    expect(screen.getByRole('button', { name: 'End date: 8 Jan 2027' })).toBeOnTheScreen();
  });

  test('ends at the time of saving when no time is picked', async () => {
    const { getServerPayloads } = await fillFinishForm('6');
    await resumeAppAt(getJanuaryTime(7, '10:46'));

    await pressButton('Save');

    expect(getServerPayloads('coolingCompletions')[0].endedAt).toBe(getJanuaryTime(7, '10:46'));
  });

  test.each([
    { endTime: '09:59', expectedError: /cannot be before the start/ },
    { endTime: '10:42', expectedError: /in the future/ },
  ])('refuses an end at $endTime', async ({ endTime, expectedError }) => {
    await fillFinishForm('6');
    await pickDateTime(/End time/, endTime);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('records a corrective action for an end temperature of exactly 8', async () => {
    const { getServerPayloads } = await fillFinishForm('8');
    await pressButton('Save');

    await saveDiscardAction();

    expect(getServerPayloads('correctiveActions')).toMatchObject([{ logType: 'cooling' }]);
  });

  test("judges by the entry's thresholds, not the kitchen's current ones", async () => {
    await fillFinishForm('6', createKitchenWithCooling('10:00', { coolingLimitC: 5 }));

    expect(screen.getByText('Cooled in time')).toBeOnTheScreen();
  });

  test('finishes on an expired plan', async () => {
    await fillFinishForm('6', { ...createKitchenWithCooling('10:00'), plan: 'expired' });

    await pressButton('Save');

    expect(screen.getByText('Cooling saved')).toBeOnTheScreen();
  });

  test('replaces the form when another device finishes the cooling', async () => {
    const { kitchen, entry } = createKitchenWithCooling('10:00');
    await openLog('Cooling', { kitchen });
    await pressButton('Finish cooling: Rice');
    finishCooling(kitchen, entry, { endedAt: getJanuaryTime(7, '10:42'), endValueC: 5 });

    await resumeAppAt(getJanuaryTime(7, '10:43'));

    expect(screen.getByText('Nothing left to finish')).toBeOnTheScreen();
  });
});

describe('thresholds', () => {
  test('opens the cooling limits for a manager', async () => {
    await openLog('Cooling');

    await pressButton(/Cooling limit/);

    expect(screen.getByRole('heading', { name: 'Cooling limits' })).toBeOnTheScreen();
  });

  test('shows no link to a staff member', async () => {
    await openLog('Cooling', { ...createKitchenWithCooling('10:00'), pin: '5678' });

    expect(screen.queryByRole('button', { name: /Cooling limit/ })).toBeNull();
  });
});
