import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// An explicit context lets the entry point in dev/, a separate Expo project, load the same routes.
const routeContext = require.context('./app', true, /\.tsx?$/);

export function AppRoot(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}
