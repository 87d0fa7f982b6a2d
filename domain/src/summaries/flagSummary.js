import { getOpenFlags, getPeriodFlags, isFlagOpen } from '../flags.js';

/**
 * Lists and counts the period's flags by state, oldest first. `earlierOpenFlags` are the open flags
 * of loaded days before `fromDate`, which no other list or count includes.
 */
export function getFlagSummary(recordSet, { fromDate, toDate, now }) {
  const flags = getPeriodFlags(recordSet, { fromDate, toDate, now });
  const openFlags = flags.filter(isFlagOpen);
  const resolvedFlags = flags.filter(({ state }) => state === 'resolved');
  const withdrawnFlags = flags.filter(({ state }) => state === 'withdrawn');
  const earlierOpenFlags = getOpenFlags(recordSet, now).filter(
    (flag) => flag.businessDate < fromDate,
  );
  return {
    flags,
    openFlags,
    resolvedFlags,
    withdrawnFlags,
    earlierOpenFlags,
    openCount: openFlags.length,
    resolvedCount: resolvedFlags.length,
    withdrawnCount: withdrawnFlags.length,
    earlierOpenCount: earlierOpenFlags.length,
  };
}
