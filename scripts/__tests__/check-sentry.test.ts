import path from 'node:path';

import { buildSync } from 'esbuild';

import { setUpTemporaryDirectories } from '@test/server/temporary-directory';

import { checkSentryExclusion } from '../check-sentry';

const createDirectory = setUpTemporaryDirectories();
let outputDirectory: string;

beforeEach(() => {
  outputDirectory = createDirectory();
});

function writeBundle(contents: string) {
  const outfile = path.join(outputDirectory, 'js/index.js');
  buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, minify: true, outfile });
}

const SOURCE_WITH_SENTRY = "import { captureException } from '@sentry/core'; captureException(new Error());";

test('a bundle that contains Sentry fails a build with no DSN', () => {
  writeBundle(SOURCE_WITH_SENTRY);
  expect(() => checkSentryExclusion(outputDirectory, undefined)).toThrow(/index\.js contains Sentry/);
});

test('a bundle that contains Sentry passes a build with a DSN', () => {
  writeBundle(SOURCE_WITH_SENTRY);
  expect(() => checkSentryExclusion(outputDirectory, 'https://key@sentry.example/1')).not.toThrow();
});

test('a bundle without Sentry passes a build with no DSN', () => {
  writeBundle('console.error(new Error());');
  expect(() => checkSentryExclusion(outputDirectory, undefined)).not.toThrow();
});
