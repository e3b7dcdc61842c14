import Papa from 'papaparse';

import { buildTable, findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from '@domain/import/columns';
import { IMPORT_LIMITS, type ImportKind } from '@domain/import/schema';
import { isBlankCell, type Table, type TableRow } from '@domain/import/table';

import { decodeText } from './decode-text';
import { assertColumnCount, assertRowCount, createUnreadableFileError } from './file-errors';

function findHeaderLine(kind: ImportKind, text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const rows = lines.map((line) => line.split(/[,;\t|]/, IMPORT_LIMITS.columnCount));
  return lines[findHeaderIndex(kind, rows)] ?? '';
}

export function readCsv(kind: ImportKind, bytes: Uint8Array): Table[] {
  // Papa Parse accepts one kind of line ending per file.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  // Given the whole file, its delimiter detection is misled by title rows and decimal commas.
  const { delimiter } = Papa.parse(findHeaderLine(kind, text)).meta;

  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole file before the first step, which would delay the row limit.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw createUnreadableFileError(`Row ${rowNumber} has a quotation mark that is misplaced or never closed.`);
      }
      if (cells.every(isBlankCell)) return;
      rows.push({ rowNumber, cells });
      assertColumnCount(cells.length);
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return [buildTable(kind, rows, null)];
}
