// An editor is the form of one daily log type. `context` is `{ record, recordSet, language, now }`.
// - `getInitialValues(record, context)` returns the form's values. `correctionReason` is reserved.
// - `getErrors(values, context)` maps each value to its field error, or null.
// - `getChanges(values, context)` returns top-level payload fields from the trimmed values, with
//   `details` whole. The caller drops the fields that did not change.
// - `getImplausibleValue(changes, context)`, optional, returns a temperature to confirm, or null.
// - `Fields` renders the inputs from `{ form, record }`.

import { getRecordType } from '@apronlog/domain';
import { readingEditor } from '@/components/records/editors/readingEditor';
import { getRecordContent } from '@/i18n/records';

const EDITORS = { temperatureReadings: readingEditor };

/** Returns undefined for a record that can only be marked as entered in error. */
export function getRecordEditor(record) {
  return EDITORS[getRecordType(getRecordContent(record))];
}
