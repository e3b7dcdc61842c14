import type { MMKV } from 'react-native-mmkv';

import { storage } from './index';

/** A browser has no keychain, and does not sync localStorage between devices. */
export function getPrivateStorage(): MMKV {
  return storage;
}
