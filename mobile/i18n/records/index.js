// The display text of a record or write of any table. Each function takes the context
// `{ t, formatters, recordSet }`. Reports import this module in Node, so it uses no React.

export {
  describeRecord,
  getRecordContent,
  listChangedFields,
  listRecordFields,
} from './descriptions.js';
export { listConflictingFields, listHistoryEntries, listRecordMarkers } from './history.js';
export { appendStaffName, getStaffName, joinParts } from './values.js';
