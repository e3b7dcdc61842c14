import { cleanText } from '../common/input';
import type { ImportKind } from './schema';

export type Cell = string | number | Date;

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
  /** Set when the format's reader has already found the row invalid. */
  error?: string;
}

/** A file of any format, reduced to its headings and its non-empty data rows. */
export interface Table {
  sheet: string | null;
  headerRow: number | null;
  headings: string[];
  rows: TableRow[];
}

/** Text in a sheet with one of these names is imported verbatim, so that an export imports back unchanged. */
export const EXPORT_SHEET_NAMES: Record<ImportKind, string> = {
  places: 'Bellcote places',
  contacts: 'Bellcote contacts',
};

const MISSING_VALUE_PATTERN = /^(#?n\/?a|null|[-–—])$/i;
const EXCERPT_LENGTH = 40;

export function isBlankCell(cell: Cell): boolean {
  return typeof cell === 'string' && cell.trim() === '';
}

/** Composes accents, replaces no-break spaces, and turns a missing-value marker such as `NA` into an empty string. */
export function normalizeCellText(cell: Cell = ''): string {
  const text = cleanText(cell instanceof Date ? cell.toLocaleDateString('en-GB') : String(cell))
    .normalize('NFC')
    .replaceAll('\u00a0', ' ');
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

export function truncateText(text: string): string {
  return text.length > EXCERPT_LENGTH ? `${cleanText(text.slice(0, EXCERPT_LENGTH))}…` : text;
}
