import {
  getEmailError,
  getTextError,
  normalizeEmail,
  parsePhoneNumber,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/inputs/TextField';
import { WeekdayField } from '@/components/inputs/WeekdayField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useRecordSnapshot, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';

function getInitialValues({
  name = '',
  description,
  contactName,
  phone,
  email,
  address,
  deliveryWeekdays = [],
} = {}) {
  return {
    name,
    description: description ?? '',
    contactName: contactName ?? '',
    phone: phone ?? '',
    email: email ?? '',
    address: address ?? '',
    deliveryWeekdays,
  };
}

function getPhoneError(phone) {
  if (phone.trim() && !parsePhoneNumber(phone)) return { code: 'invalid_phone' };
  return getTextError(phone, { minLength: 0, maxLength: TEXT_LIMITS.name });
}

function getErrors({ name, description, contactName, phone, email, address }) {
  return {
    name: getTextError(name, { maxLength: TEXT_LIMITS.name }),
    description: getTextError(description, { minLength: 0, maxLength: TEXT_LIMITS.note }),
    contactName: getTextError(contactName, { minLength: 0, maxLength: TEXT_LIMITS.name }),
    phone: getPhoneError(phone),
    email: email.trim() ? getEmailError(email) : null,
    address: getTextError(address, { minLength: 0, maxLength: TEXT_LIMITS.line }),
  };
}

export function ContactFormScreen({ navigation, route }) {
  const { type, contactId } = route.params;
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const contact = useRecordSnapshot('contacts', contactId);
  const isSupplier = type === 'supplier';

  const form = useForm({
    initialValues: getInitialValues(contact),
    getErrors,
    async onSubmit(values) {
      await recordWriter.saveRecord('contacts', contact, {
        ...values,
        type,
        email: normalizeEmail(values.email),
      });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(`contacts.${contact ? 'edit' : 'add'}.${type}`)}
      form={form}
      deletion={contact && { record: contact, name: contact.name }}
    >
      <TextField
        label={t(`contacts.fields.name.${type}`)}
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      <TextField
        label={t(`contacts.fields.description.${type}`)}
        {...form.getFieldProps('description')}
      />
      {isSupplier && (
        <TextField
          label={t('contacts.fields.contactName')}
          autoCapitalize="words"
          {...form.getFieldProps('contactName')}
        />
      )}
      <TextField
        label={t('contacts.fields.phone')}
        inputMode="tel"
        {...form.getFieldProps('phone')}
      />
      <TextField
        label={t('contacts.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('email')}
      />
      <TextField
        label={t('contacts.fields.address')}
        multiline
        {...form.getFieldProps('address')}
      />
      {isSupplier && (
        <WeekdayField
          label={t('contacts.fields.deliveryWeekdays')}
          {...form.getFieldProps('deliveryWeekdays')}
        />
      )}
    </FormScreen>
  );
}
