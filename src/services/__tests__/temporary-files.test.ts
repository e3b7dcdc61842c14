import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { saveOrShareFile } from '../file-sharing';
import { eraseTemporaryFiles } from '../temporary-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName: string) {
  await saveOrShareFile({ fileName, mimeType: 'text/plain', content: 'text' });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('a shared file stays until the next share', async () => {
  const firstFile = await shareFile('first.txt');
  const secondFile = await shareFile('second.txt');

  expect([firstFile.exists, secondFile.exists]).toEqual([false, true]);
});

test.each(['shared', 'DocumentPicker', 'ImagePicker'])('erasing deletes the files in %s', async (directoryName) => {
  const file = new File(Paths.cache, directoryName, 'copy');
  file.create({ intermediates: true });

  await eraseTemporaryFiles();

  expect(file.exists).toBe(false);
});
