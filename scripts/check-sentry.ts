import { findBundle } from './find-bundle';

const BUNDLE_FILE_PATTERN = /\.(hbc|js)$/;
/** The name of the SDK's global object, which survives minification and compilation to bytecode. */
const SENTRY_MARKER = '__SENTRY__';

/** Throws if `sentryDsn` is unset and a bundle in `outputDirectory` contains Sentry's SDK. */
export function checkSentryExclusion(outputDirectory: string, sentryDsn: string | undefined): void {
  if (sentryDsn) return;
  const bundleName = findBundle(outputDirectory, BUNDLE_FILE_PATTERN, (content) => content.includes(SENTRY_MARKER));
  if (bundleName) throw new Error(`SENTRY_DSN is not in the environment, but ${bundleName} contains Sentry's SDK.`);
}
