import {
  addDays,
  getAllDayRecords,
  getAllPeriodRecords,
  getBusinessDate,
  getDiaryDayStatus,
  getKitchen,
  getReviews,
  getWeekStartDate,
  groupBy,
  WEEKDAYS,
} from '@apronlog/domain';
import { getRecordContent, getStaffName, listRecordFields } from '../../i18n/records/index.js';
import { describeRepeatedProblem, describeReviewSignature } from '../../i18n/reviewDescriptions.js';
import { buildTablesByType } from './recordTables.js';
import { buildFootnoteTable, getFootnoteMark } from './recordText.js';

const FIELD_WEIGHTS_BY_TYPE = {
  note: { problem: 39, action: 39 },
  extra_check: { check: 16, details: 62 },
  prove_it: { safeMethod: 15, food: 14, proof: 39, coreTemperature: 13.5 },
  probe_check: { icedTemperature: 14, boilingTemperature: 15, result: 14, action: 35 },
};
const STATUS_STYLES = { unsigned: 'smallAlert', today: 'smallMuted', closed: 'smallMuted' };

function describeSignature(signature, context) {
  const time = context.formatters.formatTime(signature.createdAt);
  const name = getStaffName(signature.staffId, context);
  return {
    text: `${time} ${name}${getFootnoteMark(signature, context)}`,
    style: signature.voided ? 'smallVoided' : 'small',
  };
}

function describeDay(date, context) {
  const { t, formatters, recordSet, now, summary } = context;
  const status = getDiaryDayStatus(recordSet, date, now);
  const style = STATUS_STYLES[status];
  return [
    { text: formatters.formatDate(date, 'short'), style: 'smallStrong' },
    getAllDayRecords(recordSet, 'diaryEntries', date)
      .filter(({ type }) => type === 'signature')
      .map((signature) => describeSignature(signature, context)),
    style && { text: t(`reports.diary.statuses.${status}`), style },
    summary.diary.lateSignedDates.includes(date) && {
      text: t('records.markers.late'),
      style: 'smallAlert',
    },
  ];
}

function buildSignatureCalendar(context) {
  const { t, formatters, dates } = context;
  return {
    variant: 'grid',
    title: t('reports.diary.signatures'),
    note: `${t('records.fields.statement')}: ${t('records.values.signatureStatement')}`,
    columns: WEEKDAYS.map((weekday) => ({ label: formatters.formatWeekday(weekday, 'wide') })),
    rows: [...groupBy(dates, getWeekStartDate)].map(([weekStartDate, weekDates]) =>
      WEEKDAYS.map((_, index) => addDays(weekStartDate, index)).map(
        (date) => weekDates.includes(date) && describeDay(date, context),
      ),
    ),
    repeatedCellCount: 0,
  };
}

/** Lists, oldest first, the latest review and those that cover or were signed on a period's day. */
function listPeriodReviews({ recordSet, summary }) {
  const kitchen = getKitchen(recordSet);
  return getReviews(recordSet)
    .filter(
      (review) =>
        review === summary.latestReview ||
        (review.fromDate <= summary.toDate &&
          getBusinessDate(review.signedAt, kitchen) >= summary.fromDate),
    )
    .reverse();
}

function buildReviewTable(review, context) {
  const { t } = context;
  const problems = review.repeatedProblems?.map((problem) =>
    describeRepeatedProblem(problem, context),
  );
  return {
    title: t('records.types.periodicReviews'),
    note: describeReviewSignature(review, context) + getFootnoteMark(review, context),
    columns: [
      { label: t('reports.columns.question'), weight: 2 },
      { label: t('reports.columns.answer'), weight: 3 },
    ],
    rows: listRecordFields(getRecordContent(review), context).map(({ key, label, value }) => [
      label,
      [value, key === 'repeatedProblemCount' && problems],
    ]),
  };
}

export function buildDiaryTables(context) {
  const { recordSet, period } = context;
  const entries = getAllPeriodRecords(recordSet, ['diaryEntries'], period);
  const reviews = listPeriodReviews(context);
  return [
    buildSignatureCalendar(context),
    ...buildTablesByType(entries, { weightsByType: FIELD_WEIGHTS_BY_TYPE }, context),
    ...reviews.map((review) => buildReviewTable(review, context)),
    buildFootnoteTable([...entries, ...reviews], context),
  ];
}
