function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Applies the edits that lead from `base` to `local` on top of `remote`. Where both sides changed
 * a value, `local` wins. An array is one value, because its order matters.
 */
export function mergeValues<Value>(base: Value, local: Value, remote: Value): Value {
  if (isPlainObject(base) && isPlainObject(local) && isPlainObject(remote)) {
    const entries = Object.keys(local).map(key => [
      key,
      mergeValues(base[key], local[key], remote[key]),
    ]);
    return Object.fromEntries(entries);
  }
  return JSON.stringify(local) === JSON.stringify(base) ? remote : local;
}
