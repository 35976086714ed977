/** Returns the value of `key` in a Map or WeakMap, after adding it when it is absent. */
export function getOrCreate<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  createValue: () => Value,
): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}
