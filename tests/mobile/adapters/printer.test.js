import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPrinter } from '@/adapters/printer';

jest.mock('expo-print');
jest.mock('expo-sharing');

const REPORT = {
  html: '<!doctype html><p>Report',
  fileName: 'Audit/pack',
  orientation: 'portrait',
};

let printer;

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const outputFile = new File(Paths.cache, 'random-name.pdf');
    outputFile.write(html);
    return { uri: outputFile.uri };
  });
  printer = createPrinter();
});

test.each([
  ['portrait', 595, 842],
  ['landscape', 842, 595],
])('prints A4 %s without margins or font scaling', async (orientation, width, height) => {
  await printer.createPdf({ ...REPORT, orientation });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: REPORT.html,
    width,
    height,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('shares the PDF under a safe form of fileName', async () => {
  const pdf = await printer.createPdf(REPORT);

  await printer.sharePdf(pdf, { dialogTitle: 'Share' });

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Audit%20pack.pdf`, {
    mimeType: 'application/pdf',
    dialogTitle: 'Share',
  });
});

test('replaces an earlier PDF with the same fileName', async () => {
  await printer.createPdf(REPORT);

  const { uri } = await printer.createPdf({ ...REPORT, html: 'second' });

  expect(await new File(uri).text()).toBe('second');
});

test('renders one PDF at a time', async () => {
  printToFileAsync.mockReturnValue(new Promise(() => {}));
  printer.createPdf(REPORT);

  printer.createPdf(REPORT);
  await jest.runAllTimersAsync();

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

test('maps a render failure to pdf_failed', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('Out of memory'));

  await expect(printer.createPdf(REPORT)).rejects.toMatchObject({ code: 'pdf_failed' });
});

test('maps a share failure to sharing_unavailable', async () => {
  const pdf = await printer.createPdf(REPORT);
  shareAsync.mockRejectedValueOnce(new Error('No activity'));

  await expect(printer.sharePdf(pdf, { dialogTitle: 'Share' })).rejects.toMatchObject({
    code: 'sharing_unavailable',
  });
});
