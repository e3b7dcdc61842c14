import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import zlib from 'node:zlib';

import { generateSW } from 'workbox-build';

import { SERVER_PATH_PATTERN } from '@domain/common/server-paths';

import { exportApp } from './export-app';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|wasm|webmanifest)$/;

async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{css,html,ico,js,png,webmanifest,woff2}'],
    swDest: path.join(outputDirectory, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATH_PATTERN],
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Service worker generation failed:\n${warnings.join('\n')}`);
}

/** Writes the .gz and .br files that the server sends as they are. */
async function compressFiles(outputDirectory: string): Promise<void> {
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const filePaths = fileNames
    .filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))
    .map((name) => path.join(outputDirectory, name));
  await Promise.all(
    filePaths.map(async (filePath) => {
      const content = await readFile(filePath);
      await writeFile(`${filePath}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
      await writeFile(`${filePath}.br`, await promisify(zlib.brotliCompress)(content));
    })
  );
}

async function buildWeb(): Promise<void> {
  const { values: options } = parseArgs({
    options: { output: { type: 'string', default: 'dist/web' }, uncompressed: { type: 'boolean' } },
  });
  exportApp(['--platform', 'web', '--output-dir', options.output], { BUILD_TARGET: 'web' });
  await writeServiceWorker(options.output);
  if (!options.uncompressed) await compressFiles(options.output);
}

void buildWeb();
