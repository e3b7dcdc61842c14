import { storage } from '@/lib/storage';
import { getReservedStorage } from '@/lib/storage/reserved-storage';

const instances = [storage, getReservedStorage()].map((instance) => ({ instance, setWithoutQuota: instance.set }));

function measureStoredSize() {
  const values = instances.flatMap(({ instance }) => instance.getAllKeys().map((key) => instance.getString(key)));
  return values.reduce((total, value) => total + value.length, 0);
}

/** Makes MMKV's in-memory mock throw, as the native one does on a full disk, once it grows by `freeSize` characters. */
export function limitStorage(freeSize: number) {
  const quota = measureStoredSize() + freeSize;
  for (const { instance, setWithoutQuota } of instances) {
    instance.set = (key, value) => {
      const growth = String(value).length - (instance.getString(key)?.length ?? 0);
      if (measureStoredSize() + growth > quota) throw new Error(`Failed to set value for key "${key}"!`);
      setWithoutQuota(key, value);
    };
  }
}

export function removeStorageLimit() {
  for (const { instance, setWithoutQuota } of instances) instance.set = setWithoutQuota;
}
