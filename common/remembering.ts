const MAX_REMEMBERED = 5000;

/** For a slow, pure function that a list or a batch of accounts asks the same few things of. */
export function remembering<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => {
    let value = known.get(key);
    if (value === undefined) {
      value = compute(key);
      if (known.size === MAX_REMEMBERED) {
        known.clear();
      }
      known.set(key, value);
    }
    return value;
  };
}
