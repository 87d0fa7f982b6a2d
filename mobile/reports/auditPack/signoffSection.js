import { CHECK_PHASES, getAllDayRecords, getAllPeriodRecords } from '@apronlog/domain';
import { describeRecord, getRecordContent, getStaffName } from '../../i18n/records/index.js';
import { buildDateRows } from './grids.js';
import { buildFootnoteTable, getFootnoteMark } from './recordText.js';

function describeNotApplicableItem(result, { t, formatters }) {
  const reason = formatters.formatText(result, 'naReason');
  const text = `${formatters.formatText(result, 'label')} – ${t('records.values.notApplicable', { reason })}`;
  return { text, style: 'smallMuted' };
}

function describeSignoff(signoff, context) {
  const { summary } = describeRecord(getRecordContent(signoff), context);
  const name = getStaffName(signoff.staffId, context) + getFootnoteMark(signoff, context);
  return [
    {
      prefix: context.formatters.formatTime(signoff.signedAt),
      text: `${name} · ${summary}`,
      style: signoff.voided ? 'voided' : 'body',
    },
    signoff.itemResults
      .filter(({ done }) => !done)
      .map((result) => describeNotApplicableItem(result, context)),
  ];
}

function buildDayRows(date, gapKeys, context) {
  const { t, recordSet } = context;
  const signoffs = getAllDayRecords(recordSet, 'checkSignoffs', date);
  const cells = CHECK_PHASES.map((phase) => [
    signoffs
      .filter((signoff) => signoff.phase === phase)
      .map((signoff) => describeSignoff(signoff, context)),
    gapKeys.has(`${date} ${phase}`) && { text: t('reports.notSigned'), style: 'alert' },
  ]);
  return buildDateRows({ date, cells, hasRecords: signoffs.length > 0 }, context);
}

/** Lists each wording that was signed in the period, which may differ from today's checklist. */
function listSignedLabels(phase, { formatters, summary }) {
  const labels = summary.signoffs.signoffs
    .filter((signoff) => signoff.phase === phase)
    .flatMap(({ itemResults }) =>
      itemResults.map((result) => formatters.formatText(result, 'label')),
    );
  return [...new Set(labels)].map((label) => `· ${label}`);
}

export function buildSignoffTables(context) {
  const { t, recordSet, period, dates, summary } = context;
  const { gaps, phases, signoffs } = summary.signoffs;
  const gapKeys = new Set(gaps.map(({ businessDate, phase }) => `${businessDate} ${phase}`));
  const phaseColumns = phases.map(({ phase, signedCount, dueCount }) => ({
    label: t('reports.signoffs.phase', {
      phase: t(`common.checkPhases.${phase}`),
      signedCount,
      dueCount,
    }),
    weight: 3.8,
  }));
  return [
    {
      columns: [{ label: t('records.fields.date') }, ...phaseColumns],
      rows: dates.flatMap((date) => buildDayRows(date, gapKeys, context)),
    },
    signoffs.length > 0 && {
      title: t('reports.signoffs.items'),
      columns: CHECK_PHASES.map((phase) => ({ label: t(`common.checkPhases.${phase}`) })),
      rows: [CHECK_PHASES.map((phase) => listSignedLabels(phase, context))],
      repeatedCellCount: 0,
    },
    buildFootnoteTable(getAllPeriodRecords(recordSet, ['checkSignoffs'], period), context),
  ];
}
