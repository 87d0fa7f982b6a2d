import {
  buildBilingualFields,
  CONTROL_POINT_LINKED_LOGS,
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

function getInitialValues(controlPoint, language) {
  return {
    step: getBilingualText(controlPoint, 'step', language),
    hazard: getBilingualText(controlPoint, 'hazard', language),
    limit: getBilingualText(controlPoint, 'limit', language),
    linkedLog: controlPoint.linkedLog ?? null,
    action: getBilingualText(controlPoint, 'action', language),
  };
}

function getErrors({ step, hazard, limit, linkedLog, action }, language) {
  const noteLimits = { maxLength: TEXT_LIMITS.note };
  return {
    step: getBilingualTextError(step, language, { maxLength: TEXT_LIMITS.name }),
    hazard: getBilingualTextError(hazard, language, noteLimits),
    limit: getBilingualTextError(limit, language, noteLimits),
    linkedLog: linkedLog ? null : { code: 'choice_required' },
    action: getBilingualTextError(action, language, noteLimits),
  };
}

export function ControlPointFormScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { formatText } = useFormatters();
  const recordWriter = useRecordWriter();
  const controlPoints = useRecords('controlPoints');
  const controlPoint = useRecordSnapshot('controlPoints', route.params?.controlPointId);

  const form = useForm({
    initialValues: getInitialValues(controlPoint ?? {}, i18n.language),
    getErrors: (values) => getErrors(values, i18n.language),
    async onSubmit({ linkedLog, ...textsByField }) {
      await recordWriter.saveRecord('controlPoints', controlPoint, {
        ...buildBilingualFields(textsByField, i18n.language),
        linkedLog,
        sortIndex: controlPoint?.sortIndex ?? getNextSortIndex(controlPoints),
      });
      navigation.goBack();
    },
  });

  const deletion = controlPoint && {
    record: controlPoint,
    name: formatText(controlPoint, 'step'),
    message: t('haccp.deleteMessage'),
  };

  return (
    <FormScreen
      title={controlPoint ? t('haccp.edit') : t('haccp.add')}
      form={form}
      deletion={deletion}
    >
      <BilingualTextField label={t('haccp.fields.step')} {...form.getFieldProps('step')} />
      <BilingualTextField
        label={t('haccp.fields.hazard')}
        multiline
        {...form.getFieldProps('hazard')}
      />
      <BilingualTextField
        label={t('haccp.fields.limit')}
        hint={t('haccp.limitHint')}
        multiline
        {...form.getFieldProps('limit')}
      />
      <ChoiceField
        label={t('haccp.fields.linkedLog')}
        options={CONTROL_POINT_LINKED_LOGS.map((value) => ({
          value,
          label: t(`records.linkedLogs.${value}`),
        }))}
        {...form.getFieldProps('linkedLog')}
      />
      <BilingualTextField
        label={t('haccp.fields.action')}
        multiline
        {...form.getFieldProps('action')}
      />
    </FormScreen>
  );
}
