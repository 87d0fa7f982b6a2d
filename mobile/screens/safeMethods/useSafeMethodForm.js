import {
  buildCreateWrite,
  buildSafeMethodChanges,
  buildSafeMethodFields,
  buildUpdateWrite,
  getSafeMethodSection,
  getSafeMethodTexts,
  SAFE_METHOD_TEXT_FIELDS,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { getBilingualTextError } from '@/components/inputs/BilingualTextField';
import { useRecordSnapshot, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';

const LIMITS_BY_FIELD = {
  title: { maxLength: TEXT_LIMITS.name },
  body: { maxLength: TEXT_LIMITS.body },
  correctiveGuidance: { minLength: 0, maxLength: TEXT_LIMITS.body },
  localProcedure: { minLength: 0, maxLength: TEXT_LIMITS.body },
};

/**
 * Edits the text `fieldNames` of a method, or creates one in `defaultSection` when `methodId` is
 * undefined. Returns `{ form, method }`.
 */
export function useSafeMethodForm({
  methodId,
  defaultSection,
  fieldNames = SAFE_METHOD_TEXT_FIELDS,
  onSaved,
}) {
  const { language } = useTranslation().i18n;
  const recordWriter = useRecordWriter();
  const method = useRecordSnapshot('safeMethods', methodId);

  function getErrors(values) {
    const errors = { section: values.section ? null : { code: 'choice_required' } };
    for (const name of fieldNames) {
      errors[name] = getBilingualTextError(values[name], language, LIMITS_BY_FIELD[name]);
    }
    return errors;
  }

  function buildWrite(context, recordSet, { section, ...texts }) {
    const input = { ...context, language, section, texts };
    return method
      ? buildUpdateWrite(context, method, { ...buildSafeMethodChanges(method, input), section })
      : buildCreateWrite(context, 'safeMethods', buildSafeMethodFields(recordSet, input));
  }

  const form = useForm({
    initialValues: {
      ...getSafeMethodTexts(method ?? {}, language),
      section: method ? getSafeMethodSection(method) : defaultSection,
    },
    getErrors,
    async onSubmit(values) {
      const [savedMethod] = await recordWriter.saveWrites((context, recordSet) => [
        buildWrite(context, recordSet, values),
      ]);
      onSaved(savedMethod);
    },
  });

  return { form, method };
}
