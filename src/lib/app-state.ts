import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}
