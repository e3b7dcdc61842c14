import { strFromU8, unzipSync } from 'fflate';

import { BYTES_PER_MEGABYTE } from '@domain/common/sizes';
import { IMPORT_LIMITS } from '@domain/import/schema';

import { createOversizedFileError } from '../../http/upload';
import { formatCount } from '../../lib/format-count';

const SHEET_PATH_PATTERN = /worksheets\/[^/]+\.xml$/;
/** The start tag of a `<c>` element that has content. A cell that has only formatting is an empty element. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*(?<!\/)>(?!<\/)/g;
const CELL_ADDRESS_PATTERN = /\sr=["']([A-Z]{1,3})(\d{1,10})["']/;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Reads only the zip directory. The universal reader never inflates an entry beyond the size declared there. */
export function assertInflatedSize(bytes: Uint8Array): void {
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

/** `A` is 1, and `AA` is 27. */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * ALPHABET.length + ALPHABET.indexOf(letter) + 1, 0);
}

/** The reader cannot stop early, and allocates every cell from A1 to the last value, so this scans the XML first. */
export function assertUsedRanges(bytes: Uint8Array): void {
  const sheets = unzipSync(bytes, { filter: ({ name }) => SHEET_PATH_PATTERN.test(name) });
  let remainingRowCount = IMPORT_LIMITS.workbookRowCount;
  let remainingCellCount = IMPORT_LIMITS.workbookCellCount;

  for (const sheet of Object.values(sheets)) {
    let rowCount = 0;
    let columnCount = 0;
    for (const [startTag] of strFromU8(sheet).matchAll(FILLED_CELL_PATTERN)) {
      const [, columnLetters = '', rowDigits = ''] = CELL_ADDRESS_PATTERN.exec(startTag) ?? [];
      rowCount = Math.max(rowCount, Number(rowDigits));
      columnCount = Math.max(columnCount, parseColumnNumber(columnLetters));
      if (rowCount > remainingRowCount || rowCount * columnCount > remainingCellCount) {
        throw createOversizedFileError(
          `This workbook is too large to read: its values reach cell ${columnLetters}${rowDigits}. ` +
            `Copy just your list, up to ${formatCount(IMPORT_LIMITS.rowCount, 'row')}, into a new file.`
        );
      }
    }
    remainingRowCount -= rowCount;
    remainingCellCount -= rowCount * columnCount;
  }
}
