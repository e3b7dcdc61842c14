import { z } from 'zod/v3';
import { create } from 'zustand';

import { getPushService } from '@/services/app-services';
import type { DeliveryStatus, PermissionState } from '@/services/push-service';

import { createPersistedStore } from '../common/persisted-store';
import { useFollowsStore } from '../follows/store';
import { type BellState, computeBellState } from './bell-state';

interface NotificationsState {
  /** Undefined until the system has first answered, like `delivery`. */
  permission?: PermissionState;
  delivery?: DeliveryStatus;
  isBatteryOptimized: boolean;
  isSheetOpen: boolean;
}

export const useNotificationsStore = create<NotificationsState>(() => ({
  isBatteryOptimized: false,
  isSheetOpen: false,
}));

export const DEFAULT_NOTIFICATION_SETTINGS = { isOfferAnswered: false, isInstantAlertsOn: false };

export const useNotificationSettingsStore = createPersistedStore(
  'notification-settings',
  z.object({ isOfferAnswered: z.boolean(), isInstantAlertsOn: z.boolean() }),
  DEFAULT_NOTIFICATION_SETTINGS
);

export async function refreshNotificationStatus(): Promise<void> {
  const pushService = getPushService();
  const [permission, delivery, isBatteryOptimized = false] = await Promise.all([
    pushService.getPermissionState(),
    pushService.getDeliveryStatus(),
    pushService.instantAlerts?.isBatteryOptimized(),
  ]);
  useNotificationsStore.setState({ permission, delivery, isBatteryOptimized });
}

export function usePermissionState(): PermissionState | undefined {
  return useNotificationsStore((state) => state.permission);
}

export function useBellState(): BellState {
  const permission = usePermissionState();
  return useFollowsStore((state) => computeBellState(permission, state.follows));
}
