import type {
  DeviceNotifications,
  LocalNotification,
  NotificationTarget,
  PermissionState,
  Unsubscribe,
} from '@/services/push-service';
import { MINUTE_MS } from '@domain/common/durations';

import { parseNotificationTarget } from './notification-target';

const STATE_BY_PERMISSION = { granted: 'on', default: 'off', denied: 'blocked' } as const;
/** localStorage reaches other tabs asynchronously, so the lock must outlast the write of the history. */
const LOCK_DURATION_MS = MINUTE_MS;

/** Notifications raised with no service worker, which the browser offers no way to list. */
const pageNotifications = new Map<string, Notification>();

let openListener: ((target: NotificationTarget) => void) | undefined;
/** A click that arrived before the navigator was mounted. */
let pendingTarget: NotificationTarget | undefined;

function readPermissionState(): PermissionState {
  const isSupported = 'Notification' in window && 'serviceWorker' in navigator && 'locks' in navigator;
  return isSupported ? STATE_BY_PERMISSION[Notification.permission] : 'unsupported';
}

function handleClick(data: unknown): void {
  const target = parseNotificationTarget(data);
  if (!target) return;
  if (openListener) openListener(target);
  else pendingTarget = target;
}

async function displayNotification({ id, channel, title, body, target }: LocalNotification): Promise<void> {
  const options: NotificationOptions = {
    body,
    tag: id,
    data: target,
    icon: '/icons/icon-192.png',
    requireInteraction: channel === 'urgent',
    silent: channel === 'news',
  };
  // Android Chrome and iOS display notifications only through a service worker.
  const registration = await navigator.serviceWorker.getRegistration();
  if (registration?.active) return registration.showNotification(title, options);

  const notification = new Notification(title, options);
  pageNotifications.set(id, notification);
  notification.onclose = () => pageNotifications.delete(id);
  notification.onclick = () => {
    notification.close();
    window.focus();
    handleClick(target);
  };
}

/** Displays `notification` unless another tab holds its lock. A failure releases the lock at once. */
function displayInOneTab(notification: LocalNotification): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(`notification/${notification.id}`, { ifAvailable: true }, async (lock) => {
        if (!lock) return resolve();
        await displayNotification(notification);
        resolve();
        await new Promise((release) => setTimeout(release, LOCK_DURATION_MS));
      })
      .catch(reject);
  });
}

async function listNotifications(): Promise<Notification[]> {
  if (readPermissionState() !== 'on') return [];
  const registration = await navigator.serviceWorker.getRegistration();
  return [...pageNotifications.values(), ...((await registration?.getNotifications()) ?? [])];
}

/** A browser's permission can change from the address bar, with no resume. */
export function subscribeToPermissionChanges(listener: () => void): Unsubscribe {
  const controller = new AbortController();
  navigator.permissions?.query({ name: 'notifications' }).then(
    (status) => status.addEventListener('change', listener, { signal: controller.signal }),
    // A browser with no Notification API rejects the name.
    () => undefined
  );
  return () => controller.abort();
}

export function createDeviceNotifications(): DeviceNotifications {
  // Posted by public/notification-worker.js.
  navigator.serviceWorker?.addEventListener('message', (event) => handleClick(event.data?.notificationTarget));

  return {
    getPermissionState: async () => readPermissionState(),

    async requestPermission() {
      if (readPermissionState() === 'off') await Notification.requestPermission();
      return readPermissionState();
    },

    async showNotification(notification) {
      if (readPermissionState() === 'on') await displayInOneTab(notification);
    },

    async dismissNotification(id) {
      (await listNotifications()).find((notification) => notification.tag === id)?.close();
    },

    async dismissAllNotifications() {
      (await listNotifications()).forEach((notification) => notification.close());
    },

    onNotificationOpen(listener) {
      openListener = listener;
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = undefined;
      return () => {
        openListener = undefined;
      };
    },
  };
}
