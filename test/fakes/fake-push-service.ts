import type {
  DeliveryStatus,
  LocalNotification,
  NotificationTarget,
  PermissionState,
  PushPreferences,
  PushService,
} from '@/services/push-service';
import type { Alert } from '@domain/alerts/schema';
import { createEmitter } from '@push/emitter';

/** Records what the app asks of it, and emits alerts and taps on demand. */
export class FakePushService implements PushService {
  permission: PermissionState = 'off';
  /** The user's answer to the system prompt. */
  promptResult: PermissionState = 'on';
  deliveryStatus: DeliveryStatus = { mode: 'periodic', isConnected: true };
  isRegistered = false;
  tags: string[] = [];
  preferences: PushPreferences = {};
  /** The notifications on display. A repeat appears twice. */
  notifications: LocalNotification[] = [];

  private readonly alerts = createEmitter<Alert>();
  private readonly taps = createEmitter<NotificationTarget>();
  private readonly statusChanges = createEmitter();

  onAlert = this.alerts.subscribe;
  onNotificationOpen = this.taps.subscribe;
  onStatusChange = this.statusChanges.subscribe;
  emitAlert = this.alerts.emit;
  emitNotificationOpen = this.taps.emit;

  setPermission(permission: PermissionState) {
    this.permission = permission;
    this.statusChanges.emit();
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
