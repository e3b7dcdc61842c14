import { checkNativeStyles } from './check-native-styles';
import { checkSentryExclusion } from './check-sentry';
import { exportApp } from './export-app';

for (const platform of ['android', 'ios']) {
  const outputDirectory = `dist/native/${platform}`;
  // With source maps, Hermes leaves its debug tables out of the bytecode, as it does in a Gradle release build.
  exportApp(['--platform', platform, '--source-maps', '--output-dir', outputDirectory]);
  checkNativeStyles(outputDirectory);
  checkSentryExclusion(outputDirectory, process.env.SENTRY_DSN);
}
