/* Imported by the generated service worker. See docs/offline.md. */

// scripts/write-service-worker.ts reads chunks from the cache of this name.
const CHUNK_CACHE_NAME = 'chunks';

/** Copies the installed release's chunks, which activation deletes, so that its open tabs can still load them. */
async function retainInstalledChunks() {
  await caches.delete(CHUNK_CACHE_NAME);
  const precacheName = (await caches.keys()).find((name) => name.includes('-precache-'));
  const precache = await caches.open(precacheName);
  const chunkCache = await caches.open(CHUNK_CACHE_NAME);
  for (const request of await precache.keys()) {
    if (request.url.includes('/_expo/')) await chunkCache.put(request, await precache.match(request));
  }
}

self.addEventListener('install', (event) => {
  // A failed copy must not block the update: a tab that cannot load a chunk reloads instead.
  if (self.registration.active) event.waitUntil(retainInstalledChunks().catch(() => undefined));
});
