// An editor is the form of one daily log type. `context` is `{ record, recordSet, language, now }`.
// - `getInitialValues(record, context)` returns the form's values. `correctionReason` is reserved.
// - `getErrors(values, context)` maps each value to its field error, or null.
// - `getChanges(values, context)` returns top-level payload fields from the trimmed values, with
//   `details` whole. The caller drops the fields that did not change.
// - `getMeasurement(changes, context)`, optional, returns the `{ equipment, valueC }` whose
//   plausibility is checked before saving.
// - `Fields` renders the inputs from `{ form, record }`.

import { findParentLog, getRecord, getRecordType } from '@apronlog/domain';
import { coolingCompletionEditor, LOG_ENTRY_EDITORS } from '@/components/logs/logEditors';
import { correctiveActionEditor } from '@/components/records/editors/correctiveActionEditor';
import { DIARY_ENTRY_EDITORS } from '@/components/records/editors/diaryEntryEditors';
import {
  cleaningCompletionEditor,
  skippedCheckEditor,
} from '@/components/records/editors/noteEditors';
import { readingEditor } from '@/components/records/editors/readingEditor';
import { getRecordContent } from '@/i18n/records';

const EDITORS = {
  ...DIARY_ENTRY_EDITORS,
  ...LOG_ENTRY_EDITORS,
  cleaningCompletions: cleaningCompletionEditor,
  coolingCompletions: coolingCompletionEditor,
  correctiveActions: correctiveActionEditor,
  skippedChecks: skippedCheckEditor,
  temperatureReadings: readingEditor,
};

/** Returns undefined for a record that can at most be marked as entered in error. */
export function getRecordEditor(recordSet, record) {
  // A value cannot be judged without its equipment or parent, whose write may have been rejected.
  if (record.equipmentId && !getRecord(recordSet, 'equipment', record.equipmentId))
    return undefined;
  if (record.logId && !findParentLog(recordSet, record)) return undefined;
  return EDITORS[getRecordType(getRecordContent(record))];
}
