import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { createUnreadableFileError } from './file-errors';

/** What Excel and Notepad write in the UK. With more candidates, a short file's `£` is mistaken for `Ł`. */
const ENCODINGS = ['utf-8', 'utf-16', 'cp1252'];

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (!encoding) {
    throw createUnreadableFileError('This file is not plain text. Open it and save it as CSV UTF-8 or as .xlsx.');
  }
  return iconv.decode(bytes, encoding);
}
