export { ContactsScreen as default } from '@/components/contacts/contacts-screen';
