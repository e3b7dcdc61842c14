import { printAsync } from 'expo-print';

import type { TrustedHtml } from '@domain/common/html';

/** A4 in points. Without `textZoom`, Android scales the text by the system font size and overflows the page. */
const PAGE_OPTIONS = { width: 595, height: 842, textZoom: 100 };
/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog for a whole HTML document. Cancelling the dialog is not an error. */
export async function printHtml(documentHtml: TrustedHtml): Promise<void> {
  await printAsync({ html: documentHtml.toString(), ...PAGE_OPTIONS }).catch((error: { code?: string }) => {
    if (error.code !== CANCELLED_ERROR_CODE) throw error;
  });
}
