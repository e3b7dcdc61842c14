import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './file-sharing-types';
import { resetSharedDirectory } from './temporary-files';

/** Opens the share sheet. The file stays until the next share, because the receiving app may read it later. */
export async function saveOrShareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(resetSharedDirectory(), fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
