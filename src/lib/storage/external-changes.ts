import { Platform } from 'react-native';

/** Calls `listener` when another browser tab changes a key containing `keyPrefix`. A phone runs one instance. */
export function subscribeToExternalChanges(keyPrefix: string, listener: () => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', (event) => {
    if (event.key === null || event.key.includes(keyPrefix)) listener();
  });
}
