import type { BrowserContext, Page } from '@playwright/test';

/** Changes the permission as the browser's site settings do. Playwright's own API cannot deny. */
export async function setNotificationPermission(page: Page, origin: string, setting: PermissionState) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    browserContextId: targetInfo.browserContextId,
    origin,
    permission: { name: 'notifications' },
    setting,
  });
}

/** Returns a live list of the title of every notification that any tab raises. The real APIs are still called. */
export async function recordNotifications(context: BrowserContext) {
  const titles: string[] = [];
  await context.exposeFunction('recordNotification', (title: string) => titles.push(title));
  await context.addInitScript(`if (isSecureContext) {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
      recordNotification(title);
      return showNotification.call(this, title, options);
    };
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        recordNotification(title);
      }
    };
  }`);
  return titles;
}

/** The notifications that Chromium is displaying for the service worker. */
export function listDisplayedTitles(page: Page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map((notification) => notification.title);
  });
}

/** Headless Chromium keeps every tab visible, so this reports the tab as hidden to the page. */
export async function hideTab(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** Dispatches a click on the displayed notification to the real service worker. */
export async function clickNotification(context: BrowserContext) {
  const [serviceWorker] = context.serviceWorkers();
  await serviceWorker.evaluate(`(async () => {
    const [notification] = await self.registration.getNotifications();
    const event = new NotificationEvent('notificationclick', { notification });
    // A synthetic event may neither extend its lifetime nor focus a window.
    event.waitUntil = (promise) => promise.catch(() => undefined);
    self.dispatchEvent(event);
  })()`);
}
