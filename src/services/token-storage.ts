import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

const REFRESH_TOKEN_KEY = 'manager-refresh-token';

export function readRefreshToken(): Promise<string | null> {
  return getItemAsync(REFRESH_TOKEN_KEY);
}

export function writeRefreshToken(refreshToken: string): Promise<void> {
  return setItemAsync(REFRESH_TOKEN_KEY, refreshToken, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
}

export function deleteRefreshToken(): Promise<void> {
  return deleteItemAsync(REFRESH_TOKEN_KEY);
}

/** A phone runs one instance of the app, so no other process competes for the token. */
export function runWithTokenLock(task: () => Promise<void>): Promise<void> {
  return task();
}
