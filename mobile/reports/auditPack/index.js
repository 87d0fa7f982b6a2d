import {
  getAllRecords,
  getInspectionSummary,
  getKitchenStartDate,
  getStaffInitials,
  listDates,
} from '@apronlog/domain';
import { createDocumentLayout } from '../layout/documentLayout.js';
import { createReportContext } from '../reportContext.js';
import { buildTextBlock, describeOrigin } from '../textBlocks.js';
import { buildCleaningTables } from './cleaningSection.js';
import { buildDiaryTables } from './diarySection.js';
import { buildFlagTables } from './flagSection.js';
import { buildOtherLogTables } from './otherLogSection.js';
import { formatDateRange } from './recordText.js';
import { buildSafeMethodTables } from './safeMethodSection.js';
import { buildSignoffTables } from './signoffSection.js';
import { buildSummaryTables } from './summarySection.js';
import { buildTemperatureTables } from './temperatureSection.js';
import { buildTrainingTables } from './trainingSection.js';

const TABLE_BUILDERS = {
  summary: buildSummaryTables,
  temperatures: buildTemperatureTables,
  flags: buildFlagTables,
  signoffs: buildSignoffTables,
  cleaning: buildCleaningTables,
  diary: buildDiaryTables,
  otherLogs: buildOtherLogTables,
  training: buildTrainingTables,
  safeMethods: buildSafeMethodTables,
};

export const AUDIT_PACK_SECTIONS = Object.keys(TABLE_BUILDERS);

/** Adds `period`, `summary`, `staffInitials`, `setupDate`, and the `dates` from Setup to today. */
function createPackContext(source, { fromDate, toDate }) {
  const context = createReportContext(source);
  const { recordSet, formatters, now, businessDate } = context;
  const setupDate = getKitchenStartDate(recordSet);
  const period = { fromDate, toDate, now };
  return {
    ...context,
    period,
    setupDate,
    dates: listDates(fromDate, toDate).filter((date) => date >= setupDate && date <= businessDate),
    summary: getInspectionSummary(recordSet, period),
    staffInitials: getStaffInitials(getAllRecords(recordSet, 'staff'), formatters.language),
  };
}

function buildTitleBlock({ title, dateText }, context) {
  const { t, formatters, summary, setupDate } = context;
  return buildTextBlock(
    { text: title, style: 'title' },
    { text: dateText, style: 'heading' },
    { text: describeOrigin(context), style: 'large' },
    setupDate > summary.fromDate && {
      text: t('reports.setupDate', { date: formatters.formatDate(setupDate) }),
      style: 'large',
    },
    !summary.hasRecords && { text: t('reports.noRecords'), style: 'heading' },
  );
}

function buildContentsTable(sections, pages, { t }) {
  return {
    columns: [
      { label: t('reports.contents'), weight: 9 },
      { label: t('reports.columns.page'), align: 'right' },
    ],
    rows: sections.map(({ title }) => {
      const pageIndex = pages.findIndex((page) => page.some((section) => section.title === title));
      return [title, String(pageIndex + 1)];
    }),
  };
}

function measureSection(sectionKey, layout, context) {
  const { t } = context;
  const tables = layout.measureTables(TABLE_BUILDERS[sectionKey](context));
  return {
    title: t(`reports.sections.${sectionKey}`),
    tables:
      tables.length > 0
        ? tables
        : layout.measureTables([buildTextBlock(t('reports.emptySection'))]),
  };
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Resolves to the `{ html, fileName, orientation }` of the audit pack. `source` is described at
 * `createReportContext`, and its `recordSet` must come from `loadPeriod`. `onProgress(count)`
 * receives the number of finished sections, and the UI can render after each call.
 */
export async function buildAuditPack(
  source,
  { fromDate, toDate, sectionKeys = AUDIT_PACK_SECTIONS, onProgress },
) {
  await yieldToEventLoop();
  const context = createPackContext(source, { fromDate, toDate });
  const { t } = context;
  const heading = {
    title: t('reports.title'),
    dateText: formatDateRange(fromDate, toDate, context),
  };
  const layout = createDocumentLayout({ orientation: 'portrait', ...heading }, context);

  const sections = [];
  for (const sectionKey of AUDIT_PACK_SECTIONS.filter((key) => sectionKeys.includes(key))) {
    sections.push(measureSection(sectionKey, layout, context));
    onProgress?.(sections.length);
    await yieldToEventLoop();
  }

  function paginateWithContents(numberedPages) {
    const tables = layout.measureTables([
      buildTitleBlock(heading, context),
      sections.length > 1 && buildContentsTable(sections, numberedPages, context),
    ]);
    return layout.paginateSections([{ tables }, ...sections]);
  }

  // Page numbers do not change the height of the contents, so a first pass determines them.
  const pages = paginateWithContents(paginateWithContents([]));
  return layout.renderDocument(pages, t('reports.fileName', { fromDate, toDate }));
}
