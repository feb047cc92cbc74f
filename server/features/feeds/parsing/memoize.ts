const MAX_ENTRIES = 5000;

/** Caches `compute`. The cache is emptied when it is full, since its keys come from input. */
export function memoize<Key, Value extends object | number | string>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_ENTRIES) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
