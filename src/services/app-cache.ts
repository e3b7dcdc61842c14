/** A phone app is installed whole, so there is nothing to cache. */
export function registerAppCache(): void {}
