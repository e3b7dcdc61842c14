import { unzipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { buildTable } from '@domain/import/columns';
import { IMPORT_LIMITS, type ImportKind } from '@domain/import/schema';
import type { Cell, Table } from '@domain/import/table';

import { ApiError } from '../../http/api-error';
import { BYTES_PER_MEGABYTE, createOversizedFileError } from '../../http/upload';
import { createUnreadableFileError } from './file-errors';

/** Reads only the zip directory. The universal reader never inflates an entry beyond the size declared there. */
function assertInflatedSize(bytes: Uint8Array): void {
  let inflatedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize, size }) {
      inflatedBytes += Math.max(originalSize, size);
      return false;
    },
  });
  if (inflatedBytes > IMPORT_LIMITS.inflatedMegabytes * BYTES_PER_MEGABYTE) {
    throw createOversizedFileError(
      `This workbook holds more than ${IMPORT_LIMITS.inflatedMegabytes} MB once opened. Save just your list as CSV.`
    );
  }
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertInflatedSize(bytes);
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
