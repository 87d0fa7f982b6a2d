import { CHECK_PHASE_ICONS } from '../../constants/icons.js';
import { formatCode, getItemName, joinParts } from './values.js';

function describeCleaningCompletion({ taskId, note }, context) {
  const task = getItemName('cleaningTasks', taskId, context);
  return {
    title: task,
    summary: joinParts(context.t('records.values.cleaned'), note),
    icon: 'spray-bottle',
    values: { task, note },
  };
}

function describeItemResult(result, context) {
  const { t, formatters } = context;
  return {
    label: formatters.formatText(result, 'label') || t('records.types.checkItems'),
    value: result.done
      ? t('records.values.done')
      : t('records.values.notApplicable', { reason: formatters.formatText(result, 'naReason') }),
  };
}

function describeSignoff({ phase, itemResults }, context) {
  const { t } = context;
  const doneCount = itemResults.filter(({ done }) => done).length;
  const notApplicableCount = itemResults.length - doneCount;
  return {
    title: formatCode('common.checkPhases', phase, context),
    summary: joinParts(
      t('records.values.doneCount', { doneCount }),
      notApplicableCount > 0 && t('records.values.notApplicableCount', { notApplicableCount }),
    ),
    icon: CHECK_PHASE_ICONS[phase],
    tone: 'success',
    values: Object.fromEntries(
      itemResults.map((result) => [result.itemId, describeItemResult(result, context)]),
    ),
  };
}

function describeReadConfirmation({ methodId, version }, context) {
  const safeMethod = getItemName('safeMethods', methodId, context);
  return {
    title: safeMethod,
    summary: context.t('records.values.readVersion', { version }),
    icon: 'book-check-outline',
    values: { safeMethod, version: String(version) },
  };
}

function describeReview(review, context) {
  const { t, formatters } = context;
  const period = `${formatters.formatDate(review.fromDate)} – ${formatters.formatDate(review.toDate)}`;
  const answerEntries = review.answers.map(({ questionKey, answer, note }) => [
    questionKey,
    {
      label: formatCode('records.reviewQuestions', questionKey, context),
      value: joinParts(t(`records.answers.${answer}`), note),
    },
  ]);
  return {
    summary: period,
    icon: 'calendar-check-outline',
    tone: 'purple',
    values: {
      period,
      openFlagCount: review.openFlagCount?.toString(),
      repeatedProblemCount: review.repeatedProblemCount?.toString(),
      problems: formatters.formatText(review, 'problems'),
      action: formatters.formatText(review, 'actions'),
      ...Object.fromEntries(answerEntries),
    },
  };
}

function describeOpenDateOverride({ date, open, reason }, { t, formatters }) {
  const values = {
    date: formatters.formatDate(date),
    trading: t(`records.values.${open ? 'open' : 'closed'}`),
    reason,
  };
  return {
    title: joinParts(values.date, values.trading),
    summary: joinParts(reason),
    icon: open ? 'store-outline' : 'store-off-outline',
    values,
  };
}

export const ROUTINE_DESCRIBERS = {
  cleaningCompletions: describeCleaningCompletion,
  checkSignoffs: describeSignoff,
  readConfirmations: describeReadConfirmation,
  periodicReviews: describeReview,
  openDateOverrides: describeOpenDateOverride,
};
