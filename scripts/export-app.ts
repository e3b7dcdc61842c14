import { execFileSync } from 'node:child_process';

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
