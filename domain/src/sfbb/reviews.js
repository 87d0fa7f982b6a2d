import { getPeriodFlags, isFlagOpen } from '../flags.js';
import { getRepeatedProblems } from './repeatedProblems.js';
import { getReviewEvidence } from './reviewEvidence.js';

export const REVIEW_QUESTION_KEYS = [
  'methods_reviewed',
  'allergens_updated',
  'equipment_changed',
  'suppliers_recorded',
  'cleaning_schedule_update',
  'new_staff_trained',
  'refresher_training',
  'more_checks_needed',
  'complaints_investigated',
  'probes_checked',
  'extra_checks_recorded',
  'prove_it_recorded',
];

// With the longest names, notes and actions, this keeps a review within the payload size limit.
const MAX_STORED_PROBLEM_COUNT = 30;

/**
 * Returns `{ fromDate, toDate, openFlags, repeatedProblems, questions }`, where each of `questions`
 * is `{ questionKey, evidence }`. `recordSet` must hold the period's days.
 */
export function getReviewContent(recordSet, { fromDate, toDate, now }) {
  const period = { fromDate, toDate, now };
  const evidenceByKey = getReviewEvidence(recordSet, period);
  return {
    fromDate,
    toDate,
    openFlags: getPeriodFlags(recordSet, period).filter(isFlagOpen),
    repeatedProblems: getRepeatedProblems(recordSet, period),
    questions: REVIEW_QUESTION_KEYS.map((questionKey) => ({
      questionKey,
      evidence: evidenceByKey[questionKey],
    })),
  };
}

/** `answersByKey` is `{ [questionKey]: { answer: 'yes' | 'no' | 'not_applicable', note? } }`. */
export function getUnansweredQuestionKeys(answersByKey) {
  return REVIEW_QUESTION_KEYS.filter((questionKey) => !answersByKey[questionKey]?.answer);
}

/** A serious or repeated problem is recorded together with the action that was taken. */
export function isReviewActionRequired({ repeatedProblems }, problems) {
  return repeatedProblems.length > 0 || problems.trim() !== '';
}

/** Returns the fields of a signed review, with a copy of the findings in `content`. */
export function buildReviewFields(content, { answersByKey, problems = '', actions = '' }) {
  const { fromDate, toDate, openFlags, repeatedProblems } = content;
  if (toDate < fromDate) {
    throw new RangeError(`toDate must be >= fromDate ${fromDate}, received ${toDate}`);
  }
  const unansweredKeys = getUnansweredQuestionKeys(answersByKey);
  if (unansweredKeys.length > 0) {
    throw new RangeError(`answersByKey has no answer for ${unansweredKeys.join(', ')}`);
  }
  return {
    fromDate,
    toDate,
    answers: REVIEW_QUESTION_KEYS.map((questionKey) => {
      const { answer, note = '' } = answersByKey[questionKey];
      return { questionKey, answer, note: note.trim() };
    }),
    problems: problems.trim(),
    actions: actions.trim(),
    openFlagCount: openFlags.length,
    repeatedProblemCount: repeatedProblems.length,
    repeatedProblems: repeatedProblems.slice(0, MAX_STORED_PROBLEM_COUNT),
  };
}
