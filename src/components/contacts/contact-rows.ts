import { type ContactGroup, searchContacts } from '@domain/contacts/directory';
import type { NationalNumber } from '@domain/contacts/national-numbers';
import type { Contact } from '@domain/contacts/schema';

export type ContactRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'contact'; contact: Contact }
  | { type: 'national'; number: NationalNumber }
);

const ROW_HEIGHTS = { heading: 52, card: 70, description: 28, stackedButtons: 60 };
/** In a narrower window, a card's buttons wrap beneath its text. */
const MIN_UNSTACKED_WIDTH = 560;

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

/** A low estimate of the height of `row`, including the gap beneath it. */
export function estimateRowHeight(row: ContactRow, windowWidth: number): number {
  if (row.type === 'heading') return ROW_HEIGHTS.heading;
  if (row.type === 'national') return ROW_HEIGHTS.card + ROW_HEIGHTS.description;

  const { description, phone, web } = row.contact;
  const hasStackedButtons = Boolean(phone || web) && windowWidth < MIN_UNSTACKED_WIDTH;
  return (
    ROW_HEIGHTS.card +
    (description ? ROW_HEIGHTS.description : 0) +
    (hasStackedButtons ? ROW_HEIGHTS.stackedButtons : 0)
  );
}
