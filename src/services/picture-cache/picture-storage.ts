import { Directory, File, Paths } from 'expo-file-system';

import type { PictureStorage } from './types';

const MIN_FREE_DISK_BYTES = 50 * 1024 * 1024;

// Under the document directory because the system may purge the cache directory at any time.
function getDirectory(...segments: string[]): Directory {
  return new Directory(Paths.document, 'pictures', ...segments);
}

function getFile(communityId: string, path: string): File {
  return new File(getDirectory(communityId), path.replaceAll('/', '~'));
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export const pictureStorage: PictureStorage = {
  async listPaths(communityId) {
    const directory = getDirectory(communityId);
    return directory.exists ? directory.list().map((file) => file.name.replaceAll('~', '/')) : [];
  },

  async savePicture(communityId, path, response) {
    const bytes = new Uint8Array(await response.arrayBuffer());
    // Renamed when complete, so an interrupted write never counts as a saved picture.
    const partialFile = getFile(communityId, `${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    partialFile.rename(getFile(communityId, path).name);
  },

  async removePicture(communityId, path) {
    deleteIfPresent(getFile(communityId, path));
  },

  async getLocalUri(communityId, path) {
    const file = getFile(communityId, path);
    return file.exists ? file.uri : undefined;
  },

  async removeCommunity(communityId) {
    deleteIfPresent(getDirectory(communityId));
  },

  isLowOnSpace() {
    return Paths.availableDiskSpace < MIN_FREE_DISK_BYTES;
  },

  releaseSpace() {
    try {
      getDirectory().delete();
      return true;
    } catch {
      return false;
    }
  },
};
