import { isEqualJson } from '../collections.js';
import { getKitchen } from '../kitchen.js';
import { getAllRecords } from '../records/queries.js';
import { getPayloadBefore } from '../records/versions.js';
import { getBusinessDayRange } from '../time/businessDate.js';

/** The first staff record is the owner's, which is the last write of Setup. */
function getSetupTimestamp(recordSet) {
  const timestamps = getAllRecords(recordSet, 'staff').map(({ meta }) => meta.timestamp);
  return timestamps.sort()[0];
}

/** Returns null for a missing or archived `payload`. Reordering and probe pairing are omitted. */
function getComparableFields(payload) {
  if (!payload || payload.archived) return null;
  const { archived, sortIndex, probeDeviceId, ...fields } = payload;
  return fields;
}

function getChangeType(previousFields, nextFields) {
  if (isEqualJson(previousFields, nextFields)) return null;
  if (!previousFields) return 'added';
  return nextFields ? 'edited' : 'removed';
}

/**
 * Lists `{ record, change: 'added' | 'edited' | 'removed' }` for the records of a configuration
 * `table` that differ between the start and the end of the period. Setup is not a change.
 */
export function getConfigurationChanges(recordSet, table, { fromDate, toDate }) {
  const kitchen = getKitchen(recordSet);
  const setupTimestamp = getSetupTimestamp(recordSet);
  const { startsAt } = getBusinessDayRange(fromDate, kitchen);
  const { endsAt } = getBusinessDayRange(toDate, kitchen);

  return getAllRecords(recordSet, table).flatMap((record) => {
    const initialVersion = record.meta.versions.findLast(
      ({ createdAt }) => createdAt < startsAt || createdAt <= setupTimestamp,
    );
    const change = getChangeType(
      getComparableFields(initialVersion?.payload),
      getComparableFields(getPayloadBefore(record, endsAt) ?? initialVersion?.payload),
    );
    return change ? [{ record, change }] : [];
  });
}
