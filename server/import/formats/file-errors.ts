import { IMPORT_LIMITS } from '@domain/import/schema';

import { type ApiError, createFieldError } from '../../http/api-error';
import { createOversizedFileError, UPLOAD_FIELD } from '../../http/upload';
import { formatCount } from '../../lib/format-count';

export function createUnreadableFileError(message: string): ApiError {
  return createFieldError(UPLOAD_FIELD, message);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= IMPORT_LIMITS.rowCount) return;
  throw createOversizedFileError(
    `This file has more than ${formatCount(IMPORT_LIMITS.rowCount, 'row')}. Split it into smaller files.`
  );
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount <= IMPORT_LIMITS.columnCount) return;
  throw createOversizedFileError(
    `This file has more than ${formatCount(IMPORT_LIMITS.columnCount, 'column')}. Delete those that you do not need.`
  );
}
