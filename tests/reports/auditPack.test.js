import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSafeMethodChanges, createRecordSet } from '@apronlog/domain';
import {
  addReview,
  finishCooling,
  getJanuaryTime,
  startCooling,
} from '../domain/support/fixtures.js';
import { createInspectedKitchen, INSPECTION_TIME } from '../support/inspectedKitchen.js';
import { createTestKitchen } from '../support/testKitchen.js';
import { buildWeekPack, getText, listRows } from './fixtures.js';

/** Returns the other cells of the last row whose first cell starts with `label`. */
async function getSectionRow(kitchen, sectionKey, label) {
  const rows = listRows(await buildWeekPack(kitchen, { sectionKeys: [sectionKey] }));
  return rows.findLast(([firstCell]) => firstCell.startsWith(label)).slice(1);
}

async function getPackText(kitchen, options) {
  return getText((await buildWeekPack(kitchen, options)).html);
}

const ROW_CASES = [
  [
    'each reading with its time and initials',
    'temperatures',
    'Mon 4 Jan',
    ['3.0 09:00 E', '−19.0 09:01 E'],
  ],
  [
    'an out-of-range reading and an item not in use',
    'temperatures',
    'Tue 5 Jan',
    ['▲ 7.2 09:00 S', 'Defrosting 09:01 S'],
  ],
  [
    'a corrected reading and a missed check',
    'temperatures',
    'Wed 6 Jan',
    ['4.0 09:00 S*', 'Missed 09:00'],
  ],
  [
    'an open flag with its action',
    'flags',
    'Chest freezer is too warm',
    ['Called engineer\nEngineer comes at noon\n7 Jan 2027 09:05 · Elif', 'Waiting for re-check'],
  ],
  ['a gap in the sign-offs', 'signoffs', 'Tue 5 Jan', ['09:10 Elif · 1 done', 'Not signed']],
  ['a missed cleaning task', 'cleaning', 'Worktops', ['10:00 E', 'Missed', '10:00 E', '10:00 E']],
  ['a late cleaning task', 'cleaning', 'Fridge seals', ['Missed', '10:00 E\nLate', '', '']],
  [
    'a delivery',
    'otherLogs',
    '7 Jan 2027 10:15 · Elif',
    ['Bay Fish', 'Cod', 'Chilled', '3.0°C', 'Accepted'],
  ],
  [
    'expired training',
    'training',
    'Sam',
    [
      'Level 2 Food Hygiene',
      '1 Jun 2025',
      '1 Dec 2026',
      'Expired',
      'No',
      '4 Jan 2027 07:00 · Elif',
    ],
  ],
  [
    'who has confirmed a safe method',
    'safeMethods',
    'Handwashing',
    ['1', '4 Jan 2027 08:00 · Elif', 'Sam'],
  ],
];

for (const [subject, sectionKey, label, expectedCells] of ROW_CASES) {
  test(`prints ${subject}`, async () => {
    const { kitchen } = createInspectedKitchen();

    assert.deepEqual(await getSectionRow(kitchen, sectionKey, label), expectedCells);
  });
}

const TEXT_CASES = [
  ['the legal maximum for chilled food', /legal maximum for chilled food is 8°C/],
  ['what the initials stand for', /E = Elif · S = Sam/],
  ['the number of withdrawn flags', /1 open, 1 resolved, 1 withdrawn/],
  [
    'both values of a correction',
    /Correction 6 Jan 2027 11:00 · Elif\nTemperature: was 9.0°C, changed to 4.0°C/,
  ],
  ['the reason for a correction', /Reason: Typing mistake/],
  ['the reason for an N/A', /Bins are out – N\/A: No collection today/],
  ['an unsigned diary day', /4 Jan\n22:05 Elif\n5 Jan\nNot signed/],
  ['when the records start', /started using Apronlog on 4 Jan 2027/],
];

for (const [subject, expectedPattern] of TEXT_CASES) {
  test(`states ${subject}`, async () => {
    assert.match(await getPackText(createInspectedKitchen().kitchen), expectedPattern);
  });
}

test('shows both values of an edit', async () => {
  const { kitchen, fridge } = createInspectedKitchen();
  kitchen.updateRecord(kitchen.addReading(fridge, 1.2), { valueC: 2.1 });

  assert.match(await getPackText(kitchen), /Edit .*\nTemperature: was 1.2°C, changed to 2.1°C/);
});

test('keeps a reading that was entered in error, even of deleted equipment', async () => {
  const kitchen = createTestKitchen();
  const fridge = kitchen.addEquipment();
  kitchen.correctRecord(kitchen.addReading(fridge, 1.2), { voided: true });
  kitchen.updateRecord(fridge, { archived: true });

  const { html } = await buildWeekPack(kitchen);

  assert.match(html, /class="smallVoided"><b>1\.2<\/b> 09:00 E\*/);
});

test('marks a record that is stamped ahead of the server clock', async () => {
  const { kitchen } = createInspectedKitchen();
  const lastWrite = { ...kitchen.writes.at(-1), receivedAt: getJanuaryTime(7, '08:00') };
  const recordSet = createRecordSet([...kitchen.writes, lastWrite]);

  assert.match(await getPackText(kitchen, { recordSet }), /Bay Fish.*\n.*\nDevice clock was ahead/);
});

test('says who marked a day as closed', async () => {
  const { kitchen } = createInspectedKitchen();
  kitchen.createRecord('openDateOverrides', { date: '2027-01-06', open: false, reason: 'Flood' });

  assert.match(
    await getPackText(kitchen),
    /Wed 6 Jan\nClosed · Flood · Marked by Elif, 7 Jan 2027 10:15/,
  );
});

test('keeps the readings of a closed day', async () => {
  const { kitchen } = createInspectedKitchen();
  kitchen.createRecord('openDateOverrides', { date: '2027-01-06', open: false });

  assert.deepEqual(await getSectionRow(kitchen, 'temperatures', 'Wed 6 Jan'), ['4.0 09:00 S*', '']);
});

test('lists a flag that is still open from before the period', async () => {
  const kitchen = createTestKitchen();
  kitchen.addReading(kitchen.addEquipment(), 9);

  const text = await getPackText(kitchen, { fromDate: '2027-01-05' });

  assert.match(text, /Still open from before this period\n(.*\n){3}Salad fridge is too warm/);
});

test('prints the end and the result of a cooling', async () => {
  const kitchen = createTestKitchen();
  const entry = startCooling(kitchen, getJanuaryTime(4, '12:00'));
  finishCooling(kitchen, entry, { endedAt: getJanuaryTime(4, '12:50'), endValueC: 6 });

  assert.match(
    await getPackText(kitchen),
    /4 Jan 2027 12:50 · Elif\nCooled in time · 75.0°C to 6.0°C in 50 min/,
  );
});

test('prints a review with its signature', async () => {
  const kitchen = createTestKitchen();
  addReview(kitchen, { now: getJanuaryTime(5, '15:00') });

  const text = await getPackText(kitchen, { sectionKeys: ['diary'] });

  assert.match(text, /4-weekly review\nSigned by Elif, 5 Jan 2027 15:00/);
});

test('lists everyone as not confirmed after a safe method is edited', async () => {
  const { kitchen, method } = createInspectedKitchen();
  const input = {
    texts: { body: { en: 'Use hot water.' } },
    language: 'en',
    staffId: kitchen.ownerUserId,
    now: INSPECTION_TIME,
  };
  kitchen.updateRecord(method, buildSafeMethodChanges(method, input));

  assert.deepEqual(await getSectionRow(kitchen, 'safeMethods', 'Handwashing'), [
    '2',
    '',
    'Elif, Sam',
  ]);
});

test('labels starter text', async () => {
  const text = await getPackText(createTestKitchen({ preset: 'cafe' }));

  assert.match(text, /Handwashing\nCleaning · Starter text, not yet reviewed by a manager/);
});

test('states the last sync time and the unsynced changes without the summary', async () => {
  const options = {
    sectionKeys: ['training'],
    syncedAt: getJanuaryTime(6, '18:30'),
    unsyncedCount: 2,
  };

  const text = await getPackText(createTestKitchen(), options);

  assert.match(text, /Last synced 6 Jan 2027 18:30\. 2 changes on this device are not synced/);
});

test('gives no compliance percentage without readings', async () => {
  assert.match(await getPackText(createTestKitchen()), /Temperature compliance\n–\nNo readings/);
});

test('says that a period before Setup has no records', async () => {
  const now = getJanuaryTime(20, '09:00');
  const kitchen = createTestKitchen({ preset: 'cafe', createdAt: now });

  assert.match(await getPackText(kitchen, { now }), /No records in this period/);
});

test('prints only the selected sections, in the standard order', async () => {
  const { html } = await buildWeekPack(createTestKitchen(), { sectionKeys: ['training', 'flags'] });

  assert.deepEqual(html.match(/(?<=<h2>)[^<]+/g), ['Flags and actions', 'Training']);
});

test('lists the page on which a section starts in the contents', async () => {
  const pack = await buildWeekPack(createTestKitchen({ preset: 'takeaway' }));

  const expectedPageNumber = pack.html
    .split('class="page"')
    .findIndex((page) => page.includes('<h2>Training</h2>'));

  assert.deepEqual(
    listRows(pack).find(([title]) => title === 'Training'),
    ['Training', String(expectedPageNumber)],
  );
});

test('defaults to English in a Turkish kitchen', async () => {
  const text = await getPackText(createTestKitchen({ preset: 'cafe', locale: 'tr' }));

  assert.match(text, /Milk fridge\nBelow 5°C/);
});

for (const language of ['en', 'tr']) {
  test(`leaves no key or placeholder untranslated in ${language}`, async () => {
    const text = await getPackText(createInspectedKitchen().kitchen, { language });

    assert.doesNotMatch(
      text,
      /\b(reports|records|common|safeMethods|training|flags)\.\w|{{|undefined/,
    );
  });
}
