import type { PermissionState } from '@/services/push-service';

import type { FollowedCommunity } from '../follows/store';

export type BellState = 'on' | 'off' | 'blocked';

type FollowFlags = Pick<FollowedCommunity, 'alertsOn' | 'isDeleted'>;

export function canRaiseAlerts({ alertsOn, isDeleted }: FollowFlags): boolean {
  return alertsOn && !isDeleted;
}

/** The bell is on only when an alert can really raise a notification. */
export function computeBellState(permission: PermissionState | undefined, follows: FollowFlags[]): BellState {
  if (permission === 'blocked') return 'blocked';
  return permission === 'on' && follows.some(canRaiseAlerts) ? 'on' : 'off';
}
