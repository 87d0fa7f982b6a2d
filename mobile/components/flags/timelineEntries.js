// An entry is `{ key, timestamp, icon, tone, title, description?, badge?, staffId?, record? }`.

import {
  compareValues,
  countMinutesToResolve,
  getAllLinkedRecords,
  getCoolingCompletion,
  getCoolingDeadline,
  getFlaggedPayload,
  getRecordHistory,
  isCoolingFailed,
  isPlainRecheck,
  isResolvingAction,
} from '@apronlog/domain';
import { FLAG_STATE_STYLES } from '@/components/flags/flagStates';
import { LOG_ENTRY_ICONS } from '@/constants/icons';
import { describeFlagAction } from '@/i18n/flagDescriptions';

const FAILURE_STYLE = { icon: 'flag', tone: 'error' };
const COOLING_STYLE = { icon: LOG_ENTRY_ICONS.cooling, tone: 'primary' };

function createRecordEntry(record, fields) {
  const { id, staffId, meta } = record;
  return { key: id, timestamp: meta.timestamp, staffId, record, ...fields };
}

function createMeasurementEntry(flag, { t, formatters }) {
  const payload = getFlaggedPayload(flag);
  const value = formatters.formatTemperature(payload.valueC ?? payload.details.valueC);
  return createRecordEntry(flag.record, {
    ...FAILURE_STYLE,
    title: t(`flags.timeline.${flag.logType}`, { value }),
    description: payload.note ?? payload.details?.items,
  });
}

function listCoolingEntries({ record }, { t, formatters, recordSet }) {
  const { details } = record;
  const { formatTemperature } = formatters;
  const completion = getCoolingCompletion(recordSet, record);
  const deadline = getCoolingDeadline(details);
  const hasEndedInTime = completion && completion.endedAt <= deadline;
  return [
    createRecordEntry(record, {
      ...COOLING_STYLE,
      timestamp: details.startedAt,
      title: t('flags.timeline.coolingStarted', { value: formatTemperature(details.startValueC) }),
    }),
    !hasEndedInTime && {
      ...FAILURE_STYLE,
      key: 'deadline',
      timestamp: deadline,
      title: t('flags.timeline.coolingDeadline'),
    },
    completion &&
      createRecordEntry(completion, {
        ...(isCoolingFailed(details, completion) ? FAILURE_STYLE : COOLING_STYLE),
        timestamp: completion.endedAt,
        title: t('flags.timeline.coolingEnded', { value: formatTemperature(completion.endValueC) }),
      }),
  ].filter(Boolean);
}

function createActionEntry(flag, action, context) {
  const { title, description, recheck } = describeFlagAction(flag, action, context);
  const tone = isResolvingAction(context.recordSet, flag.record, action) ? 'success' : 'error';
  return createRecordEntry(action, {
    ...(isPlainRecheck(action)
      ? { icon: 'thermometer', tone }
      : { icon: 'wrench', tone: 'warning' }),
    title,
    description,
    badge: recheck && { label: recheck, tone: action.recheckImpossible ? 'neutral' : tone },
  });
}

function describeWithdrawal({ logType, record }, { t, formatters }) {
  if (record.voided) return t('flags.timeline.voided');
  if (logType !== 'temperature') return t('flags.timeline.changedEntry');
  return t('flags.timeline.changedValue', { value: formatters.formatTemperature(record.valueC) });
}

function createWithdrawalEntry(flag, context) {
  const { record } = flag;
  const { staffId, createdAt, correction } = [
    record,
    ...getAllLinkedRecords(context.recordSet, 'coolingCompletions', record),
  ]
    .flatMap(getRecordHistory)
    .sort((first, second) => compareValues(first.createdAt, second.createdAt))
    .at(-1);
  const reason = correction && context.formatters.formatText(correction, 'reason');
  return {
    ...FLAG_STATE_STYLES.withdrawn,
    key: 'withdrawn',
    timestamp: createdAt,
    title: context.t('flags.states.withdrawn'),
    description: [describeWithdrawal(flag, context), reason].filter(Boolean).join('\n'),
    staffId,
  };
}

function createResolutionEntry(flag, { t, formatters }) {
  const minuteCount = countMinutesToResolve(flag);
  return {
    ...FLAG_STATE_STYLES.resolved,
    key: 'resolved',
    timestamp: flag.resolvedAt,
    title:
      minuteCount === 0
        ? t('flags.timeline.resolvedAtOnce')
        : t('flags.timeline.resolved', { duration: formatters.formatDuration(minuteCount) }),
  };
}

/** Lists what happened to `flag`, oldest first, ending with its outcome if it is closed. */
export function listTimelineEntries(flag, context) {
  const actionEntries = flag.actions.map((action) => createActionEntry(flag, action, context));
  // A cooling can end after its action, since its time limit alone raises the flag.
  const entries =
    flag.logType === 'cooling'
      ? [...listCoolingEntries(flag, context), ...actionEntries].sort((first, second) =>
          compareValues(first.timestamp, second.timestamp),
        )
      : [createMeasurementEntry(flag, context), ...actionEntries];
  if (flag.state === 'resolved') entries.push(createResolutionEntry(flag, context));
  if (flag.state === 'withdrawn') entries.push(createWithdrawalEntry(flag, context));
  return entries;
}
