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
