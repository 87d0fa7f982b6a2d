import { ContactFormScreen } from '@/screens/contacts/ContactFormScreen';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';

export const CONTACTS_SCREENS = { Contacts: ContactsScreen, ContactForm: ContactFormScreen };
