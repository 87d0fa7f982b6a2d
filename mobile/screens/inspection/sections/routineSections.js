import { getAllPeriodRecords, getCleaningTaskHistory } from '@apronlog/domain';
import { joinParts } from '@/i18n/records';
import {
  createCaptionNode,
  createCardNode,
  createGapNode,
  createRecordNode,
  groupNodesByDay,
} from '@/screens/inspection/nodes';
import { createCountBadge } from '@/screens/inspection/sections/badges';

function createFieldsNode(record) {
  return { key: 'fields', type: 'fields', props: { record } };
}

function listSignoffNodes({ gaps }, context) {
  const { t, recordSet, period } = context;
  const signoffNodes = getAllPeriodRecords(recordSet, ['checkSignoffs'], period).map((record) => ({
    ...createRecordNode(record),
    listChildren: () => [createFieldsNode(record)],
  }));
  const gapNodes = gaps.map(({ businessDate, phase }) =>
    createGapNode({
      key: phase,
      businessDate,
      title: t(`common.checkPhases.${phase}`),
      description: t('inspection.signoffs.gap'),
    }),
  );
  const hintNodes =
    signoffNodes.length > 0 ? [createCaptionNode(t('inspection.signoffs.hint'))] : [];
  return [...hintNodes, ...groupNodesByDay([...signoffNodes, ...gapNodes], context)];
}

export function createSignoffSection({ signoffs }, context) {
  const { t } = context;
  const { signedCount: done, dueCount: total } = signoffs;
  const props = {
    icon: 'clipboard-check-outline',
    title: t('inspection.signoffs.title'),
    subtitle:
      total > 0 ? t('inspection.signoffs.signed', { done, total }) : t('inspection.noneDue'),
    percentage: signoffs.completionPercentage,
    badges: [createCountBadge(t, 'unsignedChecks', signoffs.gaps.length)],
  };
  return createCardNode('signoffs', props, () => listSignoffNodes(signoffs, context));
}

function describeCleaningFigures(figures, { t }) {
  const { onTimeCount, lateCount, notDoneCount, dueCount: total } = figures;
  const done = onTimeCount + lateCount;
  return {
    subtitle: total > 0 ? t('inspection.cleaning.done', { done, total }) : t('inspection.noneDue'),
    percentage: figures.completionPercentage,
    badges: [
      createCountBadge(t, 'onTime', onTimeCount, 'success'),
      createCountBadge(t, 'late', lateCount),
      createCountBadge(t, 'notDone', notDoneCount, 'error'),
    ],
  };
}

function listCompletionNodes(tasks, context) {
  const { t, formatters, recordSet, period } = context;
  const nodes = tasks.flatMap((task) =>
    getCleaningTaskHistory(recordSet, task, period).map(({ date, completion }) =>
      completion
        ? createRecordNode(completion)
        : createGapNode({
            key: task.id,
            businessDate: date,
            title: formatters.formatText(task, 'name'),
            description: t('inspection.cleaning.gap'),
          }),
    ),
  );
  return groupNodesByDay(nodes, context);
}

function createTaskNode({ task, ...figures }, context) {
  const { t, formatters } = context;
  const props = {
    ...describeCleaningFigures(figures, context),
    title: joinParts(
      formatters.formatText(task, 'name'),
      task.archived && t('records.statuses.deleted'),
    ),
  };
  return createCardNode(task.id, props, () => [
    createFieldsNode(task),
    ...listCompletionNodes([task], context),
  ]);
}

export function createCleaningSection({ cleaning }, context) {
  const { t } = context;
  const tasks = cleaning.tasks.map(({ task }) => task);
  const props = {
    ...describeCleaningFigures(cleaning, context),
    icon: 'spray-bottle',
    title: t('common.tabs.cleaning'),
  };
  return createCardNode('cleaning', props, () => [
    createCardNode('tasks', { title: t('inspection.cleaning.byTask') }, () =>
      cleaning.tasks.map((figures) => createTaskNode(figures, context)),
    ),
    ...listCompletionNodes(tasks, context),
  ]);
}
