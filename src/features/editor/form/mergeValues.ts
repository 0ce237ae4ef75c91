function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** A scene's key is its id, a hotspot's is its target, and a media key is its own. */
function getItemKey(item: unknown): unknown {
  return isPlainObject(item) ? (item.id ?? item.toSceneId) : item;
}

function findItem(items: unknown[], key: unknown): unknown {
  return items.find(item => getItemKey(item) === key);
}

/** The order is that of `local` if it added, removed or moved an item, else that of `remote`. */
function mergeArrays(base: unknown[], local: unknown[], remote: unknown[]): unknown[] {
  const hasLocalOrder = !isEqual(local.map(getItemKey), base.map(getItemKey));
  const items = hasLocalOrder ? [...local, ...remote] : [...remote, ...local];
  return [...new Set(items.map(getItemKey))]
    .map(key => mergeValues(findItem(base, key), findItem(local, key), findItem(remote, key)))
    .filter(item => item !== undefined);
}

/**
 * Applies the edits that lead from `base` to `local` on top of `remote`, down to each property
 * and array item. Where both sides changed a value, `local` wins.
 */
export function mergeValues<Value>(base: Value, local: Value, remote: Value): Value {
  if (Array.isArray(base) && Array.isArray(local) && Array.isArray(remote)) {
    return mergeArrays(base, local, remote) as Value;
  }
  if (isPlainObject(base) && isPlainObject(local) && isPlainObject(remote)) {
    const entries = Object.keys(local).map(key => [
      key,
      mergeValues(base[key], local[key], remote[key]),
    ]);
    return Object.fromEntries(entries);
  }
  return isEqual(local, base) ? remote : local;
}
