import { type ContactGroup, searchContacts } from '@domain/contacts/directory';
import type { NationalNumber } from '@domain/contacts/national-numbers';
import type { Contact } from '@domain/contacts/schema';

export type ContactRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'contact'; contact: Contact }
  | { type: 'national'; number: NationalNumber }
);

function addHeading(key: string, title: string, rows: ContactRow[]): ContactRow[] {
  return rows.length > 0 ? [{ type: 'heading', key, title }, ...rows] : [];
}

export function buildLocalRows({ category, contacts }: ContactGroup, query: string): ContactRow[] {
  const rows = searchContacts(contacts, query).map((contact): ContactRow => ({
    type: 'contact',
    key: contact.id,
    contact,
  }));
  return addHeading(`category/${category}`, category, rows);
}

export function buildNationalRows(title: string, numbers: NationalNumber[], query: string): ContactRow[] {
  const rows = searchContacts(numbers, query).map((number): ContactRow => ({
    type: 'national',
    key: number.id,
    number,
  }));
  return addHeading('national', title, rows);
}
