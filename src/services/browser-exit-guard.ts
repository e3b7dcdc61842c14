// A phone has no browser history or page unload: every exit passes through the navigator.

export function installHistoryListener(): void {}

export function guardBrowserExit(_onHistoryExit: (resumeExit: () => void) => void): () => void {
  return () => undefined;
}
