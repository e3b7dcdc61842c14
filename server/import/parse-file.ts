import path from 'node:path';

import { countKnownHeadings, describeColumns, matchColumns } from '@domain/import/columns';
import type { ImportOptions } from '@domain/import/input';
import { parsePlaceCategory, UNKNOWN_CATEGORY_MESSAGE } from '@domain/import/place-row';
import type { FileLayout, ImportKind } from '@domain/import/schema';
import type { Table } from '@domain/import/table';
import { type InputByKind, type ValidatedRows, validateTable } from '@domain/import/validate-table';

import { createFieldError } from '../http/api-error';
import { readCsv } from './formats/csv';
import { assertColumnCount, assertRowCount, createUnreadableFileError } from './formats/file-errors';
import { readGeoJson } from './formats/geojson';
import { readXlsx } from './formats/xlsx';

export interface ParseFileTask<Kind extends ImportKind = ImportKind> {
  kind: Kind;
  fileName: string;
  bytes: Uint8Array;
  options: ImportOptions;
}

export interface ParsedFile<Kind extends ImportKind> extends ValidatedRows<InputByKind[Kind]> {
  layout: FileLayout;
}

async function readTables({ kind, fileName, bytes }: ParseFileTask): Promise<Table[]> {
  if (bytes.length === 0) throw createUnreadableFileError('This file is empty.');

  switch (path.extname(fileName).toLowerCase()) {
    case '.csv':
    case '.tsv':
    case '.txt':
    case '':
      return readCsv(kind, bytes);
    case '.xlsx':
    case '.xlsm':
      return readXlsx(kind, bytes);
    case '.geojson':
    case '.json':
      return readGeoJson(kind, bytes);
    case '.xls':
      throw createUnreadableFileError('This is an old Excel file (.xls). Open it and save it as .xlsx or CSV.');
    default:
      throw createUnreadableFileError('This kind of file cannot be imported. Save it as CSV or Excel (.xlsx).');
  }
}

/** The sheet that `options` names or, by default, the first with the most known headings. */
function selectTable({ kind, options }: ParseFileTask, tables: Table[]): Table {
  if (tables.length === 0) throw createUnreadableFileError('This file has no rows beneath its headings.');

  const knownCounts = tables.map(({ headings }) => countKnownHeadings(kind, headings));
  const table = options.sheet
    ? tables.find(({ sheet }) => sheet === options.sheet)
    : tables[knownCounts.indexOf(Math.max(...knownCounts))];
  if (!table) throw createFieldError('sheet', 'This file has no sheet with that name');
  return table;
}

function assertValidOptions({ kind, options }: ParseFileTask, table: Table): void {
  if (kind === 'places' && options.category && !parsePlaceCategory(options.category)) {
    throw createFieldError('category', UNKNOWN_CATEGORY_MESSAGE);
  }
  if (Object.values(options.mapping ?? {}).some((index) => index !== null && index >= table.headings.length)) {
    throw createFieldError('mapping', 'Choose columns that are in the file');
  }
}

/** Does everything that needs no database. It can take seconds, so it runs in the file worker. */
export async function parseFile<Kind extends ImportKind>(task: ParseFileTask<Kind>): Promise<ParsedFile<Kind>> {
  const { kind, options } = task;
  const tables = (await readTables(task)).filter(({ rows }) => rows.length > 0);
  const table = selectTable(task, tables);
  assertRowCount(table.rows.length);
  assertColumnCount(table.headings.length);
  assertValidOptions(task, table);

  const mapping = matchColumns(kind, table, options.mapping);
  return {
    ...validateTable({ kind, table, mapping, defaultCategory: options.category }),
    layout: {
      sheets: tables.flatMap(({ sheet }) => sheet ?? []),
      sheet: table.sheet,
      headerRow: table.headerRow,
      columns: describeColumns(table),
      mapping,
    },
  };
}
