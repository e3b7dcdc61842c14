import { checkSentryExclusion } from './check-sentry';
import { exportApp } from './export-app';

const OUTPUT_DIRECTORY = 'dist/native';

// With source maps, Hermes leaves its debug tables out of the bytecode, as it does in a Gradle release build.
exportApp(['--platform', 'android', '--platform', 'ios', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
checkSentryExclusion(OUTPUT_DIRECTORY, process.env.SENTRY_DSN);
