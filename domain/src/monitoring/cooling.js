/**
 * Checks the picked ISO timestamps of a cooling entry. `endedAt` is absent while it is in progress.
 * Returns `{ code }` under each invalid field, with 'in_future' or 'end_before_start'.
 */
export function getCoolingTimeErrors({ startedAt, endedAt }, now) {
  const errors = {};
  if (startedAt > now) errors.startedAt = { code: 'in_future' };
  if (!endedAt) return errors;
  if (endedAt > now) errors.endedAt = { code: 'in_future' };
  else if (endedAt < startedAt) errors.endedAt = { code: 'end_before_start' };
  return errors;
}
