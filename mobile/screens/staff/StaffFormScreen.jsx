import {
  buildCreateWrite,
  buildStaffChanges,
  getTextError,
  LANGUAGES,
  normalizeText,
  STAFF_ROLES,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextField } from '@/components/inputs/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useOtherActiveStaff } from '@/components/staff/useOtherActiveStaff';
import { useRecordSnapshot, useRecordWriter } from '@/hooks/store/useRecords';
import { useOwnerUserId } from '@/hooks/store/useServices';
import { useActiveStaff } from '@/hooks/store/useStaff';
import { useForm } from '@/hooks/useForm';
import { StaffPinSheet } from '@/screens/staff/StaffPinSheet';

function getInitialValues({ name = '', role = 'staff', locale = null } = {}) {
  return { name, role, locale };
}

function RoleField({ staffId, ...fieldProps }) {
  const { t } = useTranslation();
  const isOwner = staffId === useOwnerUserId();
  const isSelf = staffId === useActiveStaff().id;
  const label = t('staff.fields.role');

  if (isOwner) return <FieldFrame label={label} hint={t('staff.fixedRole.owner')} />;
  if (isSelf) return <FieldFrame label={label} hint={t('staff.fixedRole.self')} />;
  return (
    <ChoiceField
      label={label}
      hint={t(`staff.roleHints.${fieldProps.value}`)}
      options={STAFF_ROLES.map((value) => ({ value, label: t(`common.staffRoles.${value}`) }))}
      {...fieldProps}
    />
  );
}

export function StaffFormScreen({ navigation, route }) {
  const { staffId } = route.params;
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const staffMember = useRecordSnapshot('staff', staffId);
  const otherStaff = useOtherActiveStaff(staffId);
  // The validated values of a new person, while their PIN is being chosen.
  const [newStaffFields, setNewStaffFields] = useState(null);

  function getNameError(name) {
    const isInUse = otherStaff.some((other) => normalizeText(other.name) === normalizeText(name));
    if (isInUse && name !== staffMember?.name) return t('staff.nameInUse');
    return getTextError(name, { maxLength: TEXT_LIMITS.name });
  }

  const form = useForm({
    initialValues: getInitialValues(staffMember),
    getErrors: ({ name }) => ({ name: getNameError(name) }),
    async onSubmit(values) {
      if (!staffMember) {
        setNewStaffFields(values);
        return false;
      }
      await recordWriter.updateRecord(staffMember, buildStaffChanges(staffMember, values));
      navigation.goBack();
      return true;
    },
  });

  async function createStaff(pinHash) {
    const fields = { ...newStaffFields, pinHash, active: true };
    await recordWriter.saveWrites((context) => [
      buildCreateWrite(context, 'staff', { ...fields, createdAt: context.now }),
    ]);
    form.discardChanges();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(staffMember ? 'staff.edit' : 'staff.add')}
      form={form}
      submitLabel={staffMember ? null : t('staff.pin.choose')}
    >
      <TextField
        label={t('staff.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getFieldProps('name')}
      />
      <RoleField staffId={staffId} {...form.getFieldProps('role')} />
      <ChoiceField
        label={t('staff.fields.locale')}
        hint={t('staff.localeHint')}
        options={[
          { value: null, label: t('staff.kitchenLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) })),
        ]}
        {...form.getFieldProps('locale')}
      />
      {newStaffFields && (
        <StaffPinSheet
          name={newStaffFields.name}
          onSave={createStaff}
          onClose={() => setNewStaffFields(null)}
        />
      )}
    </FormScreen>
  );
}
