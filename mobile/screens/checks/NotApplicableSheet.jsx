import { getCheckResultError, NOT_APPLICABLE_SUGGESTIONS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { ChipGroup, ChoiceChip } from '@/components/inputs/ChoiceField';
import { TextField } from '@/components/inputs/TextField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useForm } from '@/hooks/useForm';
import { useFormatters } from '@/hooks/useFormatters';

function NotApplicableForm({ item, currentReason, onChange }) {
  const { t, i18n } = useTranslation();
  const { formatText } = useFormatters();
  const form = useForm({
    initialValues: { naReason: typeof currentReason === 'string' ? currentReason : '' },
    getErrors: (values) => ({ naReason: getCheckResultError(values) }),
    onSubmit: ({ naReason }) => onChange({ done: false, naReason }),
  });

  return (
    <SheetContent
      title={t('checks.notApplicable.title')}
      subtitle={formatText(item, 'label')}
      footer={<ActionButton label={t('checks.notApplicable.save')} onPress={form.submitForm} />}
    >
      <ChipGroup>
        {NOT_APPLICABLE_SUGGESTIONS.map((naReason) => (
          <ChoiceChip
            key={naReason.en}
            label={naReason[i18n.language]}
            isSelected={naReason.en === currentReason?.en}
            onPress={() => onChange({ done: false, naReason })}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('checks.notApplicable.reason')}
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('naReason')}
      />
      {Boolean(currentReason) && (
        <ActionButton
          variant="text"
          label={t('checks.notApplicable.remove')}
          onPress={() => onChange({ done: false })}
        />
      )}
    </SheetContent>
  );
}

/** Asks why `item` does not apply. `onChange` receives its next draft result. */
export function NotApplicableSheet({ onDismiss, ...formProps }) {
  return (
    <BottomSheet onDismiss={onDismiss}>
      <NotApplicableForm {...formProps} />
    </BottomSheet>
  );
}
