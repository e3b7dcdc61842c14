import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { Schema } from '@domain/common/schema';

import { readStoredValue, writeStoredValue } from './index';

// Space for small values that must be stored even when the device is full. On a phone, the padding grows a separate
// MMKV file in advance. In a browser, it holds part of the localStorage quota, and shrinks to make room.

const PADDING_KEY = 'padding';
/** Not less than an iOS memory page, so that writing it makes MMKV expand the file. */
const PADDING_LENGTH = 16 * 1024;
/** Small, because other writes take whatever is released and not used. */
const RELEASE_STEP_LENGTH = 16;

let reservedStorage: MMKV | undefined;

/** Throws if the file does not exist and cannot be created. */
export function getReservedStorage(): MMKV {
  reservedStorage ??= createMMKV({ id: 'bellcote-reserved', recoveryStrategy: 'recover-on-error' });
  return reservedStorage;
}

/** Returns undefined if `operation` throws, as it can when the device filled up before any space was reserved. */
function tryStorageOperation<Result>(operation: (storage: MMKV) => Result): Result | undefined {
  try {
    return operation(getReservedStorage());
  } catch {
    return undefined;
  }
}

/** Returns false once no padding remains. */
function shrinkPadding(storage: MMKV): boolean {
  const padding = storage.getString(PADDING_KEY);
  if (!padding) return false;
  storage.set(PADDING_KEY, padding.slice(RELEASE_STEP_LENGTH));
  return true;
}

/** Creates or refills the reserve, if there is room for it. */
export function reserveStorage(): void {
  tryStorageOperation((storage) => {
    if (storage.getString(PADDING_KEY)?.length !== PADDING_LENGTH) storage.set(PADDING_KEY, ' '.repeat(PADDING_LENGTH));
  });
}

export function readReservedValue<Value>(key: string, schema: Schema<Value>): Value | undefined {
  return readStoredValue(key, schema, getReservedStorage);
}

/** Returns false when the reserve is exhausted. */
export function writeReservedValue(key: string, value: unknown): boolean {
  while (!writeStoredValue(key, value, getReservedStorage)) {
    if (!tryStorageOperation(shrinkPadding)) return false;
  }
  return true;
}

export function removeReservedValue(key: string): void {
  tryStorageOperation((storage) => storage.remove(key));
}

/** Removes every reserved value, and the reserve itself. */
export function clearReservedStorage(): void {
  tryStorageOperation((storage) => storage.clearAll());
}
