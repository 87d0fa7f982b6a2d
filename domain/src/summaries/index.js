export * from './analytics.js';
export { ARCHIVE_RECORD_TYPES, getArchiveRecords } from './archive.js';
export * from './flagSummary.js';
export * from './inspectionSummary.js';
export * from './periods.js';
export * from './trainingSummary.js';
