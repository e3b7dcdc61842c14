import type { Alert, AlertSeverity } from '@domain/alerts/schema';
import type { SubscriptionInput } from '@domain/subscriptions/input';

export type Unsubscribe = () => void;

/** `off` means that permission has not been asked. `unsupported` is a browser with no Notification API. */
export type PermissionState = 'on' | 'off' | 'blocked' | 'unsupported';

/** Keyed by community ID. */
export type PushPreferences = SubscriptionInput['preferences'];

export type NotificationChannel = AlertSeverity | 'news';

/** The item that a tap on a notification opens. */
export interface NotificationTarget {
  communityId: string;
  kind: 'alerts' | 'news' | 'events';
  itemId: string;
}

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target?: NotificationTarget;
}

/** How alerts arrive while the app is not on screen. With `foreground` they do not. */
export type DeliveryMode = 'instant' | 'periodic' | 'browser' | 'foreground';

export interface DeliveryStatus {
  mode: DeliveryMode;
  isConnected: boolean;
}

/** The operating system's or browser's notifications. */
export interface DeviceNotifications {
  getPermissionState(): Promise<PermissionState>;
  /** Shows the system prompt. Browsers require the call to be made directly from a press. */
  requestPermission(): Promise<PermissionState>;
  /** Displays nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onNotificationOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

/** Android's foreground service, which keeps the connection open in the background. */
export interface InstantAlerts {
  setEnabled(isEnabled: boolean): Promise<void>;
  isBatteryOptimized(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}

export interface PushService extends DeviceNotifications {
  /** Starts delivery for the community IDs in `tags`. Called on the first Follow and at each later launch. */
  register(tags: string[], preferences?: PushPreferences): Promise<void>;
  /** Needs no connection: the service retries until the change is stored. */
  setTags(communityIds: string[], preferences?: PushPreferences): Promise<void>;
  unregister(): Promise<void>;
  /** Reports new and withdrawn alerts. An alert may be reported more than once. */
  onAlert(listener: (alert: Alert) => void): Unsubscribe;
  getDeliveryStatus(): Promise<DeliveryStatus>;
  /** Fires when the permission state or the delivery status may have changed. */
  onStatusChange(listener: () => void): Unsubscribe;
  /** Resolves when a test message from the server has reached this device, and rejects otherwise. */
  requestTestMessage(): Promise<void>;
  /** Undefined where the platform has no foreground service. */
  instantAlerts?: InstantAlerts;
}
