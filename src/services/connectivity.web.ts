/** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportState, { signal: controller.signal });
  window.addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}
