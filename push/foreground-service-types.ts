import type { InstantAlerts } from '@/services/push-service';

export interface ForegroundService extends InstantAlerts {
  isRunning(): boolean;
}
