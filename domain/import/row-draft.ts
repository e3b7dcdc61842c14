import type { ImportField } from './schema';

/** One data row, read through the column mapping. */
export interface MappedRow {
  /** An empty string for a blank cell or an unmapped field. */
  getText: (field: ImportField) => string;
  /** True for a text cell of Bellcote's own export, which needs no correction. */
  isVerbatim: (field: ImportField) => boolean;
}

/** A row converted to the fields of the input schema, before validation. */
export interface RowDraft {
  values: Record<string, unknown>;
  /** Messages that name the cause better than the input schema's, and replace them. */
  errors: Partial<Record<ImportField, string>>;
  note?: string;
}
