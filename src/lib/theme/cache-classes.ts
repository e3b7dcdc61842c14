/** Caches the results of a `tva` style. Merging classes is slow, and the app has few distinct combinations. */
export function cacheClasses<Options>(mergeClasses: (options: Options) => string): (options: Options) => string {
  const cache = new Map<string, string>();
  return (options) => {
    const key = JSON.stringify(options);
    const classes = cache.get(key) ?? mergeClasses(options);
    cache.set(key, classes);
    return classes;
  };
}
