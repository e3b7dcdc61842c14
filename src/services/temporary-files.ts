import { Directory, Paths } from 'expo-file-system';

const SHARED_DIRECTORY_NAME = 'shared';
/** expo-document-picker and expo-image-picker copy each chosen file into these cache directories. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Returns an empty directory for a file to share, deleting the file that was shared before. */
export function resetSharedDirectory(): Directory {
  deleteCacheDirectory(SHARED_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create();
  return directory;
}

export async function eraseTemporaryFiles(): Promise<void> {
  [SHARED_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES].forEach(deleteCacheDirectory);
}
