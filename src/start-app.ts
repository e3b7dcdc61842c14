import './global.css';
import './lib/i18n';

import { registerRootComponent } from 'expo';

import { AppRoot } from './app-root';
import { registerAppCache } from './services/app-cache';
import { type AppServices, setAppServices } from './services/app-services';
import { installHistoryListener } from './services/browser-exit-guard';
import { startCrashReporting } from './services/crash-reporting';
import { startAlertDelivery } from './stores/notifications/start-delivery';

/** Called once by an entry point, with the services that it chooses. */
export function startApp(services: AppServices): void {
  startCrashReporting();
  setAppServices(services);
  startAlertDelivery();
  installHistoryListener();
  registerRootComponent(AppRoot);
  registerAppCache();
}
