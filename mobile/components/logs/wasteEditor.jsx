import {
  buildWasteReasonFields,
  getLocalizedText,
  getTextError,
  TEXT_LIMITS,
  WASTE_REASON_SUGGESTIONS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { TextField } from '@/components/inputs/TextField';
import { getNoteError } from '@/components/records/editors/formValues';

function getStoredReason(record, language) {
  return record ? getLocalizedText(record.details, 'reason', language) : '';
}

function WasteFields({ form }) {
  const { t, i18n } = useTranslation();
  const reasonProps = form.getFieldProps('reason');
  const reasons = WASTE_REASON_SUGGESTIONS.map((suggestion) => suggestion[i18n.language]);
  return (
    <>
      <TextField label={t('logs.item')} {...form.getFieldProps('item')} />
      <TextField
        label={t('logs.waste.quantity')}
        hint={t('logs.waste.quantityHint')}
        {...form.getFieldProps('quantity')}
      />
      <ChoiceField
        label={t('logs.waste.reasonQuestion')}
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        value={reasonProps.value.trim()}
        onChange={reasonProps.onChange}
      />
      <TextField label={t('logs.waste.reason')} {...reasonProps} />
    </>
  );
}

export const wasteEditor = {
  getInitialValues: (record, { language }) => ({
    item: record?.details.item ?? '',
    quantity: record?.details.quantity ?? '',
    reason: getStoredReason(record, language),
  }),
  getErrors: ({ item, quantity, reason }) => ({
    item: getTextError(item, { maxLength: TEXT_LIMITS.name }),
    quantity: getTextError(quantity, { maxLength: TEXT_LIMITS.name }),
    reason: getNoteError(reason),
  }),
  getChanges({ item, quantity, reason }, { record, language }) {
    const isReasonChanged = reason !== getStoredReason(record, language);
    const reasonFields = isReasonChanged ? buildWasteReasonFields(reason, language) : {};
    return { details: { ...record?.details, item, quantity, ...reasonFields } };
  },
  Fields: WasteFields,
};
