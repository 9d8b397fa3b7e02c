/** Keeps the strings in `values`, which is a Map or has a Map's `get`, `set`, `delete` and `keys`. */
export function createFakeStorage(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
