import { ALLERGENS, LANGUAGES } from '@apronlog/domain';
import { expect, test } from '@playwright/test';
import { createI18n } from '../../mobile/i18n/createI18n.js';
import { addDelivery } from '../domain/support/fixtures.js';
import { buildMatrix, buildWeekPack, createLongTextKitchen } from '../reports/fixtures.js';
import { createInspectedKitchen, EXPECTED_FIGURES } from '../support/inspectedKitchen.js';
import { createTestKitchen } from '../support/testKitchen.js';
import { listOverflowingPages, printPdf } from './support/pdf.js';

const { t } = createI18n('en');
// Chromium rounds the paper size to device pixels.
const A4_SHORT_SIDE = expect.closeTo(595, -0.5);
const A4_LONG_SIDE = expect.closeTo(842, -0.5);

function joinText(pages) {
  return pages.map(({ text }) => text).join(' ');
}

function listFooters(pages) {
  return pages.map(({ text }) => text.slice(text.indexOf(t('common.disclaimer'))));
}

function listExpectedFooters({ length }) {
  return Array.from({ length }, (_, index) =>
    expect.stringContaining(`${t('common.disclaimer')} Page ${index + 1} of ${length}`),
  );
}

test.describe('the audit pack of a week with records', () => {
  let pages;

  test.beforeAll(async ({ browser }) => {
    const page = await browser.newPage();
    const pack = await buildWeekPack(createInspectedKitchen().kitchen);
    pages = await printPdf(page, pack, 'test-results/audit-pack.pdf');
    await page.close();
  });

  test('is A4 portrait', () => {
    expect(pages[0]).toMatchObject({ width: A4_SHORT_SIDE, height: A4_LONG_SIDE });
  });

  for (const [heading, expectedStart] of [
    ['Temperatures', 'By equipment'],
    ['Flags and actions', '1 open'],
    ['Opening and closing sign-offs', 'Date Opening checks'],
    ['Cleaning', 'Cleaning schedule'],
    ['Training', 'Current staff'],
  ]) {
    test(`has the section "${heading}"`, () => {
      expect(joinText(pages)).toContain(`${heading} ${expectedStart}`);
    });
  }

  test('has the disclaimer and the true page count on every page', () => {
    expect(listFooters(pages)).toEqual(listExpectedFooters(pages));
  });

  test('has the kitchen and the period on every page', () => {
    const header = 'Harbour Grill Food safety audit pack · 1 Jan 2027 – 7 Jan 2027';

    expect(pages.filter(({ text }) => !text.startsWith(header))).toEqual([]);
  });

  const { temperatures, flags, signoffs, cleaning, diary, training, readConfirmations } =
    EXPECTED_FIGURES;
  for (const [label, expectedText] of Object.entries({
    'Temperature compliance': `${temperatures.compliancePercentage}% ${temperatures.inRangeCount} of ${temperatures.readingCount} in range`,
    'Temperature checks done': `${temperatures.completionPercentage}% ${temperatures.completedCheckCount} of ${temperatures.dueCheckCount} done ${temperatures.missedCheckCount} missed, ${temperatures.notInUseCount} not in use`,
    'Open flags': `${flags.openCount} ${flags.resolvedCount} resolved, ${flags.withdrawnCount} withdrawn`,
    'Opening and closing checks': `${signoffs.completionPercentage}% ${signoffs.signedCount} of ${signoffs.dueCount} signed off`,
    'Cleaning done': `${cleaning.completionPercentage}% ${cleaning.onTimeCount} on time, ${cleaning.lateCount} late ${cleaning.notDoneCount} of ${cleaning.dueCount} not done`,
    'Diary days signed': `${diary.completionPercentage}% ${diary.signedDayCount} of ${diary.openDayCount} signed`,
    'Training records': `${training.recordCount} ${training.expiredCount} expired`,
    'Safe methods read': `${readConfirmations.completionPercentage}% ${readConfirmations.confirmedCount} of ${readConfirmations.dueCount} confirmed`,
  })) {
    test(`has the expected figures for "${label}"`, () => {
      expect(joinText(pages)).toContain(`${label} ${expectedText}`);
    });
  }
});

for (const typedText of ['<b>Fish & "chips"</b>', 'İşkembe çorbası']) {
  test(`prints ${typedText} as typed in the audit pack`, async ({ page }) => {
    const kitchen = createTestKitchen();
    addDelivery(kitchen, { items: typedText });

    const pages = await printPdf(page, await buildWeekPack(kitchen));

    expect(joinText(pages)).toContain(typedText);
  });

  test(`prints ${typedText} as typed in the header of the matrix`, async ({ page }) => {
    const pages = await printPdf(page, buildMatrix(createTestKitchen({ name: typedText })));

    expect(joinText(pages)).toContain(typedText);
  });
}

test('repeats the 14 allergens on every landscape page of a matrix of 300 dishes', async ({
  page,
}) => {
  const kitchen = createTestKitchen();
  for (let index = 0; index < 300; index += 1) {
    kitchen.createRecord('dishes', { name: `Kebab ${index}`, allergens: ['milk'] });
  }
  const headings = ALLERGENS.map((allergen) => t(`common.allergens.${allergen}`)).join(' ');
  const expectedPage = {
    width: A4_LONG_SIDE,
    height: A4_SHORT_SIDE,
    text: expect.stringContaining(headings),
  };

  const pages = await printPdf(page, buildMatrix(kitchen));

  expect(pages).toEqual(pages.map(() => expectedPage));
});

const TEXT_SAMPLES = {
  sentences: 'İşkembe çorbası was reheated. ',
  'unbroken wide letters': 'W',
  'wide words': 'MMMM WWWW-mmmm@www ',
  capitals: 'GOOD CONDUCT ',
  emoji: '🍟',
  CJK: '冷蔵庫。',
  'line breaks': 'a\n',
  'blank lines and tabs': 'a\t\tb\n\n\n',
};

for (const [reportName, buildReport] of [
  ['audit pack', buildWeekPack],
  ['matrix', buildMatrix],
]) {
  test(`the ${reportName} with the longest texts has the page count that it states`, async ({
    page,
  }) => {
    const report = await buildReport(createLongTextKitchen(TEXT_SAMPLES.sentences));

    const pages = await printPdf(page, report);

    expect(listFooters(pages)).toEqual(listExpectedFooters(pages));
  });

  for (const language of LANGUAGES) {
    for (const [sampleName, sample] of Object.entries(TEXT_SAMPLES)) {
      test(`no page of the ${reportName} overflows with ${sampleName} in ${language}`, async ({
        page,
      }) => {
        const report = await buildReport(createLongTextKitchen(sample), { language });

        expect(await listOverflowingPages(page, report)).toEqual([]);
      });
    }
  }
}
