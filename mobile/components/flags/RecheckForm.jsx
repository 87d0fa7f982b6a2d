import { buildRecheckFields, parseTemperature } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TemperatureDisplay } from '@/components/inputs/TemperatureDisplay';
import { getTemperatureError } from '@/components/inputs/TemperatureField';
import { TemperatureKeypad } from '@/components/inputs/TemperatureKeypad';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { SheetContent } from '@/components/sheets/SheetContent';
import { usePlausibilityCheck } from '@/components/temperatures/usePlausibilityCheck';
import { useForm } from '@/hooks/useForm';
import { describeEquipmentLimit } from '@/i18n/flagDescriptions';
import { MINUS_SIGN } from '@/i18n/formatters';

/** The keypad for a re-check of `equipment`. `onSave` takes `correctiveActions` fields. */
export function RecheckForm({ flag, equipment, onSave }) {
  const { t, i18n } = useTranslation();
  const context = useDescriptionContext();
  const confirmPlausible = usePlausibilityCheck();
  const initialValues = { recheck: equipment.kind === 'freezer' ? MINUS_SIGN : '' };

  const form = useForm({
    initialValues,
    getErrors: ({ recheck }) => ({ recheck: getTemperatureError(recheck) }),
    async onSubmit({ recheck }) {
      const recheckValueC = parseTemperature(recheck).valueC;
      if (!(await confirmPlausible(equipment, recheckValueC))) {
        form.updateValues(initialValues);
        return false;
      }
      const input = { recheckValueC, language: i18n.language };
      return onSave(buildRecheckFields(context.recordSet, flag, input));
    },
  });

  const { error, ...inputProps } = form.getFieldProps('recheck');

  return (
    <SheetContent
      icon="thermometer"
      title={t('flags.recheck.title', { name: context.formatters.formatText(equipment, 'name') })}
      subtitle={describeEquipmentLimit(equipment.kind, context)}
      footer={
        <ActionButton
          label={t('flags.recheck.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FieldFrame error={error}>
        <TemperatureDisplay onSubmit={form.submitForm} {...inputProps} />
      </FieldFrame>
      <TemperatureKeypad {...inputProps} />
    </SheetContent>
  );
}
