import { sortByText } from '@apronlog/domain';
import { listRecordMarkers } from '@/i18n/records';
import { createCaptionNode, createCardNode } from '@/screens/inspection/nodes';
import { createCountBadge } from '@/screens/inspection/sections/badges';

function listTrainingNodes({ staffMember, entries }, { t }) {
  // Two people can have the same name, so neither key is its node's text.
  const headingNode = {
    key: staffMember.id,
    type: 'heading',
    props: { title: staffMember.name, color: 'text' },
  };
  if (entries.length === 0) {
    const captionNode = createCaptionNode(t('inspection.training.none'));
    return [headingNode, { ...captionNode, key: `${staffMember.id} caption` }];
  }
  return [
    headingNode,
    ...entries.map((entry) => ({ key: entry.record.id, type: 'training', props: { entry } })),
  ];
}

export function createTrainingSection({ training }, context) {
  const { t } = context;
  const props = {
    icon: 'school-outline',
    title: t('inspection.training.title'),
    subtitle: t('inspection.counts.records', { count: training.recordCount }),
    badges: [
      createCountBadge(t, 'expired', training.expiredCount, 'error'),
      createCountBadge(t, 'expiringSoon', training.expiringSoonCount),
      createCountBadge(t, 'untrainedStaff', training.staffWithoutRecordsCount),
    ],
  };
  return createCardNode('training', props, () =>
    training.byStaff.flatMap((staffTraining) => listTrainingNodes(staffTraining, context)),
  );
}

/** Names every `staffMember` of `items`, or returns null when there are none. */
function createUnconfirmedBadge(items, { t }) {
  if (items.length === 0) return null;
  const staffNames = items.map(({ staffMember }) => staffMember.name);
  const names = sortByText(staffNames, (name) => name).join(', ');
  return { tone: 'warning', label: t('safeMethods.confirmations.notConfirmed', { names }) };
}

function createConfirmationNode({ method, staffMember, status, confirmation }, context) {
  const { t, formatters } = context;
  const statusProps = confirmation
    ? {
        icon: 'check',
        tone: 'success',
        time: formatters.formatTimestamp(confirmation.confirmedAt),
        badges: listRecordMarkers(confirmation, context),
      }
    : { icon: 'alert-circle-outline', tone: 'warning' };
  const description = t(`inspection.confirmations.statuses.${status}`, { version: method.version });
  const props = { ...statusProps, title: staffMember.name, description };
  return { key: staffMember.id, type: 'row', props };
}

function createMethodNode({ method, confirmed, outstanding }, context) {
  const { t, formatters } = context;
  const completeBadge = { tone: 'success', label: t('safeMethods.confirmations.allConfirmed') };
  const props = {
    title: formatters.formatText(method, 'title'),
    badges: [createUnconfirmedBadge(outstanding, context) ?? completeBadge],
  };
  return createCardNode(method.id, props, () =>
    [...outstanding, ...confirmed].map((pair) => createConfirmationNode(pair, context)),
  );
}

export function createConfirmationSection({ readConfirmations }, context) {
  const { t } = context;
  const { confirmedCount: done, dueCount: total, methods, staff } = readConfirmations;
  const outstandingStaff = staff.filter(({ outstanding }) => outstanding.length > 0);
  const props = {
    icon: 'account-check-outline',
    title: t('inspection.confirmations.title'),
    subtitle:
      total > 0
        ? t('inspection.confirmations.confirmed', { done, total })
        : t('inspection.noneDue'),
    percentage: readConfirmations.completionPercentage,
    badges: [createUnconfirmedBadge(outstandingStaff, context)],
  };
  return createCardNode('confirmations', props, () =>
    methods.map((methodConfirmations) => createMethodNode(methodConfirmations, context)),
  );
}
