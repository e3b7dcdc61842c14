import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { buildTable } from '@domain/import/columns';
import type { ImportKind } from '@domain/import/schema';
import type { Cell, Table } from '@domain/import/table';

import { ApiError } from '../../http/api-error';
import { createUnreadableFileError } from './file-errors';
import { assertInflatedSize, assertUsedRanges } from './xlsx-limits';

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertInflatedSize(bytes);
    assertUsedRanges(bytes);
    return await readXlsxFile(bytes);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createUnreadableFileError(
      'This workbook could not be opened. It may be damaged, have a password or be in the old .xls format. ' +
        'Save it again as .xlsx or CSV.'
    );
  }
}

function convertCell(value: unknown): Cell {
  return typeof value === 'number' || value instanceof Date ? value : String(value ?? '');
}

export async function readXlsx(kind: ImportKind, bytes: Uint8Array): Promise<Table[]> {
  return (await readSheets(bytes)).map(({ sheet, data }) => {
    const rows = data.map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }));
    return buildTable(kind, rows, sheet);
  });
}
