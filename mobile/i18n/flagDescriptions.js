// Each function takes a `context` of `{ t, formatters, recordSet }`.

import {
  countMinutesBetween,
  DELIVERY_LIMITS_C,
  getCoolingCompletion,
  getCoolingDeadline,
  getFailedRecheckValue,
  getFlaggedPayload,
  getRecord,
  isPlainRecheck,
  isResolvingAction,
  TEMPERATURE_LIMITS,
} from '@apronlog/domain';
import { getActionName } from './actionNames.js';

/** Joins `sentences`, and explains why a `valueC` equal to `limitC` fails. */
function describeProblem(sentences, { valueC, limitC, direction }, { t, formatters }) {
  const limit = formatters.formatLimit(limitC);
  const notes = valueC === limitC ? [t(`flags.onLimit.${direction}`, { limit })] : [];
  return [...sentences, ...notes].join(' ');
}

/** "It must be below 5°C." */
export function describeEquipmentLimit(kind, { t, formatters }) {
  const { direction, limitC } = TEMPERATURE_LIMITS[kind];
  return t(`flags.limits.${direction}`, { limit: formatters.formatLimit(limitC) });
}

function describeTemperatureFlag(flag, context) {
  const { t, formatters, recordSet } = context;
  const equipment = getRecord(recordSet, 'equipment', flag.record.equipmentId);
  const name = equipment ? formatters.formatText(equipment, 'name') : t('flags.unknownEquipment');

  function describeValue(valueC, headlineGroup, findingKey) {
    const value = formatters.formatTemperature(valueC);
    const finding = t(`flags.findings.${findingKey}`, { value });
    const summary = t('flags.summaries.temperature', { name, value });
    if (!equipment) {
      return { summary, headline: t('flags.headlines.unknown', { name }), problem: finding };
    }
    const limits = TEMPERATURE_LIMITS[equipment.kind];
    const sentences = [finding, describeEquipmentLimit(equipment.kind, context)];
    return {
      summary,
      headline: t(`flags.${headlineGroup}.${limits.direction}`, { name }),
      problem: describeProblem(sentences, { valueC, ...limits }, context),
    };
  }

  const flaggedValueC = getFlaggedPayload(flag).valueC;
  const recheckValueC = getFailedRecheckValue(flag);
  return {
    name,
    title: t('flags.titles.temperature', {
      name,
      value: formatters.formatTemperature(flaggedValueC),
    }),
    ...describeValue(flaggedValueC, 'headlines', 'temperature'),
    failedRecheck:
      recheckValueC === null ? null : describeValue(recheckValueC, 'recheckHeadlines', 'recheck'),
  };
}

function describeDeliveryFlag(flag, { t, formatters }) {
  const { supplier: name, storageType, valueC } = getFlaggedPayload(flag).details;
  const value = formatters.formatTemperature(valueC);
  const limit = formatters.formatLimit(DELIVERY_LIMITS_C[storageType]);
  return {
    name,
    title: t('flags.titles.delivery', { name, value }),
    summary: t('flags.summaries.delivery', { name, value }),
    headline: t('flags.headlines.delivery', { name }),
    problem: `${t('flags.findings.delivery', { value })} ${t('flags.limits.delivery', { limit })}`,
  };
}

function describeCoolingFinding(details, completion, { t, formatters }) {
  if (!completion) {
    const time = formatters.formatTime(getCoolingDeadline(details));
    return t('flags.findings.unfinishedCooling', { time });
  }
  return t('flags.findings.cooling', {
    value: formatters.formatTemperature(completion.endValueC),
    duration: formatters.formatDuration(countMinutesBetween(details.startedAt, completion.endedAt)),
  });
}

function describeCoolingFlag({ record }, context) {
  const { t, formatters, recordSet } = context;
  const { item: name, limitC, limitMinutes } = record.details;
  const completion = getCoolingCompletion(recordSet, record);
  const headline = t(`flags.headlines.${completion ? 'cooling' : 'unfinishedCooling'}`, { name });
  const sentences = [
    describeCoolingFinding(record.details, completion, context),
    t('flags.limits.cooling', {
      limit: formatters.formatLimit(limitC),
      duration: formatters.formatDuration(limitMinutes),
    }),
  ];
  const measurement = { valueC: completion?.endValueC, limitC, direction: 'below' };
  return {
    name,
    title: t('flags.titles.cooling', { name }),
    summary: `${headline}.`,
    headline,
    problem: describeProblem(sentences, measurement, context),
  };
}

const DESCRIBERS_BY_LOG_TYPE = {
  temperature: describeTemperatureFlag,
  delivery: describeDeliveryFlag,
  cooling: describeCoolingFlag,
};

/**
 * Returns the wording of `flag`:
 * - `name` "Salad fridge", `title` "Salad fridge 7.2°C", `state` "Needs action"
 * - `headline` "Salad fridge is too warm", `problem` "7.2°C. It must be below 5°C." and
 *   `summary` "Salad fridge was 7.2°C."
 * - `failedRecheck`: those last three for the latest re-check of an open flag, or null.
 */
export function describeFlag(flag, context) {
  return {
    failedRecheck: null,
    ...DESCRIBERS_BY_LOG_TYPE[flag.logType](flag, context),
    state: context.t(`flags.states.${flag.state}`),
  };
}

/** For an open `flag`: "Salad fridge was 7.2°C. Re-check it now." */
export function describeNextStep(flag, context) {
  const description = describeFlag(flag, context);
  const { summary } = description.failedRecheck ?? description;
  return `${summary} ${context.t(`flags.notice.${flag.state}`)}`;
}

function describeRecheck(flag, action, { t, formatters, recordSet }) {
  if (typeof action.recheckValueC !== 'number') {
    return action.recheckImpossible ? t('flags.timeline.recheckImpossible') : null;
  }
  const value = formatters.formatTemperature(action.recheckValueC);
  return isResolvingAction(recordSet, flag.record, action)
    ? t('flags.timeline.recheckPassed', { value })
    : t('flags.timeline.recheckFailed', { value });
}

/**
 * Returns `{ title, description, recheck }` for one `action` of `flag`. `recheck` is null when the
 * action has none, or is only a re-check and so has it as its `title`.
 */
export function describeFlagAction(flag, action, context) {
  const description = context.formatters.formatText(action, 'description');
  const recheck = describeRecheck(flag, action, context);
  if (isPlainRecheck(action)) return { title: recheck, description, recheck: null };
  return { title: getActionName(context.t, action), description, recheck };
}
