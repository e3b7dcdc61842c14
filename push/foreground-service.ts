import type { ForegroundService } from './foreground-service-types';

/** Only Android has foreground services. */
export function createForegroundService(_onRunningChange: () => void): ForegroundService | undefined {
  return undefined;
}
