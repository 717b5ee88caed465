interface Cache<Key, Value> {
  has: (key: Key) => boolean;
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => void;
}

/** Computes a value once for each of a few keys. */
export function memoByValue<Key, Value>(
  compute: (key: Key) => Value,
  cache: Cache<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}

/** Computes a value once for each immutable object, for as long as that object lives. */
export function memoByRef<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  return memoByValue(compute, new WeakMap<Key, Value>());
}

const UNSETTLED = 16;

/**
 * As `memoByRef`, for a sum over a list that mostly changes at its end: only the last few items are added up
 * again. `add` must leave `sum` as it is.
 */
export function memoSum<Item, Sum>(
  none: Sum,
  add: (sum: Sum, items: readonly Item[]) => Sum,
): (items: readonly Item[]) => Sum {
  let settled: readonly Item[] = [];
  let sum = none;
  return memoByRef((items) => {
    if (
      items.length > settled.length + 4 * UNSETTLED ||
      settled.some((item, index) => item !== items[index])
    ) {
      settled = items.slice(0, -UNSETTLED);
      sum = add(none, settled);
    }
    return add(sum, items.slice(settled.length));
  });
}
