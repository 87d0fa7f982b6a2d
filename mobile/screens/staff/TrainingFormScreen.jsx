import { buildTrainingWrites, getCertificates, getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { TextField } from '@/components/inputs/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSet, useRecordSnapshot } from '@/hooks/store/useRecords';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useForm } from '@/hooks/useForm';
import { CertificatesField } from '@/screens/staff/CertificatesField';

export function TrainingFormScreen({ navigation, route }) {
  const { staffId, trainingRecordId } = route.params;
  const { t } = useTranslation();
  const { recordWriter, uploadStore } = useKitchenServices();
  const businessDate = useBusinessDate();
  const recordSet = useRecordSet();
  const record = useRecordSnapshot('trainingRecords', trainingRecordId);

  const form = useForm({
    initialValues: {
      course: record?.course ?? '',
      completedOn: record?.completedOn ?? businessDate,
      expiresOn: record?.expiresOn ?? null,
      certificates: record ? getCertificates(recordSet, record) : [],
    },
    getErrors: ({ course, completedOn, expiresOn }) => ({
      course: getTextError(course, { maxLength: TEXT_LIMITS.name }),
      completedOn: completedOn > businessDate ? t('training.errors.futureDate') : null,
      expiresOn:
        expiresOn && expiresOn < completedOn ? t('training.errors.expiryBeforeCompletion') : null,
    }),
    async onSubmit(values) {
      for (const certificate of values.certificates) {
        if (!certificate.id) await uploadStore.enqueueFile(certificate);
      }
      await recordWriter.saveWrites((context) =>
        buildTrainingWrites(context, recordSet, record, { ...values, staffId }),
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(record ? 'training.edit' : 'training.add')}
      form={form}
      deletion={record && { record, name: record.course, message: t('training.deleteMessage') }}
    >
      <TextField
        label={t('training.fields.course')}
        hint={t('training.courseHint')}
        {...form.getFieldProps('course')}
      />
      <DateTimeField
        label={t('training.fields.completedOn')}
        maximumDate={businessDate}
        {...form.getFieldProps('completedOn')}
      />
      <DateTimeField
        label={t('training.fields.expiresOn')}
        defaultValue={businessDate}
        minimumDate={form.values.completedOn}
        isOptional
        {...form.getFieldProps('expiresOn')}
      />
      <CertificatesField {...form.getFieldProps('certificates')} />
    </FormScreen>
  );
}
