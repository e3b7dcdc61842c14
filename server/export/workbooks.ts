import { labels } from '@domain/common/labels';
import type { Contact } from '@domain/contacts/schema';
import { IMPORT_LIMITS, type ImportKind } from '@domain/import/schema';
import { EXPORT_SHEET_NAMES } from '@domain/import/table';
import type { Place } from '@domain/places/schema';

import { writeWorkbookInWorker } from '../files/file-tasks';

interface ExportColumn<Item> {
  /** The importer must match it. */
  heading: string;
  width: number;
  getValue: (item: Item) => string | number | null;
}

export const PLACE_COLUMNS: ExportColumn<Place>[] = [
  { heading: 'Name', width: 36, getValue: (place) => place.name },
  { heading: 'Category', width: 16, getValue: (place) => labels.placeCategory[place.category] },
  { heading: 'Latitude', width: 14, getValue: (place) => place.lat },
  { heading: 'Longitude', width: 14, getValue: (place) => place.lng },
  { heading: 'Access notes', width: 60, getValue: (place) => place.accessNotes },
  { heading: 'Opening hours', width: 36, getValue: (place) => place.openingHours },
];

export const CONTACT_COLUMNS: ExportColumn<Contact>[] = [
  { heading: 'Name', width: 36, getValue: (contact) => contact.name },
  { heading: 'Category', width: 24, getValue: (contact) => contact.category },
  { heading: 'Phone', width: 22, getValue: (contact) => contact.phone },
  { heading: 'Website', width: 40, getValue: (contact) => contact.web },
  { heading: 'Description', width: 60, getValue: (contact) => contact.description },
];

/** Returns workbooks by file name: `places.xlsx`, then `places-2.xlsx`, so that each is within the import limit. */
export async function buildWorkbooks<Item>(
  kind: ImportKind,
  columns: ExportColumn<Item>[],
  items: Item[]
): Promise<Record<string, Buffer>> {
  const { rowCount } = IMPORT_LIMITS;
  const fileCount = Math.max(1, Math.ceil(items.length / rowCount));
  const workbooks: Record<string, Buffer> = {};

  for (let index = 0; index < fileCount; index += 1) {
    const fileItems = items.slice(index * rowCount, (index + 1) * rowCount);
    workbooks[index === 0 ? `${kind}.xlsx` : `${kind}-${index + 1}.xlsx`] = await writeWorkbookInWorker({
      sheet: EXPORT_SHEET_NAMES[kind],
      columns: columns.map(({ heading, width }) => ({ heading, width })),
      rows: fileItems.map((item) => columns.map(({ getValue }) => getValue(item))),
    });
  }
  return workbooks;
}
