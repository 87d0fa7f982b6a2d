import {
  buildCorrectionReasonFields,
  canEditLog,
  isEqualJson,
  pickChangedFields,
} from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCorrectionReasonError } from '@/components/records/CorrectionReasonField';
import { useEditWindowCheck } from '@/components/records/useVoidRecord';
import { usePlausibilityCheck } from '@/components/temperatures/usePlausibilityCheck';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet, useRecordWriter } from '@/hooks/store/useRecords';
import { useLockState } from '@/hooks/store/useStaff';
import { useFeedback } from '@/hooks/useFeedback';
import { trimValues, useForm } from '@/hooks/useForm';

/**
 * The form that saves a change as an edit or a correction. `record` is the record as it was when
 * the form opened. `currentRecord` may have gained a correction since, which rules out an edit.
 */
export function useRecordChangeForm({ editor, record, currentRecord, onDone }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const recordWriter = useRecordWriter();
  const { showMessage } = useFeedback();
  const confirmPlausible = usePlausibilityCheck();
  const canEditNow = useEditWindowCheck();
  const staffId = useLockState((state) => state.activeStaffId);
  const now = useNow();
  const context = { record, recordSet: useRecordSet(), language, now };
  const [initialValues] = useState(() => editor.getInitialValues(record, context));
  const isCorrection = !canEditLog(currentRecord, { staffId, now });

  /** Returns null when `values` change nothing. */
  function getChanges(values) {
    if (isEqualJson(values, initialValues)) return null;
    const changes = pickChangedFields(record, editor.getChanges(values, context));
    return Object.keys(changes).length > 0 ? changes : null;
  }

  function getErrors({ correctionReason, ...values }) {
    const errors = editor.getErrors(values, context);
    const isUnchanged = !Object.values(errors).some(Boolean) && !getChanges(trimValues(values));
    if (!isCorrection || isUnchanged) return errors;
    return { ...errors, correctionReason: getCorrectionReasonError(correctionReason, t) };
  }

  function confirmChanges(changes) {
    const { equipment, valueC } = editor.getMeasurement?.(changes, context) ?? {};
    return !equipment || typeof valueC !== 'number' || confirmPlausible(equipment, valueC);
  }

  /** Resolves to false when the edit window ended after the last render, so a reason is missing. */
  async function saveChanges(changes, reason) {
    if (!isCorrection && canEditNow(currentRecord)) {
      await recordWriter.updateRecord(record, changes);
      return true;
    }
    if (!reason) {
      showMessage(t('records.change.reasonRequired'));
      return false;
    }
    await recordWriter.correctRecord(
      record,
      changes,
      buildCorrectionReasonFields(reason, language),
    );
    return true;
  }

  const form = useForm({
    initialValues: { ...initialValues, correctionReason: '' },
    getErrors,
    async onSubmit({ correctionReason, ...values }) {
      const changes = getChanges(values);
      if (changes && !(await confirmChanges(changes))) return false;
      if (changes && !(await saveChanges(changes, correctionReason))) return false;
      if (!changes) showMessage(t('records.change.unchanged'));
      onDone();
      return true;
    },
  });

  return { form, isCorrection };
}
