import { createMMKV, type MMKV } from 'react-native-mmkv';
import { z } from 'zod/v3';

import { integerSchema, type Schema } from '@domain/common/schema';

import { migrateStoredValue, STORAGE_VERSION } from './migrations';

// MMKV's default discards the whole file after a torn write, such as a battery dying mid-save.
export const storage = createMMKV({ id: 'bellcote', recoveryStrategy: 'recover-on-error' });

const envelopeSchema = z.object({ version: integerSchema.min(1), value: z.unknown() });

function getDefaultStorage(): MMKV {
  return storage;
}

/** Returns undefined when `key` is absent, its value is damaged or `getStorage` throws. */
export function readStoredValue<Value>(
  key: string,
  schema: Schema<Value>,
  getStorage: () => MMKV = getDefaultStorage
): Value | undefined {
  try {
    const json = getStorage().getString(key);
    if (json === undefined) return undefined;
    return schema.parse(migrateStoredValue(key, envelopeSchema.parse(JSON.parse(json))));
  } catch {
    return undefined;
  }
}

/** Returns false when storage is full, which makes MMKV throw on every platform. The previous value then stays. */
export function writeStoredValue(key: string, value: unknown, getStorage: () => MMKV = getDefaultStorage): boolean {
  try {
    getStorage().set(key, JSON.stringify({ version: STORAGE_VERSION, value }));
    return true;
  } catch {
    return false;
  }
}

export function listStoredKeys(prefix: string): string[] {
  return storage.getAllKeys().filter((key) => key.startsWith(prefix));
}

export function removeStoredValues(prefix: string): void {
  listStoredKeys(prefix).forEach((key) => storage.remove(key));
}
