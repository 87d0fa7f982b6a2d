import {
  CLEANING_FREQUENCIES,
  createUsedNamePredicate,
  getTextError,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { TextField } from '@/components/inputs/TextField';
import { EquipmentKindField } from '@/components/kitchen/EquipmentKindField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useForm } from '@/hooks/useForm';

function DraftItemForm({ title, initialValues, otherItems, onSubmit }) {
  const { t, i18n } = useTranslation();
  const isNameUsed = createUsedNamePredicate(otherItems);

  function getErrors({ name, kind }) {
    const duplicateError = isNameUsed({ [i18n.language]: name }) && t('equipment.nameUsed');
    return {
      name: getTextError(name, { maxLength: TEXT_LIMITS.name }) ?? duplicateError,
      kind: kind === null && { code: 'choice_required' },
    };
  }

  const form = useForm({ initialValues, getErrors, onSubmit });
  return (
    <SheetContent
      title={title}
      footer={<ActionButton label={t('common.save')} onPress={form.submitForm} />}
    >
      <TextField label={t('equipment.name')} autoFocus {...form.getFieldProps('name')} />
      {'kind' in initialValues && <EquipmentKindField {...form.getFieldProps('kind')} />}
      {'frequency' in initialValues && (
        <ChoiceField
          label={t('setup.frequency')}
          options={CLEANING_FREQUENCIES.map((value) => ({
            value,
            label: t(`common.cleaningFrequencies.${value}`),
          }))}
          {...form.getFieldProps('frequency')}
        />
      )}
    </SheetContent>
  );
}

/** Edits the fields of `initialValues`: `{ name, kind?, frequency? }`. */
export function DraftItemSheet({ onClose, ...formProps }) {
  return (
    <BottomSheet onDismiss={onClose}>
      <DraftItemForm {...formProps} />
    </BottomSheet>
  );
}
