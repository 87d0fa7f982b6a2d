import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { addDiaryEntry, openDiary } from '../support/diaryActions.js';
import { TEST_NOW } from '../support/renderApp.jsx';
import { failNextStorageWrite } from '../support/routineActions.js';
import {
  advanceTime,
  enterTemperature,
  pressButton,
  pressRole,
  typeText,
} from '../support/userActions.js';

async function fillNote() {
  await pressButton('Add a note');
  await typeText('What went wrong or changed?', ' New chicken supplier ');
}

describe('a note', () => {
  test('is saved under the selected day', async () => {
    const { getServerPayloads } = await openDiary();
    await pressButton(/^Tuesday 5 January/);
    await fillNote();

    await pressButton('Save');

    expect(getServerPayloads('diaryEntries')).toMatchObject([
      {
        type: 'note',
        businessDate: '2027-01-05',
        createdAt: TEST_NOW,
        details: { description: 'New chicken supplier' },
      },
    ]);
  });

  test('shows when it was really added', async () => {
    await openDiary();
    await pressButton(/^Tuesday 5 January/);
    await fillNote();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /New chicken supplier/ })).toHaveTextContent(
      /Today 10:41.*Added late/,
    );
  });

  test('warns in the form that it is late', async () => {
    await openDiary();
    await pressButton(/^Tuesday 5 January/);

    await pressButton('Add a note');

    expect(screen.getByText('You are adding this late')).toBeOnTheScreen();
  });

  test('needs a description', async () => {
    await openDiary();
    await pressButton('Add a note');

    await pressButton('Save');

    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });

  test('keeps its text when the save fails', async () => {
    const app = await openDiary();
    await fillNote();
    failNextStorageWrite(app);

    await pressButton('Save');

    expect(screen.getByDisplayValue(/New chicken supplier/)).toBeOnTheScreen();
  });

  test('stays on the page when entered in error', async () => {
    const kitchen = createTestKitchen();
    const note = addDiaryEntry(kitchen, 'note', {
      details: { description: 'Leak' },
      now: TEST_NOW,
    });
    kitchen.updateRecord(note, { voided: true });

    await openDiary({ kitchen });

    expect(screen.getByRole('button', { name: /Leak/ })).toHaveTextContent(/Entered in error/);
  });
});

test('adds an extra check on a closed day', async () => {
  await openDiary({ kitchen: createTestKitchen({ openWeekdays: [1] }) });
  await pressButton('Add an extra check');
  await pressRole('radio', 'Pests');

  await pressButton('Save');

  expect(screen.getByText('Extra check · Pests')).toBeOnTheScreen();
});

test('adds a Prove it record', async () => {
  const kitchen = createTestKitchen();
  kitchen.createRecord('safeMethods', {
    title: 'Reheating',
    section: 'cooking',
    body: '',
    version: 1,
  });
  await openDiary({ kitchen });
  await pressButton('Add a Prove it record');
  await pressButton(/^Safe method/);
  await pressRole('radio', 'Reheating');
  await typeText('Food', 'Lentil soup');
  await typeText('How did you prove it?', 'Probed the centre');
  await enterTemperature(/^Core temperature/, '82');

  await pressButton('Save');

  expect(screen.getByText('Reheating · 82.0°C · Probed the centre · Elif')).toBeOnTheScreen();
});

test.each([
  ['100', /^Accurate · Iced water 0.5°C/],
  ['97', /^Not accurate · Iced water 0.5°C/],
])('judges a probe check that reads %s in boiling water', async (boilingKeys, expectedText) => {
  await openDiary();
  await pressButton('Add a probe check');
  await enterTemperature(/^In iced water/, '0.5');
  await enterTemperature(/^In boiling water/, boilingKeys);
  await typeText(/^What did you do/, 'Changed the battery');

  await pressButton('Save');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a signature', () => {
  function createSignedKitchen() {
    const kitchen = createTestKitchen();
    kitchen.addStaff();
    addDiaryEntry(kitchen, 'signature', { now: TEST_NOW });
    return kitchen;
  }

  test('marks today as signed', async () => {
    await openDiary();
    await pressButton("Sign today's diary");

    await pressButton('Sign as Elif');

    expect(screen.getByRole('button', { name: 'Thursday 7 January, Signed' })).toBeOnTheScreen();
  });

  test('shows when a late one was really made', async () => {
    await openDiary();
    await pressButton(/^Monday 4 January/);
    await pressButton('Sign the diary');

    await pressButton('Sign as Elif');

    expect(screen.getByRole('button', { name: 'Diary signature' })).toHaveTextContent(
      /Today 10:41.*Elif.*Added late/,
    );
  });

  test('keeps its day when the day rolls over under the sheet', async () => {
    const { getServerPayloads } = await openDiary({ now: '2027-01-08T03:59:30.000Z' });
    await pressButton("Sign today's diary");
    await advanceTime(60_000);

    await pressButton('Sign as Elif');

    expect(getServerPayloads('diaryEntries')).toMatchObject([{ businessDate: '2027-01-07' }]);
  });

  test('can be added by a second person', async () => {
    await openDiary({ kitchen: createSignedKitchen(), pin: '5678' });
    await pressButton('Add my signature');

    await pressButton('Sign as Sam');

    expect(screen.getAllByText('Diary signature')).toHaveLength(2);
  });

  test('is not offered twice to one person', async () => {
    await openDiary({ kitchen: createSignedKitchen() });

    expect(screen.queryByRole('button', { name: /^Sign |Add my signature/ })).toBeNull();
  });
});

test('offers no entry or signature on an expired plan', async () => {
  await openDiary({ plan: 'expired' });

  expect(screen.queryByRole('button', { name: /^(Add|Sign) / })).toBeNull();
});
