import { fireEvent, screen } from '@testing-library/react-native';
import {
  createReadingKitchen,
  openChangeForm,
  openRecord,
  replaceTemperature,
  WITHIN_EDIT_WINDOW,
} from '../support/recordActions.js';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressRole,
  resumeAppAt,
  typeText,
} from '../support/userActions.js';

const READING_TITLE = 'Salad fridge · \\d';

async function typeNewValue(text, readingOptions, appOptions) {
  const { kitchen, ...records } = createReadingKitchen(readingOptions);
  const app = await openChangeForm(READING_TITLE, { kitchen, ...appOptions });
  await replaceTemperature(/^Temperature:/, text);
  return { ...app, ...records };
}

async function saveCorrection(reason = 'Typing mistake') {
  await pressRole('radio', reason);
  await pressButton('Save correction');
}

describe('an edit', () => {
  test('replaces the record for its author within 15 minutes', async () => {
    const { getServerPayloads, reading } = await typeNewValue('4,2', WITHIN_EDIT_WINDOW);

    await pressButton('Save');

    expect(getServerPayloads('temperatureReadings')).toMatchObject([
      { id: reading.id, valueC: 3 },
      { id: reading.id, valueC: 4.2 },
    ]);
  });

  test('keeps the earlier value in the history', async () => {
    await typeNewValue('4.2', WITHIN_EDIT_WINDOW);

    await pressButton('Save');

    expect(screen.getByLabelText('Temperature: was 3.0°C, changed to 4.2°C')).toBeOnTheScreen();
  });

  test('asks for a reason when the window ends while the form is open', async () => {
    await typeNewValue('4.2', WITHIN_EDIT_WINDOW);

    await resumeAppAt('2027-01-07T10:47:00.000Z');

    expect(screen.getByText(/can no longer be saved as an edit/)).toBeOnTheScreen();
  });

  test('becomes a correction with its typed value when the window ends between ticks', async () => {
    const { getServerPayloads } = await typeNewValue('4.2', WITHIN_EDIT_WINDOW);
    jest.setSystemTime(new Date('2027-01-07T10:46:01.000Z'));
    await pressButton('Save');

    await saveCorrection();

    expect(getServerPayloads('corrections')).toMatchObject([{ changes: { valueC: 4.2 } }]);
  });

  test('becomes a correction when another device corrects the record meanwhile', async () => {
    const { kitchen, reading, staffMember } = await typeNewValue('4.2', WITHIN_EDIT_WINDOW);
    kitchen.correctRecord(reading, { note: 'Door open' }, { staffId: staffMember.id });

    await advanceTime(61_000);

    expect(screen.getByRole('button', { name: 'Save correction' })).toBeOnTheScreen();
  });

  test('keeps the typed value and reports the cause when storage is full', async () => {
    const { adapters } = await typeNewValue('4.2', WITHIN_EDIT_WINDOW);
    jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Temperature: 4.2°C' })).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  test('holds only the changed fields, with valueC and inRange together', async () => {
    const { getServerPayloads } = await typeNewValue('4.2');

    await saveCorrection();

    expect(getServerPayloads('corrections')[0].changes).toEqual({ valueC: 4.2, inRange: true });
  });

  test('is required of another person within 15 minutes', async () => {
    const app = await typeNewValue('4.2', WITHIN_EDIT_WINDOW, { pin: '5678' });

    await saveCorrection();

    expect(app.getServerPayloads('corrections')).toMatchObject([
      { targetId: app.reading.id, staffId: app.staffMember.id },
    ]);
  });

  test('needs a reason', async () => {
    await typeNewValue('4.2');
    await typeText('Reason for the correction', '  ');

    await pressButton('Save correction');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason or write your own.');
  });

  test('stores a suggested reason in both languages', async () => {
    const { getServerPayloads } = await typeNewValue('4.2');

    await saveCorrection();

    expect(getServerPayloads('corrections')[0].translations.tr.reason).toBe('Yazım hatası');
  });

  test('stores an edited reason as it was typed', async () => {
    const { getServerPayloads } = await typeNewValue('4.2');
    await typeText('Reason for the correction', 'Typing mistake, wet hands');

    await pressButton('Save correction');

    expect(getServerPayloads('corrections')).toMatchObject([
      { reason: 'Typing mistake, wet hands', translations: null },
    ]);
  });

  test('is saved once on a double tap', async () => {
    const { getServerPayloads } = await typeNewValue('4.2');
    await pressRole('radio', 'Typing mistake');
    const saveButton = screen.getByRole('button', { name: 'Save correction' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(getServerPayloads('corrections')).toHaveLength(1);
  });

  test('is not written when the same value is typed again', async () => {
    const { getServerPayloads } = await typeNewValue('3');

    await pressButton('Save correction');

    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
    expect(getServerPayloads('corrections')).toEqual([]);
  });
});

describe('a changed reading', () => {
  test.each([
    ['4.2', 'manual'],
    ['3', 'probe'],
  ])('of 3.0 from a probe, retyped as %s, has the source %s', async (text, expectedSource) => {
    const { kitchen, reading } = createReadingKitchen(WITHIN_EDIT_WINDOW);
    kitchen.updateRecord(reading, { source: 'probe' });
    const { getServerPayloads } = await openChangeForm(READING_TITLE, { kitchen });
    await replaceTemperature(/^Temperature:/, text);
    await typeText('Note (optional)', 'Top shelf');

    await pressButton('Save');

    expect(getServerPayloads('temperatureReadings').at(-1)).toMatchObject({
      note: 'Top shelf',
      source: expectedSource,
    });
  });

  test('asks before an implausible value is saved', async () => {
    await typeNewValue('35');

    await saveCorrection();

    expect(screen.getByText('Is Salad fridge really 35.0°C?')).toBeOnTheScreen();
  });

  test('opens the corrective action sheet when it is now out of range', async () => {
    await typeNewValue('9');

    await saveCorrection();

    expect(screen.getByRole('heading', { name: 'Salad fridge is too warm' })).toBeOnTheScreen();
  });

  test('returns to the record once the corrective action is saved', async () => {
    await typeNewValue('9');
    await saveCorrection();
    await pressRole('radio', 'Moved food');
    await typeText('Details', 'Moved the salad');

    await pressButton('Save action');

    expect(screen.getByText('Waiting for re-check')).toBeOnTheScreen();
  });

  test('leaves its flag withdrawn when it is now in range', async () => {
    await typeNewValue('3', { valueC: 9 });

    await saveCorrection();

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('marking as entered in error', () => {
  async function startVoiding(readingOptions) {
    const { kitchen } = createReadingKitchen(readingOptions);
    const app = await openRecord(READING_TITLE, { kitchen });
    await pressButton('Mark as entered in error');
    return app;
  }

  test('is an edit for the author within 15 minutes', async () => {
    const { getServerPayloads } = await startVoiding(WITHIN_EDIT_WINDOW);

    await pressButton('Yes, mark it');

    expect(getServerPayloads('temperatureReadings').at(-1).voided).toBe(true);
  });

  test('writes nothing when its question is cancelled', async () => {
    const { getServerPayloads } = await startVoiding(WITHIN_EDIT_WINDOW);

    await pressButton('Cancel');

    expect(getServerPayloads('temperatureReadings')).toHaveLength(1);
  });

  test('is a correction with a reason after 15 minutes', async () => {
    const { getServerPayloads } = await startVoiding();

    await saveCorrection('Logged twice');

    expect(getServerPayloads('corrections')).toMatchObject([
      { changes: { voided: true }, reason: 'Logged twice' },
    ]);
  });

  test('is undone by a further correction', async () => {
    const { getServerPayloads } = await startVoiding();
    await saveCorrection('Logged twice');
    await pressButton('Restore record');

    await saveCorrection('The record was right');

    expect(getServerPayloads('corrections').map(({ changes }) => changes)).toEqual([
      { voided: true },
      { voided: false },
    ]);
  });

  test('asks for a corrective action when a failed reading is restored', async () => {
    await startVoiding({ valueC: 9 });
    await saveCorrection('Logged twice');
    await pressButton('Restore record');

    await saveCorrection('The record was right');

    expect(screen.getByRole('heading', { name: 'Salad fridge is too warm' })).toBeOnTheScreen();
  });
});
