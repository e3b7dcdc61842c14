import type { PictureStorage } from './types';

const objectUrlsByPath = new Map<string, string>();

function getCacheName(communityId: string): string {
  return `pictures-${communityId}`;
}

export const pictureStorage: PictureStorage = {
  async listPaths(communityId) {
    const cache = await caches.open(getCacheName(communityId));
    return (await cache.keys()).map((request) => new URL(request.url).pathname);
  },

  async savePicture(communityId, path, response) {
    const cache = await caches.open(getCacheName(communityId));
    await cache.put(path, response);
  },

  async removePicture(communityId, path) {
    const cache = await caches.open(getCacheName(communityId));
    await cache.delete(path);
  },

  async getLocalUri(communityId, path) {
    if (!objectUrlsByPath.has(path)) {
      const response = await caches.match(path, { cacheName: getCacheName(communityId) });
      if (response) objectUrlsByPath.set(path, URL.createObjectURL(await response.blob()));
    }
    return objectUrlsByPath.get(path);
  },

  async removeCommunity(communityId) {
    await caches.delete(getCacheName(communityId));
  },

  // Cache Storage does not count against the localStorage quota.
  isLowOnSpace: () => false,
  releaseSpace: () => false,
};
