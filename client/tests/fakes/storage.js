/** An in-memory key-value store with the interface of AsyncStorage and of the token storage. */
export function createFakeStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
