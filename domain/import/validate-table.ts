import type { Schema } from '../common/schema';
import { type ContactInput, contactInputSchema } from '../contacts/input';
import { type PlaceInput, placeInputSchema } from '../places/input';
import { buildContactDraft } from './contact-row';
import { buildPlaceDraft, describeMissingPositions } from './place-row';
import type { MappedRow, RowDraft } from './row-draft';
import { type ColumnMapping, IMPORT_FIELDS, type ImportField, type ImportKind, type ImportProblem } from './schema';
import {
  type Cell,
  EXPORT_SHEET_NAMES,
  isBlankCell,
  normalizeCellText,
  type Table,
  type TableRow,
  truncateText,
} from './table';

export interface InputByKind {
  places: PlaceInput;
  contacts: ContactInput;
}

export interface ValidRow<Input> {
  row: number;
  input: Input;
  note?: string;
}

export interface ValidatedRows<Input> {
  rows: ValidRow<Input>[];
  problems: ImportProblem[];
}

interface MappedTable<Kind extends ImportKind = ImportKind> {
  kind: Kind;
  table: Table;
  mapping: ColumnMapping;
  defaultCategory: string | null;
}

interface RowConverter<Input> {
  buildDraft: (row: MappedRow, defaultCategory: string | null) => RowDraft;
  inputSchema: Schema<Input>;
}

const ROW_CONVERTERS: { [Kind in ImportKind]: RowConverter<InputByKind[Kind]> } = {
  places: { buildDraft: buildPlaceDraft, inputSchema: placeInputSchema },
  contacts: { buildDraft: buildContactDraft, inputSchema: contactInputSchema },
};

const DATE_MESSAGE = 'The spreadsheet has turned this into a date. Format the column as Text and type it again';
const EXTRA_CELLS_MESSAGE =
  'This row has more values than there are headings. Give every column a heading, and put quotation marks ' +
  'around any value that contains a comma.';

function createProblem(row: number | null, message: string, field?: ImportField): ImportProblem {
  return { row, field, code: 'invalid_input', message };
}

function getCell(cells: Cell[], columnIndex: number | null | undefined): Cell {
  return typeof columnIndex === 'number' ? (cells[columnIndex] ?? '') : '';
}

/** One problem for each required field that no row has, instead of one for every row. */
function findMissingFields({ kind, table, mapping, defaultCategory }: MappedTable): ImportProblem[] {
  const hasValues = (field: ImportField): boolean =>
    table.rows.some(({ cells }) => !isBlankCell(getCell(cells, mapping[field])));
  const problems: ImportProblem[] = [];

  if (!hasValues('name')) {
    problems.push(createProblem(null, 'No names were found. Choose the column that holds them.', 'name'));
  }
  if (kind === 'places' && !hasValues('coordinates') && !(hasValues('lat') && hasValues('lng'))) {
    problems.push(createProblem(null, describeMissingPositions(table.headings), 'coordinates'));
  }
  if (!defaultCategory && !hasValues('category')) {
    problems.push(createProblem(null, 'This file has no categories. Choose a category for its rows.', 'category'));
  }
  return problems;
}

/** Prefixes `message` with the heading and value of the cell, as in `Latitude “abc”: Enter a latitude…`. */
function describeCellProblem(heading: Cell, text: string, message: string): string {
  const subject = [truncateText(String(heading)), text && `“${truncateText(text)}”`].filter(Boolean).join(' ');
  return subject ? `${subject}: ${message}.` : `${message}.`;
}

function validateRow<Kind extends ImportKind>(
  { kind, table, mapping, defaultCategory }: MappedTable<Kind>,
  { rowNumber, cells, error }: TableRow
): ValidatedRows<InputByKind[Kind]> {
  if (error) return { rows: [], problems: [createProblem(rowNumber, error)] };
  if (!cells.slice(table.headings.length).every(isBlankCell)) {
    return { rows: [], problems: [createProblem(rowNumber, EXTRA_CELLS_MESSAGE)] };
  }

  const getFieldCell = (field: ImportField): Cell => getCell(cells, mapping[field]);
  const isVerbatim = (field: ImportField): boolean =>
    table.sheet === EXPORT_SHEET_NAMES[kind] && typeof getFieldCell(field) === 'string';
  const getText = (field: ImportField): string =>
    isVerbatim(field) ? String(getFieldCell(field)) : normalizeCellText(getFieldCell(field));

  const { buildDraft, inputSchema } = ROW_CONVERTERS[kind];
  const { values, errors, note } = buildDraft({ getText, isVerbatim }, defaultCategory);
  const result = inputSchema.safeParse(values);

  function findMessage(field: ImportField): string | undefined {
    if (getFieldCell(field) instanceof Date) return DATE_MESSAGE;
    if (errors.coordinates && (field === 'lat' || field === 'lng')) return undefined;
    return errors[field] ?? result.error?.issues.find(({ path }) => path[0] === field)?.message;
  }

  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  const problems = fields.flatMap((field) => {
    const message = findMessage(field);
    const heading = getCell(table.headings, mapping[field]);
    return message ? [createProblem(rowNumber, describeCellProblem(heading, getText(field), message), field)] : [];
  });
  return {
    rows: result.success && problems.length === 0 ? [{ row: rowNumber, input: result.data, note }] : [],
    problems,
  };
}

/** Validates every row with the input schema of the manager's form. */
export function validateTable<Kind extends ImportKind>(
  mappedTable: MappedTable<Kind>
): ValidatedRows<InputByKind[Kind]> {
  const hasReadableRows = mappedTable.table.rows.some(({ error }) => !error);
  const fileProblems = hasReadableRows ? findMissingFields(mappedTable) : [];
  if (fileProblems.length > 0) return { rows: [], problems: fileProblems };

  const results = mappedTable.table.rows.map((row) => validateRow(mappedTable, row));
  return { rows: results.flatMap(({ rows }) => rows), problems: results.flatMap(({ problems }) => problems) };
}
