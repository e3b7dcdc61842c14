/**
 * Intercepts the exits that bypass the navigator. An unload shows the browser's own warning. Back and Forward are
 * undone and reported to `onHistoryExit`, which may resume them after removing the guard. Returns the removal function.
 */
export function guardBrowserExit(onHistoryExit: (resumeExit: () => void) => void): () => void {
  const controller = new AbortController();
  const guardedState: unknown = window.history.state;
  const guardedUrl = window.location.href;

  function handlePopState(event: PopStateEvent): void {
    event.stopImmediatePropagation();
    window.history.pushState(guardedState, '', guardedUrl);
    onHistoryExit(() => window.history.back());
  }

  // A capturing listener runs before the router's own.
  window.addEventListener('popstate', handlePopState, { capture: true, signal: controller.signal });
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: controller.signal });
  return () => controller.abort();
}
