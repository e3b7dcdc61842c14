export { RootErrorBoundary as ErrorBoundary } from '@/components/navigation/root-error-boundary';
export { RootLayout as default } from '@/components/navigation/root-layout';

// A screen opened by a link has the tabs beneath it, so Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
