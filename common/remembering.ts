const MAX_REMEMBERED = 10_000;

/** For a slow, pure function that a list or a batch of accounts asks the same few things of. */
export function remembering<Key, Value>(
  compute: (key: Key) => Value,
  copyOf = (key: Key) => key,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => {
    let value = known.get(key);
    if (value === undefined) {
      const kept = copyOf(key);
      value = compute(kept);
      if (known.size === MAX_REMEMBERED) {
        known.clear();
      }
      known.set(kept, value);
    }
    return value;
  };
}
