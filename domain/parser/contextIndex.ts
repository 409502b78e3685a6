/** Runs `createIndex` once for each array, and lets the result be collected with the array. */
export function cacheByIdentity<Source extends object, Index>(
  createIndex: (source: Source) => Index,
): (source: Source) => Index {
  const indexes = new WeakMap<Source, Index>();
  return (source) => {
    const index = indexes.get(source) ?? createIndex(source);
    indexes.set(source, index);
    return index;
  };
}

export function appendToGroup<Value>(
  groups: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}
