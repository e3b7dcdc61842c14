// The server keeps a browser's refresh token in an HttpOnly cookie, so scripts store nothing.

const LOCK_NAME = 'manager-refresh-token';

export async function readRefreshToken(): Promise<string | null> {
  return null;
}

export async function writeRefreshToken(_refreshToken: string): Promise<void> {}

export async function deleteRefreshToken(): Promise<void> {}

/** Runs `task` in one tab at a time, because all tabs share the cookie. Plain HTTP origins have no Web Locks. */
export async function runWithTokenLock(task: () => Promise<void>): Promise<void> {
  await (window.isSecureContext ? navigator.locks.request(LOCK_NAME, task) : task());
}
