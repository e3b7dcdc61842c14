import type {
  DeliveryStatus,
  InstantAlerts,
  LocalNotification,
  NotificationTarget,
  PermissionState,
  PushPreferences,
  PushService,
} from '@/services/push-service';
import type { Alert } from '@domain/alerts/schema';
import { createEmitter } from '@push/emitter';

/** Records what the app asks of it, and emits alerts on demand. */
export class FakePushService implements PushService {
  permission: PermissionState = 'off';
  /** The user's answer to the system prompt. */
  promptResult: PermissionState = 'on';
  deliveryStatus: DeliveryStatus = { mode: 'periodic', isConnected: true };
  instantAlerts?: InstantAlerts;
  /** The notification tap that launches the app. */
  launchTarget?: NotificationTarget;
  isRegistered = false;
  tags: string[] = [];
  preferences: PushPreferences = {};
  /** The notifications on display. A repeat appears twice. */
  notifications: LocalNotification[] = [];

  private readonly alerts = createEmitter<Alert>();
  private readonly statusChanges = createEmitter();

  onAlert = this.alerts.subscribe;
  onStatusChange = this.statusChanges.subscribe;
  emitAlert = this.alerts.emit;

  setPermission(permission: PermissionState) {
    this.permission = permission;
    this.statusChanges.emit();
  }

  onNotificationOpen(listener: (target: NotificationTarget) => void) {
    if (this.launchTarget) listener(this.launchTarget);
    return () => undefined;
  }

  async getPermissionState() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'off') this.permission = this.promptResult;
    return this.permission;
  }

  async register(tags: string[], preferences?: PushPreferences) {
    this.isRegistered = true;
    await this.setTags(tags, preferences);
  }

  async setTags(communityIds: string[], preferences: PushPreferences = {}) {
    this.tags = communityIds;
    this.preferences = preferences;
  }

  async unregister() {
    this.isRegistered = false;
    await this.setTags([]);
  }

  async getDeliveryStatus() {
    return this.deliveryStatus;
  }

  async requestTestMessage() {
    if (!this.deliveryStatus.isConnected) throw new Error('deliveryStatus.isConnected is false.');
  }

  async showNotification(notification: LocalNotification) {
    if (this.permission === 'on') this.notifications.push(notification);
  }

  async dismissNotification(id: string) {
    this.notifications = this.notifications.filter((notification) => notification.id !== id);
  }

  async dismissAllNotifications() {
    this.notifications = [];
  }
}
