import { printAsync } from 'expo-print';

import type { TrustedHtml } from '@domain/common/html';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog for a whole HTML document. Cancelling the dialog is not an error. */
export async function printHtml(documentHtml: TrustedHtml): Promise<void> {
  await printAsync({ html: documentHtml.toString(), ...A4_SIZE_POINTS }).catch((error: { code?: string }) => {
    if (error.code !== CANCELLED_ERROR_CODE) throw error;
  });
}
