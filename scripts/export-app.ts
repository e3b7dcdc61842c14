import { execFileSync } from 'node:child_process';

// Tree shaking is for the web only: in a phone bundle it discards NativeWind's stylesheet.
export const WEB_ENVIRONMENT = {
  BUILD_TARGET: 'web',
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

/** Runs `expo export` without contacting Expo's services. */
export function exportApp(exportArguments: string[], environment: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      ...environment,
    },
  });
}
