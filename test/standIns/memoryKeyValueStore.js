/**
 * Creates an in-memory store with the interface of an async-storage 3 instance.
 * `getEntries` additionally returns a snapshot of its contents.
 * @param {Record<string, string>} [initialEntries]
 */
export const createMemoryKeyValueStore = (initialEntries = {}) => {
  const values = new Map(Object.entries(initialEntries));
  const getValue = key => values.get(key) ?? null;

  return {
    getItem: async key => getValue(key),
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    setMany: async entries => {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async keys => {
      keys.forEach(key => values.delete(key));
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
    getEntries: () => Object.fromEntries(values),
  };
};
