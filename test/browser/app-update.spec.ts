import { cp, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { startTestServer } from '@test/server/test-server';

import { expect, test as baseTest, WEB_DIRECTORY } from './support/fixtures';
import { openAsFollower, relaunchOffline } from './support/resident';

const CHUNK_DIRECTORY = '_expo/static/js/web';
const NEXT_HASH_PREFIX = 'ffffffff';

// Each test serves its own copy of the build, which it can replace with a new release.
const test = baseTest.extend<{ webDirectory: string }>({
  webDirectory: async ({}, provide, testInfo) => {
    const webDirectory = testInfo.outputPath('web');
    await cp(WEB_DIRECTORY, webDirectory, { recursive: true, filter: (source) => !/\.(br|gz)$/.test(source) });
    await provide(webDirectory);
  },
  server: async ({ webDirectory }, provide) => {
    const server = await startTestServer({ settings: { webDirectory } });
    await provide(server);
    await server.close();
  },
});

function replaceChunkHashes(text: string) {
  return text.replace(/-[0-9a-f]{8}([0-9a-f]{24}\.js)/g, `-${NEXT_HASH_PREFIX}$1`);
}

/** Gives every chunk and index.html a new hash, as a build would, and removes the old chunks. Returns the new paths. */
async function publishNextRelease(webDirectory: string) {
  const chunkDirectory = path.join(webDirectory, CHUNK_DIRECTORY);
  const chunkPaths = (await readdir(chunkDirectory)).map((name) => path.join(chunkDirectory, name));
  for (const filePath of [...chunkPaths, path.join(webDirectory, 'index.html'), path.join(webDirectory, 'sw.js')]) {
    const content = replaceChunkHashes(await readFile(filePath, 'utf8'));
    await writeFile(filePath, content.replace('url:"index.html",revision:"', `$&${NEXT_HASH_PREFIX}`));
    await rename(filePath, replaceChunkHashes(filePath));
  }
  return chunkPaths.map(replaceChunkHashes);
}

/** Checks for a release, and resolves with the final state of its service worker. */
function installUpdate(page: Page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting ?? registration.active;
    while (!['activated', 'redundant'].includes(worker.state)) {
      await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
    }
    return worker.state;
  });
}

function locateNextReleaseScript(page: Page) {
  return page.locator(`body script[src*="index-${NEXT_HASH_PREFIX}"]`);
}

async function expectLazyScreenToOpen(page: Page) {
  // The HTTP cache could otherwise supply a chunk that the service worker lacks.
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(page.getByRole('heading', { name: 'No upcoming events yet' })).toBeVisible();
}

test.beforeEach(async ({ page, village }) => {
  await openAsFollower(page, [village.community], '/prepare');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
});

test('every resident chunk is precached, but not the manager area or the QR decoder', async ({
  page,
  village,
  webDirectory,
}) => {
  const cachedNames = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys()).find((name) => name.includes('precache')));
    return (await cache.keys()).map((request) => new URL(request.url).pathname.split('/').at(-1));
  });
  const chunkNames = await readdir(path.join(webDirectory, CHUNK_DIRECTORY));
  const expected = chunkNames.filter((name) => !name.startsWith('manager-'));
  expect(cachedNames.filter((name) => /\.(js|wasm)$/.test(name)).sort()).toEqual(expected.sort());

  await relaunchOffline(page, village.community);
  await expectLazyScreenToOpen(page);
});

test('Chromium parses the manifest, and its icons exist', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const icon of JSON.parse(data).icons) await expect(await page.request.get(icon.src)).toBeOK();
});

test('a half-downloaded update leaves the installed release working offline', async ({
  page,
  village,
  webDirectory,
}) => {
  const missingChunkPath = (await publishNextRelease(webDirectory)).find((chunkPath) =>
    chunkPath.includes('events-screen')
  );
  await rename(missingChunkPath, `${missingChunkPath}.missing`);
  expect(await installUpdate(page)).toBe('redundant');

  await relaunchOffline(page, village.community);
  await expect(page.getByRole('button', { name: /^Flooding/ })).toBeVisible();
  await expect(locateNextReleaseScript(page)).toHaveCount(0);
  await expectLazyScreenToOpen(page);
});

test('after an update, an open tab keeps its chunks offline and the next launch is the new release', async ({
  page,
  context,
  webDirectory,
}) => {
  await publishNextRelease(webDirectory);
  expect(await installUpdate(page)).toBe('activated');
  await context.setOffline(true);

  await expectLazyScreenToOpen(page);
  await expect(locateNextReleaseScript(page)).toHaveCount(0);

  await page.goto('/prepare');
  await expect(locateNextReleaseScript(page)).toHaveCount(1);
  await expect(page.getByRole('button', { name: /^Flooding/ })).toContainText('Available offline');
});

test('an old tab reloads into the new release when its manager chunk is gone from the server', async ({
  page,
  webDirectory,
  browserProblems,
}) => {
  await publishNextRelease(webDirectory);
  await page.goto('/manage');

  await expect(locateNextReleaseScript(page)).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  // Chromium logs the failed load.
  expect(browserProblems.splice(0)).toEqual([expect.stringContaining('/manager-')]);
});
