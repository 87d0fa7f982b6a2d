import { screen } from '@testing-library/react-native';
import { createInspectedKitchen } from '../../support/inspectedKitchen.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  advanceTime,
  openMoreItem,
  pickDateTime,
  pressButton,
  pressRole,
} from '../support/userActions.js';

// The builder yields to a timer after each section.
const BUILD_DURATION_MS = 100;

async function openExport(options) {
  const app = await renderApp(options);
  await openMoreItem('Export');
  return { ...app, printer: app.adapters.printer };
}

async function createPdf(label = 'Create PDF') {
  await pressButton(label);
  await advanceTime(BUILD_DURATION_MS);
}

/** Makes `createPdf` wait until the returned function is called. */
function suspendRendering(printer) {
  let finishRendering;
  const pdfPromise = new Promise((resolve) => {
    finishRendering = resolve;
  });
  printer.createPdf = () => pdfPromise;
  return finishRendering;
}

test('shares the last 28 days under a name with the dates and the kitchen', async () => {
  const { printer } = await openExport();

  await createPdf();

  expect(printer.sharedPdfs).toMatchObject([
    { fileName: 'Audit pack 2026-12-11 to 2027-01-07 Harbour Grill.pdf', orientation: 'portrait' },
  ]);
});

test.each([
  ['7 days', '2027-01-01'],
  ['6 months', '2026-07-07'],
  ['12 months', '2026-01-07'],
])('exports the quick range "%s"', async (label, expectedFromDate) => {
  const { printer } = await openExport();

  await pressRole('radio', label);
  await createPdf();

  expect(printer.sharedPdfs[0].fileName).toContain(`${expectedFromDate} to 2027-01-07`);
});

test('exports records that are older than the archive limit', async () => {
  const kitchen = createTestKitchen({ createdAt: '2026-01-05T09:00:00.000Z' });
  const fridge = kitchen.addEquipment();
  kitchen.addReading(fridge, 2.7);
  kitchen.addReading(fridge, 3, { now: '2027-01-06T09:00:00.000Z' });
  const { printer } = await openExport({ kitchen });

  await pickDateTime(/^From/, '2026-01-01');
  await pickDateTime(/^To/, '2026-01-31');
  await createPdf();

  expect(printer.sharedPdfs[0].html).toContain('<b>2.7</b> 09:00 E');
});

test.each([
  [/^From/, '2026-01-06', 'One PDF covers up to 12 months. Choose fewer dates.'],
  [/^To/, '2026-12-10', 'The end date cannot be before the start date.'],
])('explains why %s cannot be %s', async (field, date, expectedMessage) => {
  await openExport();

  await pickDateTime(field, date);
  await createPdf();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('asks for at least one section', async () => {
  await openExport();

  await pressRole('checkbox', 'All sections');
  await createPdf();

  expect(screen.getByText('Choose at least one section.')).toBeOnTheScreen();
});

test('omits an unticked section', async () => {
  const { printer } = await openExport();

  await pressRole('checkbox', 'Flags and actions');
  await createPdf();

  expect(printer.sharedPdfs[0].html).not.toContain('Flags and actions');
});

test('prints in English when the app is in Turkish', async () => {
  const { adapters } = await renderApp({ kitchen: createTestKitchen({ locale: 'tr' }) });
  await pressRole('tab', 'Diğer');
  await pressButton('Dışa aktar');

  await createPdf('PDF oluştur');

  expect(adapters.printer.sharedPdfs[0].html).toContain('Food safety audit pack');
});

test('prints in Turkish after the language is switched', async () => {
  const { printer } = await openExport();

  await pressRole('tab', 'Türkçe');
  await createPdf();

  expect(printer.sharedPdfs[0].html).toContain('Gıda güvenliği denetim dosyası');
});

test('exports offline, with the time of the last sync', async () => {
  const { printer, server } = await openExport();
  server.faults.isOffline = true;
  await advanceTime(120_000);

  await createPdf();

  expect(printer.sharedPdfs[0].html).toContain('7 Jan 2027 10:43. Last synced 7 Jan 2027 10:41.');
});

test('exports on an expired plan', async () => {
  const { kitchen } = createInspectedKitchen();
  const { printer } = await openExport({ kitchen, plan: 'expired' });

  await createPdf();

  expect(printer.sharedPdfs[0].html).toContain('4 of 6 in range');
});

test('shows progress while the PDF is rendered', async () => {
  const { printer } = await openExport();
  suspendRendering(printer);

  await createPdf();

  expect(screen.getByRole('progressbar', { name: 'Making the PDF…' })).toHaveAccessibilityValue({
    now: 9,
    max: 10,
  });
});

test('opens no share sheet after the user has left the screen', async () => {
  const { printer } = await openExport();
  const finishRendering = suspendRendering(printer);
  await createPdf();

  await pressButton('Back');
  finishRendering();
  await advanceTime(BUILD_DURATION_MS);

  expect(printer.sharedPdfs).toEqual([]);
});

test.each([
  [{ nextCreateErrorCode: 'pdf_failed' }, /The PDF could not be made/],
  [{ nextShareErrorCode: 'sharing_unavailable' }, /could not share the file/],
])('explains the failure %j', async (fault, expectedMessage) => {
  const { printer } = await openExport();
  Object.assign(printer, fault);

  await createPdf();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('can try again after a failure', async () => {
  const { printer } = await openExport();
  printer.nextCreateErrorCode = 'pdf_failed';
  await createPdf();

  await createPdf();

  expect(printer.sharedPdfs).toHaveLength(1);
});

describe('Print matrix', () => {
  async function openMatrixSheet() {
    const kitchen = createTestKitchen();
    kitchen.addStaff();
    kitchen.createRecord('dishes', { name: 'Baklava', allergens: ['tree_nuts'] });
    const { adapters } = await renderApp({ kitchen, pin: '5678' });
    await openMoreItem('Dishes and allergens');
    await pressButton('Print matrix');
    return adapters.printer;
  }

  test('shares a landscape PDF in the name of whoever is signed in', async () => {
    const printer = await openMatrixSheet();

    await createPdf();

    expect(printer.sharedPdfs).toMatchObject([
      {
        fileName: 'Allergen matrix 2027-01-07 Harbour Grill.pdf',
        orientation: 'landscape',
        html: expect.stringContaining('Printed by Sam'),
      },
    ]);
  });

  test('prints in Turkish after the language is switched', async () => {
    const printer = await openMatrixSheet();

    await pressRole('tab', 'Türkçe');
    await createPdf();

    expect(printer.sharedPdfs[0].html).toContain('Sert kabuklu meyveler');
  });

  test('explains a failure', async () => {
    const printer = await openMatrixSheet();
    printer.nextCreateErrorCode = 'pdf_failed';

    await createPdf();

    expect(screen.getByText(/The PDF could not be made/)).toBeOnTheScreen();
  });
});
