import { AppState } from 'react-native';

import { MAX_BACKGROUND_JITTER_MS } from '@domain/sync/jitter';

const pendingKeys = new Set<string>();

/**
 * Runs `callback` at once in the foreground. In the background it runs after a random delay, or on resume if that is
 * sooner, and further calls with the same `key` are dropped until then.
 */
export function runWithBackgroundJitter(key: string, callback: () => void): void {
  if (AppState.currentState !== 'background') return callback();
  if (pendingKeys.has(key)) return;

  pendingKeys.add(key);
  const timer = setTimeout(runCallback, Math.random() * MAX_BACKGROUND_JITTER_MS);
  const appStateSubscription = AppState.addEventListener('change', runCallback);

  function runCallback(): void {
    clearTimeout(timer);
    appStateSubscription.remove();
    pendingKeys.delete(key);
    callback();
  }
}
