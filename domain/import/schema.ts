import { z } from 'zod/v3';

import { idSchema, integerSchema } from '../common/schema';
import { BYTES_PER_MEGABYTE } from '../common/sizes';
import { contactSchema } from '../contacts/schema';
import { placeSchema } from '../places/schema';

export const IMPORT_KINDS = ['places', 'contacts'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_LIMITS = {
  megabytes: 10,
  inflatedMegabytes: 20,
  rowCount: 5000,
  columnCount: 500,
  nestingDepth: 20,
  /** These two are totals over all sheets, each measured from A1 to its last row and column with a value. */
  workbookRowCount: 25_000,
  workbookCellCount: 3_000_000,
} as const;

export const IMPORT_MAX_BYTES = IMPORT_LIMITS.megabytes * BYTES_PER_MEGABYTE;

/** What a column can hold, in display order. */
export const IMPORT_FIELDS = {
  places: ['name', 'category', 'lat', 'lng', 'coordinates', 'accessNotes', 'openingHours'],
  contacts: ['name', 'surname', 'category', 'phone', 'alternativePhone', 'web', 'description'],
} as const;

export const importFieldSchema = z.enum([...IMPORT_FIELDS.places, ...IMPORT_FIELDS.contacts]);
export type ImportField = z.infer<typeof importFieldSchema>;

/** The zero-based column of each field. Null or absent means that the field is not imported. */
export const columnMappingSchema = z.record(importFieldSchema, integerSchema.min(0).nullable());
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** What to do with a row that matches a stored item but has other details. */
export const CONFLICT_ACTIONS = ['keep', 'update', 'add'] as const;
export type ConflictAction = (typeof CONFLICT_ACTIONS)[number];

/** `different` is a conflict that was kept; `repeated` equals an earlier row. */
export const ROW_OUTCOMES = ['new', 'updated', 'different', 'existing', 'repeated'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

export function isWrittenOutcome(outcome: RowOutcome): boolean {
  return outcome === 'new' || outcome === 'updated';
}

const importedRowSchema = z.object({
  /** The stored item that the row matched or, after saving, created. */
  id: idSchema.optional(),
  /** As a spreadsheet numbers it. For GeoJSON, the feature's position counting from 1. */
  row: integerSchema,
  outcome: z.enum(ROW_OUTCOMES),
  /** Explains a correction or a warning that does not prevent saving. */
  note: z.string().optional(),
});

export const placeValuesSchema = placeSchema.pick({
  name: true,
  category: true,
  lat: true,
  lng: true,
  accessNotes: true,
  openingHours: true,
});
export type PlaceValues = z.infer<typeof placeValuesSchema>;

export const contactValuesSchema = contactSchema.pick({
  name: true,
  category: true,
  phone: true,
  web: true,
  description: true,
});
export type ContactValues = z.infer<typeof contactValuesSchema>;

const importedItemSchema = z.union([
  importedRowSchema.extend(placeValuesSchema.shape),
  importedRowSchema.extend(contactValuesSchema.shape),
]);
export type ImportedItem = z.infer<typeof importedItemSchema>;

const importProblemSchema = z.object({
  /** Null for a problem with the whole file. */
  row: integerSchema.nullable(),
  field: importFieldSchema.optional(),
  code: z.enum(['invalid_input', 'place_too_far']),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importColumnSchema = z.object({ heading: z.string(), example: z.string() });
export type ImportColumn = z.infer<typeof importColumnSchema>;

const fileLayoutSchema = z.object({
  /** A workbook's sheets that hold data, and the one that was read. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  /** Null for GeoJSON. */
  headerRow: integerSchema.nullable(),
  columns: z.array(importColumnSchema),
  mapping: columnMappingSchema,
});
export type FileLayout = z.infer<typeof fileLayoutSchema>;

export const importResultSchema = fileLayoutSchema.extend({
  items: z.array(importedItemSchema),
  problems: z.array(importProblemSchema),
  /** The number of rows that `onConflict` applies to. */
  conflictCount: integerSchema,
});
export type ImportResult = z.infer<typeof importResultSchema>;
