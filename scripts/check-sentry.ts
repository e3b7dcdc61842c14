import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_FILE_PATTERN = /\.(hbc|js)$/;
/** The name of the SDK's global object, which survives minification and compilation to bytecode. */
const SENTRY_MARKER = '__SENTRY__';

/** Throws if `sentryDsn` is unset and a bundle in `outputDirectory` contains Sentry's SDK. */
export function checkSentryExclusion(outputDirectory: string, sentryDsn: string | undefined): void {
  if (sentryDsn) return;
  const bundleName = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => BUNDLE_FILE_PATTERN.test(name))
    .find((name) => readFileSync(path.join(outputDirectory, name)).includes(SENTRY_MARKER));
  if (bundleName) throw new Error(`SENTRY_DSN is not in the environment, but ${bundleName} contains Sentry's SDK.`);
}
