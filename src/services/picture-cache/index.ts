import { MINUTE_MS } from '@domain/common/durations';

import { getAppServices } from '../app-services';
import { pictureStorage } from './picture-storage';

/** Far longer than an API timeout, because a picture is large and nothing waits for it. */
export const PICTURE_TIMEOUT_MS = MINUTE_MS;

interface PictureQueue {
  /** From the latest `syncPictures` call. An update with any other array has been superseded. */
  requiredPaths: string[];
  activeDownload?: { path: string; controller: AbortController };
  completion: Promise<void>;
}

const queuesByCommunityId = new Map<string, PictureQueue>();

async function downloadPicture(communityId: string, path: string, controller: AbortController): Promise<void> {
  const timer = setTimeout(() => controller.abort(), PICTURE_TIMEOUT_MS);
  try {
    const response = await fetch(getAppServices().serverUrl + path, { signal: controller.signal });
    // A captive portal answers 200 with a page of its own.
    const isPicture = response.ok && response.headers.get('content-type')?.startsWith('image/');
    if (isPicture) await pictureStorage.savePicture(communityId, path, response);
  } finally {
    clearTimeout(timer);
  }
}

async function updatePictures(communityId: string, paths: string[], queue: PictureQueue): Promise<void> {
  if (paths.length === 0) return pictureStorage.removeCommunity(communityId);

  const savedPaths = await pictureStorage.listPaths(communityId);
  for (const path of savedPaths.filter((savedPath) => !paths.includes(savedPath))) {
    await pictureStorage.removePicture(communityId, path);
  }
  for (const path of new Set(paths.filter((requiredPath) => !savedPaths.includes(requiredPath)))) {
    if (queue.requiredPaths !== paths || pictureStorage.isLowOnSpace()) return;
    queue.activeDownload = { path, controller: new AbortController() };
    // One picture that always fails must not block the rest.
    await downloadPicture(communityId, path, queue.activeDownload.controller).catch(() => undefined);
  }
}

/**
 * Makes the saved pictures of `communityId` match `paths`, downloading in order. It supersedes any earlier call, but
 * lets a download that is still required finish. Never rejects: the next sync fetches whatever is missing.
 */
export function syncPictures(communityId: string, paths: string[]): Promise<void> {
  const queue = queuesByCommunityId.get(communityId) ?? { requiredPaths: paths, completion: Promise.resolve() };
  queuesByCommunityId.set(communityId, queue);

  if (queue.activeDownload && !paths.includes(queue.activeDownload.path)) queue.activeDownload.controller.abort();
  queue.requiredPaths = paths;
  queue.completion = queue.completion.then(() => updatePictures(communityId, paths, queue)).catch(() => undefined);
  return queue.completion;
}

/** The saved copy if there is one, otherwise the server's address. */
export async function resolvePictureUri(communityId: string, path: string): Promise<string> {
  const localUri = await pictureStorage.getLocalUri(communityId, path).catch(() => undefined);
  return localUri ?? getAppServices().serverUrl + path;
}
