import { compactSearchText, normalizeSearchText } from '../common/search-text';
import { toNationalPhoneNumber } from './phone-number';
import type { Contact } from './schema';

export interface ContactGroup {
  /** As the group's first contact spells it. */
  category: string;
  contacts: Contact[];
}

type SearchableContact = Pick<Contact, 'name' | 'phone' | 'description'> & { category?: string };

/** Groups by category regardless of case and spacing. Groups and their contacts keep the order of `contacts`. */
export function groupContacts(contacts: Contact[]): ContactGroup[] {
  const groups = new Map<string, ContactGroup>();
  for (const contact of contacts) {
    const key = contact.category.toLowerCase().replace(/\s+/g, ' ');
    const group = groups.get(key) ?? { category: contact.category, contacts: [] };
    group.contacts.push(contact);
    groups.set(key, group);
  }
  return [...groups.values()];
}

// Normalising every contact on each keystroke would be too slow for a large directory.
const searchTextCache = new WeakMap<SearchableContact, string>();

function getSearchText(contact: SearchableContact): string {
  const cachedText = searchTextCache.get(contact);
  if (cachedText !== undefined) return cachedText;

  const { name, category, description, phone } = contact;
  const nationalPhone = phone && toNationalPhoneNumber(phone);
  const text = [name, category, description, phone, nationalPhone]
    .map((field) => compactSearchText(field ?? ''))
    .join(' ');
  searchTextCache.set(contact, text);
  return text;
}

/** The contacts whose name, category, description or number contain every word of `query`. */
export function searchContacts<Item extends SearchableContact>(contacts: Item[], query: string): Item[] {
  const words = normalizeSearchText(query).split(' ');
  return contacts.filter((contact) => words.every((word) => getSearchText(contact).includes(word)));
}
