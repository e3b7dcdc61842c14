import { getAppServices } from '../app-services';
import { pictureStorage } from './picture-storage';

const activeDownloads = new Map<string, { controller: AbortController; completion: Promise<void> }>();

async function updatePictures(communityId: string, paths: string[], signal: AbortSignal): Promise<void> {
  if (paths.length === 0) return pictureStorage.removeCommunity(communityId);

  const savedPaths = await pictureStorage.listPaths(communityId);
  for (const path of savedPaths.filter((savedPath) => !paths.includes(savedPath))) {
    await pictureStorage.removePicture(communityId, path);
  }
  for (const path of new Set(paths.filter((requiredPath) => !savedPaths.includes(requiredPath)))) {
    const response = await fetch(getAppServices().serverUrl + path, { signal });
    // A captive portal answers 200 with a page of its own.
    const isPicture = response.ok && response.headers.get('content-type')?.startsWith('image/');
    if (isPicture) await pictureStorage.savePicture(communityId, path, response);
  }
}

/**
 * Makes the saved pictures of `communityId` match `paths`, downloading in order. It supersedes any earlier call,
 * so an empty `paths` leaves nothing behind. Never rejects: the next sync fetches whatever is missing.
 */
export function syncPictures(communityId: string, paths: string[]): Promise<void> {
  const previous = activeDownloads.get(communityId);
  previous?.controller.abort();

  const controller = new AbortController();
  const completion = Promise.resolve(previous?.completion)
    .then(() => updatePictures(communityId, paths, controller.signal))
    .catch(() => undefined);
  activeDownloads.set(communityId, { controller, completion });
  return completion;
}

/** The saved copy if there is one, otherwise the server's address. */
export async function resolvePictureUri(communityId: string, path: string): Promise<string> {
  const localUri = await pictureStorage.getLocalUri(communityId, path).catch(() => undefined);
  return localUri ?? getAppServices().serverUrl + path;
}
