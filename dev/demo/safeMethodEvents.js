import {
  buildCreateWrite,
  buildReadConfirmationFields,
  buildSafeMethodChanges,
  buildSafeMethodFields,
  buildUpdateWrite,
  findSafeMethodByKey,
  getRecord,
  getSafeMethods,
} from '@apronlog/domain';
import {
  DONER_METHOD,
  LOCAL_PROCEDURES_BY_KEY,
  NOT_RELEVANT_METHOD_KEY,
  RECENT_CHANGE,
  UNREVIEWED_METHOD_KEYS,
} from './data/safeMethods.js';
import { OWNER_NAME, STAFF } from './data/staff.js';
import { getClampedDay, getOwnerStamp, getRandomStamp, isEmployed } from './days.js';

const METHODS_READ_PER_DAY = 4;

function createSaveEvent(stamp, methodKey, localProcedure) {
  function buildWrite(context) {
    const method = findSafeMethodByKey(context.recordSet, methodKey);
    const texts = localProcedure ? { localProcedure } : {};
    return buildUpdateWrite(context, method, {
      ...buildSafeMethodChanges(method, { ...context, texts }),
      notRelevant: methodKey === NOT_RELEVANT_METHOD_KEY,
    });
  }
  return { ...stamp, buildWrite };
}

function createDonerMethodEvent(stamp, id) {
  function buildWrite(context) {
    const fields = buildSafeMethodFields(context.recordSet, { ...context, ...DONER_METHOD });
    return buildCreateWrite(context, 'safeMethods', { ...fields, id });
  }
  return { ...stamp, buildWrite };
}

function createConfirmationEvent(random, day, staffName, methodId) {
  function buildWrite(context) {
    const method = getRecord(context.recordSet, 'safeMethods', methodId);
    return buildCreateWrite(context, 'readConfirmations', buildReadConfirmationFields(method));
  }
  return { ...getRandomStamp(random, day, '16:15', 75), staffName, buildWrite };
}

function listInitialConfirmationEvents({ random, openDays }, member, methodIds) {
  const workDays = openDays.filter(({ daysAgo }) => isEmployed(member, daysAgo));
  return methodIds.slice(0, member.readMethodCount).flatMap((methodId, index) => {
    const day = workDays[Math.floor(index / METHODS_READ_PER_DAY)];
    return day ? [createConfirmationEvent(random, day, member.name, methodId)] : [];
  });
}

function listRecentChangeEvents({ random, days, setupRecordSet }) {
  const { daysAgo, methodKey, localProcedure, readerNames } = RECENT_CHANGE;
  const day = getClampedDay(days, daysAgo);
  const { id } = findSafeMethodByKey(setupRecordSet, methodKey);
  return [
    createSaveEvent(getOwnerStamp(day, '15:37'), methodKey, localProcedure),
    ...readerNames.map((name) => createConfirmationEvent(random, day, name, id)),
  ];
}

export function listSafeMethodEvents(simulation) {
  const { random, days, setupRecordSet } = simulation;
  const methods = getSafeMethods(setupRecordSet);
  const reviewedKeys = methods
    .map(({ presetKey }) => presetKey)
    .filter((key) => !UNREVIEWED_METHOD_KEYS.includes(key));
  const donerMethodId = random.createId();
  const relevantIds = methods
    .filter(({ presetKey }) => presetKey !== NOT_RELEVANT_METHOD_KEY)
    .map(({ id }) => id)
    .concat(donerMethodId);

  return [
    ...reviewedKeys.map((key, index) =>
      createSaveEvent(
        getOwnerStamp(days[0], '08:45', index * 3),
        key,
        LOCAL_PROCEDURES_BY_KEY[key],
      ),
    ),
    createDonerMethodEvent(getOwnerStamp(days[0], '10:21'), donerMethodId),
    ...[{ name: OWNER_NAME }, ...STAFF].flatMap((member) =>
      listInitialConfirmationEvents(simulation, member, relevantIds),
    ),
    ...listRecentChangeEvents(simulation),
  ];
}
