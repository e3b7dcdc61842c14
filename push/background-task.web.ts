import type { DeliveryMode } from '@/services/push-service';

/** A closed page can be woken only by Web Push, which passes through the browser maker's relay. */
export async function setBackgroundTaskEnabled(_isEnabled: boolean): Promise<void> {}

export async function getBackgroundMode(): Promise<DeliveryMode> {
  return 'browser';
}
