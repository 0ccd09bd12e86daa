/** Works a value out once for each object. Journeys never change, and each save derives from hundreds of them again. */
export function remember<Key extends object, Value extends object | string | number>(
  derive: (key: Key) => Value
): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return key => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = derive(key)));
    return value;
  };
}
