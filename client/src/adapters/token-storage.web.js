/** Stores secrets in localStorage, because expo-secure-store has no browser implementation. */
export function createTokenStorage() {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  };
}
