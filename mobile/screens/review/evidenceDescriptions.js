// Each describer takes one question's evidence and returns its sentences as `{ text, isWarning }`.

import { groupBy } from '@apronlog/domain';
import { joinParts } from '@/i18n/records';

function createLine(key, { t }, { isWarning = false, ...values } = {}) {
  return { text: t(`review.evidence.${key}`, values), isWarning };
}

function createWarning(key, context, values) {
  return createLine(key, context, { ...values, isWarning: true });
}

function describeChanges(changes, emptyKey, context) {
  if (changes.length === 0) return [createLine(emptyKey, context)];
  return [...groupBy(changes, ({ change }) => change)].map(([change, group]) => {
    const names = group.map(({ record }) => context.formatters.formatText(record, 'name'));
    return createLine(change, context, { names: names.join(', ') });
  });
}

function describeMethods({ methodCount, unreviewedMethodCount: count }, context) {
  if (count > 0) return [createWarning('methodsUnreviewed', context, { count })];
  return [createLine(methodCount === 0 ? 'noMethods' : 'methodsReviewed', context)];
}

function describeSuppliers({ changes, unrecordedNames }, context) {
  const lines = describeChanges(changes, 'noSupplierChanges', context);
  if (unrecordedNames.length === 0) return lines;
  const names = unrecordedNames.join(', ');
  return [...lines, createWarning('unrecordedSuppliers', context, { names })];
}

function describeCleaning(figures, context) {
  if (figures.dueCount === 0) return [createLine('noCleaningDue', context)];
  return [createLine('cleaning', context, { ...figures, isWarning: figures.notDoneCount > 0 })];
}

function describeNewStaff({ newStaff }, context) {
  if (newStaff.length === 0) return [createLine('noNewStaff', context)];
  return newStaff.map(({ staffMember, trainingRecordCount, unreadMethodCount }) =>
    createLine('newStaff', context, {
      name: staffMember.name,
      training: context.t('review.evidence.trainingCount', { count: trainingRecordCount }),
      methods: context.t('review.evidence.unreadCount', { count: unreadMethodCount }),
      isWarning: trainingRecordCount === 0 || unreadMethodCount > 0,
    }),
  );
}

function describeRefreshers({ expiringTraining, outstandingStaffCount: count }, context) {
  const lines = expiringTraining.map(({ staffMember, record, status }) =>
    createWarning(`training.${status}`, context, {
      name: staffMember.name,
      course: context.formatters.formatText(record, 'course'),
      date: context.formatters.formatDate(record.expiresOn),
    }),
  );
  if (lines.length === 0) lines.push(createLine('noExpiringTraining', context));
  return count > 0 ? [...lines, createWarning('unreadStaff', context, { count })] : lines;
}

function describeSignoffs({ dueCount, signedCount }, context) {
  if (dueCount === 0) return [createLine('noChecksDue', context)];
  const isWarning = signedCount < dueCount;
  return [createLine('checks', context, { dueCount, signedCount, isWarning })];
}

function describeComplaints({ notes }, context) {
  if (notes.length === 0) return [createLine('noComplaints', context)];
  return notes.map(({ businessDate, details: { description, action } }) => ({
    text: joinParts(context.formatters.formatDate(businessDate, 'short'), description, action),
    isWarning: !action,
  }));
}

function describeProbeCheck({ lastCheck, isRecent, isAccurate }, context) {
  if (!isRecent) return [createWarning('noRecentProbeCheck', context)];
  const date = context.formatters.formatDate(lastCheck.businessDate);
  const key = isAccurate ? 'probeAccurate' : 'probeInaccurate';
  return [createLine(key, context, { date, isWarning: !isAccurate })];
}

function describeExtraChecks({ checkCount, weekCount: count, recordedWeekCount }, context) {
  const key = checkCount === 0 ? 'noExtraChecks' : 'extraChecks';
  const isWarning = recordedWeekCount < count;
  return [createLine(key, context, { count, recordedWeekCount, isWarning })];
}

function describeProveIt({ recordCount: count }, context) {
  if (count === 0) return [createWarning('noProveIt', context)];
  return [createLine('proveIt', context, { count })];
}

const DESCRIBERS = {
  methods_reviewed: describeMethods,
  allergens_updated: ({ changes }, context) => describeChanges(changes, 'noDishChanges', context),
  equipment_changed: ({ changes }, context) =>
    describeChanges(changes, 'noEquipmentChanges', context),
  suppliers_recorded: describeSuppliers,
  cleaning_schedule_update: describeCleaning,
  new_staff_trained: describeNewStaff,
  refresher_training: describeRefreshers,
  more_checks_needed: describeSignoffs,
  complaints_investigated: describeComplaints,
  probes_checked: describeProbeCheck,
  extra_checks_recorded: describeExtraChecks,
  prove_it_recorded: describeProveIt,
};

export function describeEvidence({ questionKey, evidence }, context) {
  return DESCRIBERS[questionKey](evidence, context);
}
