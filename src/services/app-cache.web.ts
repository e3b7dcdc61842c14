import { HOUR_MS } from '@domain/common/durations';

const UPDATE_INTERVAL_MS = HOUR_MS;
const BUNDLE_PATH_PREFIX = '/_expo/';

/** Installs the newest release. Resolves once it is active, or has failed to download. */
async function updateServiceWorker(): Promise<void> {
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  try {
    const registration = await navigator.serviceWorker.register('/sw.js');
    if (navigator.onLine && !registration.installing) await registration.update();
    const worker = registration.installing ?? registration.waiting;
    while (worker && worker.state !== 'activated' && worker.state !== 'redundant') {
      await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
    }
  } catch {
    // The installed release keeps working, and the next call retries.
  }
}

/** Registers the service worker that lets the release build relaunch offline, and keeps it up to date. */
export function registerAppCache(): void {
  window.addEventListener('load', updateServiceWorker);
  window.addEventListener('online', updateServiceWorker);
  setInterval(updateServiceWorker, UPDATE_INTERVAL_MS);
}

/** Asks the browser not to purge saved content when the device runs low on space. */
export function requestPersistentStorage(): void {
  navigator.storage?.persist().catch(() => undefined);
}

/** Reloads the page if a newer release has replaced the running one. Call it when a chunk fails to load. */
export async function reloadIfOutdated(): Promise<void> {
  await updateServiceWorker();
  const latestHtml = await fetch('/index.html')
    .then((response) => response.text())
    .catch(() => '');
  // An error page or a captive portal names no bundle.
  if (!latestHtml.includes(BUNDLE_PATH_PREFIX)) return;

  const scripts = Array.from(document.querySelectorAll<HTMLScriptElement>(`body script[src^="${BUNDLE_PATH_PREFIX}"]`));
  if (scripts.some((script) => !latestHtml.includes(new URL(script.src).pathname))) window.location.reload();
}
