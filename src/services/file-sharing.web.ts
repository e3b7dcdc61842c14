import { MINUTE_MS } from '@domain/common/durations';

import type { SharedFile } from './file-sharing-types';

/** Downloads the file. Needs no connection. */
export async function saveOrShareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  // Safari reads the URL only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
