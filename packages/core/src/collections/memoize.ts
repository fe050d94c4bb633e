/** Caches every result for the lifetime of the returned function. */
export function memoize<Key, Value>(calculateValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, calculateValue(key));
    return cache.get(key) as Value;
  };
}
