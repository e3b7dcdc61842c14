import { router } from 'expo-router';

import { getPushService } from '@/services/app-services';
import type { NotificationTarget, Unsubscribe } from '@/services/push-service';

import { getFollow, selectCommunity } from '../follows/store';
import { closeNotificationSheet } from './actions';

function openTarget({ communityId, kind, itemId }: NotificationTarget): void {
  if (!getFollow(communityId)) return;
  closeNotificationSheet();
  selectCommunity(communityId);
  router.navigate(`/${kind}/${itemId}`);
}

/** Opens the item behind each tapped notification. Call it once the navigator is mounted. */
export function startNotificationRouting(): Unsubscribe {
  return getPushService().onNotificationOpen(openTarget);
}
