import { useSyncExternalStore } from 'react';

const DARK_SCHEME_QUERY = '(prefers-color-scheme: dark)';

function subscribeToColorScheme(listener: () => void): () => void {
  const queryList = window.matchMedia(DARK_SCHEME_QUERY);
  queryList.addEventListener('change', listener);
  return () => queryList.removeEventListener('change', listener);
}

function getColorScheme(): 'light' | 'dark' {
  return window.matchMedia(DARK_SCHEME_QUERY).matches ? 'dark' : 'light';
}

/**
 * react-native-web's `useColorScheme` reads `matches` from its subscribed query list on every render, and a read
 * just after a change can make Chromium skip that list's event. The list subscribed to here is never read.
 */
export function useSystemColorScheme(): 'light' | 'dark' {
  return useSyncExternalStore(subscribeToColorScheme, getColorScheme);
}
