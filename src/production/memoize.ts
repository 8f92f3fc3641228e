import { lruMemoize } from 'reselect';
import type { Production } from './schema';

/**
 * Caches `compute` for as long as its argument lives. It is called once per change on every edit, where
 * a general memoizer's handling of many arguments would cost more than the rest of the edit.
 */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Covers the previous, current and previewed state. A weak cache would keep a result for every undo snapshot. */
const CACHED_STATE_COUNT = 3;

/** Caches a value derived from the lists `keys` of a production. `derive` can read nothing else. */
export function memoizeByLists<Key extends keyof Production, Value>(
  keys: readonly Key[],
  derive: (production: Pick<Production, Key>) => Value,
): (production: Pick<Production, Key>) => Value {
  return lruMemoize(derive, {
    maxSize: CACHED_STATE_COUNT,
    equalityCheck: (first, second) => first === second || keys.every((key) => first[key] === second[key]),
  });
}
