import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import zlib from 'node:zlib';

import { checkSentryExclusion } from './check-sentry';
import { exportApp, WEB_ENVIRONMENT } from './export-app';
import { writeServiceWorker } from './write-service-worker';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|wasm|webmanifest)$/;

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
  exportApp(['--platform', 'web', '--output-dir', options.output], WEB_ENVIRONMENT);
  checkSentryExclusion(options.output, process.env.SENTRY_DSN);
  await writeServiceWorker(options.output);
  if (!options.uncompressed) await compressFiles(options.output);
}

void buildWeb();
