// A phone app is installed whole and its storage is never purged, so these are no-ops outside a browser.

export function registerAppCache(): void {}

export function requestPersistentStorage(): void {}

export async function reloadIfOutdated(): Promise<void> {}
