import type { Page } from '@playwright/test';

import type { Community } from '@domain/communities/schema';
import { CONTENT_KINDS } from '@domain/sync/content-kinds';

const STORAGE_PREFIX = 'bellcote\\';

/** Writes values in the app's storage format before the app starts. */
export async function seedStorage(page: Page, values: Record<string, unknown>) {
  await page.goto('/health');
  const entries = Object.entries(values).map(([key, value]) => [
    STORAGE_PREFIX + key,
    JSON.stringify({ version: 1, value }),
  ]);
  await page.evaluate((pairs) => pairs.forEach(([key, json]) => localStorage.setItem(key, json)), entries);
}

/** Opens `path` as a resident who already follows `communities`, the first of them selected. */
export async function openAsFollower(page: Page, communities: Community[], path = '/') {
  const follows = communities.map((community, index) => ({
    communityId: community.id,
    followedAt: new Date(Date.now() - communities.length + index).toISOString(),
    alertsOn: true,
    newsOn: false,
    community,
    communityRevision: 'seeded',
    isDeleted: false,
  }));
  await seedStorage(page, Object.fromEntries(follows.map((follow) => [`follow/${follow.communityId}`, follow])));
  await page.goto(path);
}

/** Waits until the app and `community` are saved, then cuts the network and reloads. */
export async function relaunchOffline(page: Page, community: Community) {
  const cacheKeys = [...CONTENT_KINDS, 'outline'].map((kind) => `${STORAGE_PREFIX}cache/${kind}/${community.id}`);
  await page.waitForFunction(
    (keys) => navigator.serviceWorker.controller !== null && keys.every((key) => key in localStorage),
    cacheKeys
  );
  await page.context().setOffline(true);
  await page.reload();
}
