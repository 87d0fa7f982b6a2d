import { CONTACT_TYPES, parsePhoneNumber, sortByText } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/buttons/IconAction';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { ContactCard } from '@/components/contacts/ContactCard';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';
import { Screen } from '@/components/layout/Screen';
import { useRecords } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function ContactsScreen({ navigation }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const canConfigure = useCanConfigure();
  const [type, setType] = useState('supplier');
  const contacts = useRecords('contacts').filter((contact) => contact.type === type);
  const [callContact] = useAsyncAction(({ phone }) =>
    links.openUrl(`tel:${parsePhoneNumber(phone)}`),
  );

  const addAction = canConfigure && {
    label: t(`contacts.add.${type}`),
    onPress: () => navigation.navigate('ContactForm', { type }),
  };

  function renderActions(contact) {
    const { id, name, phone } = contact;
    return (
      <>
        {canConfigure && (
          <IconAction
            icon="pencil-outline"
            label={t('common.editNamed', { name })}
            onPress={() => navigation.navigate('ContactForm', { type, contactId: id })}
          />
        )}
        {Boolean(phone) && (
          <IconAction
            icon="phone"
            color="primary"
            label={t('contacts.call', { name })}
            onPress={() => callContact(contact)}
          />
        )}
      </>
    );
  }

  return (
    <Screen title={t('more.items.contacts')} addAction={contacts.length > 0 && addAction}>
      <SegmentedTabs
        options={CONTACT_TYPES.map((value) => ({ value, label: t(`contacts.tabs.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {sortByText(contacts, ({ name }) => name).map((contact) => (
        <ContactCard key={contact.id} contact={contact} actions={renderActions(contact)} />
      ))}
      {contacts.length === 0 && (
        <EmptyListPlaceholder
          icon="card-account-phone-outline"
          title={t(`contacts.empty.${type}.title`)}
          message={t(`contacts.empty.${type}.message`)}
          action={addAction}
        />
      )}
    </Screen>
  );
}
