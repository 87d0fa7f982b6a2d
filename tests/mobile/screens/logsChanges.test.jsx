import { buildWasteReasonFields } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import {
  addDelivery,
  finishCooling,
  getJanuaryTime,
  startCooling,
} from '../../domain/support/fixtures.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { openLog } from '../support/logActions.js';
import { pickDateTime, pressButton, pressRole, typeText } from '../support/userActions.js';

const EDITABLE_TIME = getJanuaryTime(7, '10:35');
const CORRECTABLE_TIME = getJanuaryTime(7, '10:00');

const ENTRY_CASES = [
  {
    type: 'delivery',
    title: 'Deliveries',
    label: 'Items',
    field: 'items',
    details: {
      supplier: 'Bay',
      items: 'Rice',
      storageType: 'frozen',
      valueC: -19,
      accepted: false,
    },
  },
  { type: 'prep', title: 'Prep', details: { item: 'Rice', notes: '', unknownField: 1 } },
  {
    type: 'cooling',
    title: 'Cooling',
    details: {
      item: 'Rice',
      startedAt: CORRECTABLE_TIME,
      startValueC: 75,
      limitC: 4,
      limitMinutes: 60,
    },
  },
  {
    type: 'waste',
    title: 'Waste',
    details: { item: 'Rice', quantity: '1 kg', ...buildWasteReasonFields('Bozuldu', 'tr') },
  },
];

async function saveCorrection() {
  await pressRole('radio', 'Typing mistake');
  await pressButton('Save correction');
}

describe.each(ENTRY_CASES)('$type', ({ type, title, details, label = 'Food', field = 'item' }) => {
  const expectedDetails = { ...details, [field]: 'Bulgur' };

  async function openEntry(now) {
    const kitchen = createTestKitchen();
    kitchen.createRecord('logEntries', { type, details, flagged: false }, { now });
    const app = await openLog(title, { kitchen });
    await pressButton(/Elif/);
    return app;
  }

  test('edits one detail and keeps the others', async () => {
    const { getServerPayloads } = await openEntry(EDITABLE_TIME);
    await pressButton('Edit record');
    await typeText(label, 'Bulgur');

    await pressButton('Save');

    expect(getServerPayloads('logEntries')[1].details).toEqual(expectedDetails);
  });

  test('corrects one detail and keeps the others', async () => {
    const { getServerPayloads } = await openEntry(CORRECTABLE_TIME);
    await pressButton('Correct record');
    await typeText(label, 'Bulgur');

    await saveCorrection();

    expect(getServerPayloads('corrections')[0].changes).toEqual({ details: expectedDetails });
  });
});

test('keeps the recorded acceptance when a correction makes a delivery too warm', async () => {
  const kitchen = createTestKitchen();
  addDelivery(kitchen, { valueC: 3 }, { now: CORRECTABLE_TIME });
  const { getServerPayloads } = await openLog('Deliveries', { kitchen });
  await pressButton(/Bay Fish/);
  await pressButton('Correct record');
  await pressRole('radio', 'Frozen');

  await saveCorrection();

  expect(getServerPayloads('corrections')).toMatchObject([
    { changes: { flagged: true, details: { accepted: true } } },
  ]);
});

describe('a finished cooling', () => {
  async function openFinishedCooling(endedAt) {
    const kitchen = createTestKitchen();
    const entry = startCooling(kitchen, getJanuaryTime(7, '09:15'));
    finishCooling(kitchen, entry, { endedAt, endValueC: 6 });
    const app = await openLog('Cooling', { kitchen });
    await pressButton(/Elif/);
    return app;
  }

  test('refuses a start after its end', async () => {
    await openFinishedCooling(CORRECTABLE_TIME);
    await pressButton('Correct record');
    await pickDateTime(/Start time/, '10:10');

    await saveCorrection();

    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be before the start/);
  });

  test('edits the end time', async () => {
    const { getServerPayloads } = await openFinishedCooling(EDITABLE_TIME);
    await pressButton(/End of cooling/);
    await pressButton('Edit record');
    await pickDateTime(/End time/, '10:20');

    await pressButton('Save');

    expect(getServerPayloads('coolingCompletions')[1].endedAt).toBe(getJanuaryTime(7, '10:20'));
  });

  test('corrects the end time', async () => {
    const { getServerPayloads } = await openFinishedCooling(CORRECTABLE_TIME);
    await pressButton(/End of cooling/);
    await pressButton('Correct record');
    await pickDateTime(/End time/, '09:50');

    await saveCorrection();

    expect(getServerPayloads('corrections')[0].changes).toEqual({
      endedAt: getJanuaryTime(7, '09:50'),
    });
  });
});
