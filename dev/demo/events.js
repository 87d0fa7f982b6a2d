// An event is `{ timestamp, staffName, buildWrite(context) }`. `context` is a write context plus
// the author's `language` and the `recordSet` of every earlier write.
//
// A follow-up is `{ delayMinutes, staffName?, buildWrite(context, record) }`: a later write about
// a daily log, by default from the same person.

import {
  addMinutes,
  addWrites,
  buildCreateWrite,
  compareValues,
  findRecord,
  getBusinessDate,
  getRecords,
  KITCHEN_DEFAULTS,
} from '@apronlog/domain';

export function createWriteContext(random, staffId, now) {
  const businessDate = getBusinessDate(now, KITCHEN_DEFAULTS);
  return { staffId, now, businessDate, createId: random.createId };
}

export function findStaffByName(recordSet, staffName) {
  return getRecords(recordSet, 'staff').find(({ name }) => name === staffName);
}

export function createRecordEvent(stamp, table, fields) {
  return { ...stamp, buildWrite: (context) => buildCreateWrite(context, table, fields) };
}

/** Lists the event of a daily log and those of its `followUps`. */
export function listLogEvents(random, stamp, { table, fields, followUps = [] }) {
  const businessDate = getBusinessDate(stamp.timestamp, KITCHEN_DEFAULTS);
  const reference = { table, recordId: random.createId(), businessDate };
  return [
    {
      ...stamp,
      buildWrite: (context) =>
        buildCreateWrite({ ...context, createId: () => reference.recordId }, table, fields),
    },
    ...followUps.map(({ delayMinutes, staffName = stamp.staffName, buildWrite }) => ({
      timestamp: addMinutes(stamp.timestamp, delayMinutes),
      staffName,
      buildWrite: (context) => buildWrite(context, findRecord(context.recordSet, reference)),
    })),
  ];
}

/** Builds the writes of the `events` up to `now`, in time order. */
export function buildEventWrites({ random, now, setupRecordSet }, events) {
  const pastEvents = events
    .filter(({ timestamp }) => timestamp <= now)
    .sort((first, second) => compareValues(first.timestamp, second.timestamp));

  const writes = [];
  let recordSet = setupRecordSet;
  for (const { timestamp, staffName, buildWrite } of pastEvents) {
    const { id, locale } = findStaffByName(recordSet, staffName);
    const language = locale ?? KITCHEN_DEFAULTS.locale;
    const write = buildWrite({ ...createWriteContext(random, id, timestamp), language, recordSet });
    writes.push(write);
    recordSet = addWrites(recordSet, [write]);
  }
  return writes;
}
