import {
  buildBilingualFields,
  createUsedNamePredicate,
  getBilingualText,
  getNextSortIndex,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { BilingualTextField, getBilingualTextError } from '@/components/inputs/BilingualTextField';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { EquipmentKindField, useKindDescription } from '@/components/kitchen/EquipmentKindField';
import { FormScreen } from '@/components/layout/FormScreen';
import { ProbeAssignmentField } from '@/components/probe/ProbeAssignmentField';
import { useRecords, useRecordSnapshot, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';

export function EquipmentFormScreen({ navigation, route }) {
  const { equipmentId, name: suggestedName } = route.params ?? {};
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const describeKind = useKindDescription();
  const recordWriter = useRecordWriter();
  const equipment = useRecordSnapshot('equipment', equipmentId);
  const otherItems = useRecords('equipment').filter(({ id }) => id !== equipmentId);
  const initialName = getBilingualText(equipment ?? { name: suggestedName }, 'name', language);

  function getNameError(name) {
    const isNameUsed = createUsedNamePredicate(otherItems);
    if (isNameUsed({ [language]: name[language] })) return { [language]: t('equipment.nameUsed') };
    return getBilingualTextError(name, language, { maxLength: TEXT_LIMITS.name });
  }

  const form = useForm({
    initialValues: {
      name: initialName,
      kind: equipment?.kind ?? null,
      probeDeviceId: equipment?.probeDeviceId ?? null,
    },
    getErrors: ({ name, kind }) => ({
      name: getNameError(name),
      kind: kind ? null : { code: 'choice_required' },
    }),
    async onSubmit({ name, ...fields }) {
      await recordWriter.saveRecord('equipment', equipment, {
        ...fields,
        ...buildBilingualFields({ name }, language),
        ...(!equipment && { sortIndex: getNextSortIndex(otherItems) }),
      });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(equipment ? 'equipment.edit' : 'setup.lists.equipment.add')}
      form={form}
      deletion={
        equipment && {
          record: equipment,
          name: initialName[language],
          message: t('equipment.deleteMessage'),
        }
      }
    >
      <BilingualTextField label={t('equipment.name')} {...form.getFieldProps('name')} />
      {equipment ? (
        <FieldFrame label={t('equipment.kind')} hint={t('equipment.kindFixed')}>
          <AppText>{describeKind(equipment.kind)}</AppText>
        </FieldFrame>
      ) : (
        <EquipmentKindField {...form.getFieldProps('kind')} />
      )}
      <ProbeAssignmentField {...form.getFieldProps('probeDeviceId')} />
    </FormScreen>
  );
}
