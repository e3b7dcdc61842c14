let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

export function startCrashReporting(): void {
  // The bundler inlines this value, so a build with no DSN omits the import and all of Sentry.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter = import('./sentry').then(
      ({ startSentry }) => startSentry(dsn),
      // On the web this is a download, which can fail.
      () => undefined
    );
  }
}

/** Logs an unexpected error, and sends it to Sentry if the build has a DSN. */
export function reportError(error: unknown): void {
  console.error(error);
  void reporter?.then((captureError) => captureError?.(error));
}
