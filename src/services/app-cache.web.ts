/** Registers the service worker that lets the release build relaunch offline. */
export function registerAppCache(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    // Fails when offline; the next launch registers it.
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  });
}
