import type { PushService } from './push-service';

export interface AppServices {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  pushService: PushService;
}

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices was called before setAppServices.');
  return appServices;
}

export function getPushService(): PushService {
  return getAppServices().pushService;
}
