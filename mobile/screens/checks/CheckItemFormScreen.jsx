import {
  buildBilingualFields,
  CHECK_LINKED_LOGS,
  DEFAULT_CHECK_METHOD_KEY,
  getBilingualText,
  getNextSortIndex,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { BilingualTextField, getBilingualTextError } from '@/components/inputs/BilingualTextField';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useRecords, useRecordSnapshot, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';
import { useFormatters } from '@/hooks/useFormatters';

export function CheckItemFormScreen({ navigation, route }) {
  const { phase, itemId } = route.params;
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { formatText } = useFormatters();
  const recordWriter = useRecordWriter();
  const items = useRecords('checkItems');
  const item = useRecordSnapshot('checkItems', itemId);

  const form = useForm({
    initialValues: {
      label: getBilingualText(item ?? {}, 'label', language),
      linkedLog: item?.linkedLog ?? 'none',
    },
    getErrors: ({ label }) => ({
      label: getBilingualTextError(label, language, { maxLength: TEXT_LIMITS.line }),
    }),
    async onSubmit({ label, linkedLog }) {
      const newItemFields = {
        phase,
        sortIndex: getNextSortIndex(items),
        safeMethodKey: DEFAULT_CHECK_METHOD_KEY,
      };
      await recordWriter.saveRecord('checkItems', item, {
        ...(!item && newItemFields),
        ...buildBilingualFields({ label }, language),
        linkedLog: linkedLog === 'none' ? null : linkedLog,
      });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(item ? 'checks.items.edit' : 'checks.items.add')}
      form={form}
      deletion={
        item && {
          record: item,
          name: `“${formatText(item, 'label')}”`,
          message: t('checks.items.deleteMessage'),
        }
      }
    >
      <BilingualTextField
        label={t('checks.items.label')}
        multiline
        {...form.getFieldProps('label')}
      />
      <ChoiceField
        label={t('checks.items.linkedLog')}
        options={['none', ...CHECK_LINKED_LOGS].map((value) => ({
          value,
          label: t(`checks.items.linkedLogs.${value}`),
        }))}
        {...form.getFieldProps('linkedLog')}
      />
    </FormScreen>
  );
}
