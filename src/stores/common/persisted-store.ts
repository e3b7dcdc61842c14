import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { i18n } from '@/lib/i18n';
import { readStoredValue } from '@/lib/storage';
import { subscribeToExternalChanges } from '@/lib/storage/external-changes';
import { writeEssentialValue } from '@/services/content-cache';
import type { Schema } from '@domain/common/schema';

import { showToast } from '../toast';

const reloadCallbacks: (() => void)[] = [];

/** Runs `reloadStore` when another tab changes a key under `keyPrefix`, and with no key on `reloadPersistedStores`. */
export function registerStoreReload(keyPrefix: string, reloadStore: (changedKey?: string) => void): void {
  reloadCallbacks.push(reloadStore);
  subscribeToExternalChanges(keyPrefix, reloadStore);
}

/** Replaces the state of every persisted store with what storage now holds. */
export function reloadPersistedStores(): void {
  reloadCallbacks.forEach((reloadStore) => reloadStore());
}

/** Stores a change that the user made. If it cannot be stored, tells them and returns false. */
export function saveUserChange(key: string, value: unknown): boolean {
  const isSaved = writeEssentialValue(key, value);
  if (!isSaved) showToast(i18n.t('common.notStored'), 'urgent');
  return isSaved;
}

/** A zustand store whose whole state is validated by `schema` on load and saved under `key` on every change. */
export function createPersistedStore<State extends object>(
  key: string,
  schema: Schema<State>,
  defaultState: NoInfer<State>
): UseBoundStore<StoreApi<State>> {
  let loadedState = readStoredValue(key, schema) ?? { ...defaultState };
  const useStore = create<State>(() => loadedState);

  useStore.subscribe((state) => {
    if (state !== loadedState) saveUserChange(key, state);
  });
  registerStoreReload(key, () => {
    loadedState = readStoredValue(key, schema) ?? { ...defaultState };
    useStore.setState(loadedState, true);
  });
  return useStore;
}
