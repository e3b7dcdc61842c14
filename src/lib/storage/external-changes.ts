import { Platform } from 'react-native';

import { storage } from './index';

/**
 * Calls `listener` when another browser tab changes a key that starts with `keyPrefix`. `changedKey` is undefined
 * when all of storage was cleared. A phone runs one instance, so nothing happens there.
 */
export function subscribeToExternalChanges(keyPrefix: string, listener: (changedKey?: string) => void): void {
  if (Platform.OS !== 'web') return;
  const namespace = `${storage.id}\\`;
  window.addEventListener('storage', ({ key }) => {
    if (key === null) listener();
    else if (key.startsWith(namespace + keyPrefix)) listener(key.slice(namespace.length));
  });
}
