/** AsyncStorage's interface over a Map, which tests may read and change as `values`. */
export function createFakeStore(initial = {}) {
  const values = new Map(Object.entries(initial));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, text) => void values.set(key, text),
    removeItem: async (key) => void values.delete(key),
  };
}
