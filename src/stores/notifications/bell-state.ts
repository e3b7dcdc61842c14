import type { PermissionState } from '@/services/push-service';

export type BellState = 'on' | 'off' | 'blocked';

/** The bell is on only when an alert can really raise a notification. */
export function computeBellState(permission: PermissionState | undefined, follows: { alertsOn: boolean }[]): BellState {
  if (permission === 'blocked') return 'blocked';
  return permission === 'on' && follows.some((follow) => follow.alertsOn) ? 'on' : 'off';
}
