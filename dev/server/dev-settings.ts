import { loadSettings, type Settings } from '@server/settings';

export const ALL_INTERFACES_HOST = '0.0.0.0';

/** The server's settings with development defaults. An empty variable counts as unset. */
export function loadDevSettings(environment: Record<string, string | undefined>): Settings {
  return loadSettings({
    ...environment,
    // A phone on the same network must be able to connect.
    HOST: environment.HOST || ALL_INTERFACES_HOST,
    DATA_DIR: environment.DATA_DIR || 'dev/data',
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
  });
}
