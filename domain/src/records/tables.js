/** Tables that only managers write. Deleting a record writes `archived: true`. */
export const CONFIGURATION_TABLES = [
  'kitchens',
  'staff',
  'equipment',
  'dishes',
  'controlPoints',
  'safeMethods',
  'trainingRecords',
  'checkItems',
  'cleaningTasks',
  'reminders',
  'documents',
  'contacts',
];

/** The payload field in which each log table stamps its time. */
export const LOG_TIMESTAMP_FIELDS = {
  temperatureReadings: 'takenAt',
  skippedChecks: 'createdAt',
  correctiveActions: 'createdAt',
  cleaningCompletions: 'doneAt',
  checkSignoffs: 'signedAt',
  logEntries: 'createdAt',
  coolingCompletions: 'createdAt',
  diaryEntries: 'createdAt',
  corrections: 'createdAt',
  readConfirmations: 'confirmedAt',
  periodicReviews: 'signedAt',
  openDateOverrides: 'createdAt',
};

const UNDATED_LOG_TABLES = ['readConfirmations', 'periodicReviews', 'openDateOverrides'];

/** Log tables whose payloads have a `businessDate`. */
export const DAILY_LOG_TABLES = Object.keys(LOG_TIMESTAMP_FIELDS).filter(
  (table) => !UNDATED_LOG_TABLES.includes(table),
);

const IDENTITY_FIELDS = {
  equipment: ['kind'],
  temperatureReadings: ['equipmentId'],
  skippedChecks: ['equipmentId'],
  correctiveActions: ['logType', 'logId', 'readingId'],
  cleaningCompletions: ['taskId'],
  checkSignoffs: ['phase'],
  logEntries: ['type'],
  coolingCompletions: ['logId'],
  diaryEntries: ['type'],
  corrections: ['targetTable', 'targetId'],
  readConfirmations: ['methodId', 'version', 'methodWriteId'],
  openDateOverrides: ['date'],
};

export function isConfigurationTable(table) {
  return CONFIGURATION_TABLES.includes(table);
}

/** Lists the payload fields of `table` that neither an edit nor a correction may change. */
export function getImmutableFields(table) {
  const identityFields = ['id', ...(IDENTITY_FIELDS[table] ?? [])];
  if (isConfigurationTable(table)) return identityFields;
  return [...identityFields, 'staffId', 'businessDate', LOG_TIMESTAMP_FIELDS[table]];
}
