import { storage } from '@/lib/storage';

const setWithoutQuota = storage.set;

function measureStoredSize(excludedKey?: string) {
  const keys = storage.getAllKeys().filter((key) => key !== excludedKey);
  return keys.reduce((total, key) => total + storage.getString(key).length, 0);
}

/** Makes MMKV's in-memory mock throw, as the native one does on a full disk, once it grows by `freeSize` characters. */
export function limitStorage(freeSize: number) {
  const quota = measureStoredSize() + freeSize;
  storage.set = (key, value) => {
    if (measureStoredSize(key) + String(value).length > quota) throw new Error(`Failed to set value for key "${key}"!`);
    setWithoutQuota(key, value);
  };
}

export function removeStorageLimit() {
  storage.set = setWithoutQuota;
}
