import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { QrCard } from './qr-sharing-types';

/** Opens the share sheet with a PNG of the card. */
export async function shareQrCard({ viewRef, title, fileName }: QrCard): Promise<void> {
  const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile', fileName });
  // Android returns a file URL, and iOS a bare path.
  const fileUrl = location.startsWith('file:') ? location : `file://${location}`;
  await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
