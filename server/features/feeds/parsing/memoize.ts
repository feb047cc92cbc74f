import { LRUCache } from 'lru-cache';

const MAX_ENTRIES = 5000;

/** Caches `compute`. The cache is bounded, since its keys come from input. */
export function memoize<Key extends number | string, Value extends object | number | string>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new LRUCache<Key, Value>({ max: MAX_ENTRIES, memoMethod: (key) => compute(key) });
  return (key) => cache.memo(key);
}
