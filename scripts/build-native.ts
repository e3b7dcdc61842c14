import { checkSentryExclusion } from './check-sentry';
import { exportApp } from './export-app';

// One export per platform: with tree shaking, Expo fails with "Missing AST" on bundling a DOM component twice.
for (const platform of ['android', 'ios']) {
  const outputDirectory = `dist/native/${platform}`;
  // With source maps, Hermes leaves its debug tables out of the bytecode, as it does in a Gradle release build.
  exportApp(['--platform', platform, '--source-maps', '--output-dir', outputDirectory]);
  checkSentryExclusion(outputDirectory, process.env.SENTRY_DSN);
}
