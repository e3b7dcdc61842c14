import path from 'node:path';

import { generateSW } from 'workbox-build';

import { SERVER_PATH_PATTERN } from '@domain/common/server-paths';

/** Writes sw.js for the web build in `outputDirectory`. docs/offline.md describes how it updates. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    // The manager area and the QR decoder (.wasm) are left out: both are of use only with a connection.
    globPatterns: ['**/*.{css,html,ico,js,png,webmanifest,woff2}'],
    globIgnores: ['**/manager-*', '**/node_modules/**', '*-worker.js', 'icons/*-512.png'],
    swDest: path.join(outputDirectory, 'sw.js'),
    importScripts: ['/notification-worker.js', '/release-worker.js'],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATH_PATTERN],
    dontCacheBustURLsMatching: /^_expo\//,
    // Serves the previous release's chunks, which public/release-worker.js copies into this cache.
    runtimeCaching: [
      {
        urlPattern: /\/_expo\//,
        handler: 'CacheFirst',
        // Never stores a network response, which could be a captive portal's page.
        options: { cacheName: 'chunks', plugins: [{ cacheWillUpdate: () => Promise.resolve(null) }] },
      },
    ],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    // A waiting worker would never activate for someone who keeps a tab open for alerts.
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Service worker generation failed:\n${warnings.join('\n')}`);
}
