let activePopStateHandler: ((event: PopStateEvent) => void) | undefined;

/** Call before the router mounts. Chromium runs window listeners in registration order, even capturing ones. */
export function installHistoryListener(): void {
  window.addEventListener('popstate', (event) => activePopStateHandler?.(event));
}

function warnBeforeUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/**
 * Intercepts the exits that bypass the navigator. An unload shows the browser's own warning. Back and Forward are
 * undone and reported to `onHistoryExit`, which may resume them after removing the guard. Returns the removal function.
 */
export function guardBrowserExit(onHistoryExit: (resumeExit: () => void) => void): () => void {
  const guardedState: unknown = window.history.state;
  const guardedUrl = window.location.href;

  activePopStateHandler = (event) => {
    event.stopImmediatePropagation();
    window.history.pushState(guardedState, '', guardedUrl);
    onHistoryExit(() => window.history.back());
  };
  window.addEventListener('beforeunload', warnBeforeUnload);

  return () => {
    activePopStateHandler = undefined;
    window.removeEventListener('beforeunload', warnBeforeUnload);
  };
}
