import {
  buildCreateWrite,
  buildReviewFields,
  getReviewContent,
  getReviewSchedule,
  REVIEW_INTERVAL_DAYS,
} from '@apronlog/domain';
import { getOwnerStamp } from './days.js';

function createAnswer(isYes, yesNote = '') {
  return isYes ? { answer: 'yes', note: yesNote } : { answer: 'no' };
}

function createConditionalAnswer(subjects, yesNote) {
  return subjects.length > 0 ? createAnswer(true, yesNote) : { answer: 'not_applicable' };
}

/** Answers from each question's evidence, so that a review agrees with its period's records. */
function getAnswersByKey({ questions }) {
  const evidence = Object.fromEntries(questions.map((item) => [item.questionKey, item.evidence]));
  const { weekCount, recordedWeekCount } = evidence.extra_checks_recorded;
  return {
    methods_reviewed: createAnswer(true),
    allergens_updated: createAnswer(true, 'Checked against the labels in stock.'),
    equipment_changed: createAnswer(evidence.equipment_changed.changes.length > 0),
    suppliers_recorded: createConditionalAnswer(evidence.suppliers_recorded.changes),
    cleaning_schedule_update: createAnswer(false),
    new_staff_trained: createConditionalAnswer(evidence.new_staff_trained.newStaff),
    refresher_training: createAnswer(
      evidence.refresher_training.expiringTraining.length > 0,
      'A certificate needs renewing. Course to be booked.',
    ),
    more_checks_needed: createAnswer(false),
    complaints_investigated: createConditionalAnswer(
      evidence.complaints_investigated.notes,
      'See the diary.',
    ),
    probes_checked: createAnswer(evidence.probes_checked.isRecent),
    extra_checks_recorded: createAnswer(recordedWeekCount === weekCount),
    prove_it_recorded: createAnswer(evidence.prove_it_recorded.recordCount > 0),
  };
}

function getFindings({ repeatedProblems }) {
  const problem = repeatedProblems.find(({ type }) => type === 'equipment_flag');
  if (problem) {
    return {
      problems: `${problem.name} was outside its limit ${problem.count} times.`,
      actions: 'Checked its thermostat and showed everyone how to load it.',
    };
  }
  if (repeatedProblems.length === 0) return {};
  return { actions: 'Went through the repeated items with both shifts.' };
}

function buildReviewWrite(context) {
  const { recordSet, now } = context;
  const { fromDate, toDate } = getReviewSchedule(recordSet, now);
  const content = getReviewContent(recordSet, { fromDate, toDate, now });
  const input = { answersByKey: getAnswersByKey(content), ...getFindings(content) };
  return buildCreateWrite(context, 'periodicReviews', buildReviewFields(content, input));
}

export function listReviewEvents({ random, days }) {
  return days
    .filter((_, index) => index > 0 && index % REVIEW_INTERVAL_DAYS === 0)
    .map((day) => ({
      ...getOwnerStamp(day, '15:00', random.getMinutes(0, 90)),
      buildWrite: buildReviewWrite,
    }));
}
