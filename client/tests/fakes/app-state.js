/** A foreground state that the test changes with `setActive`. */
export function createFakeAppState() {
  const listeners = new Set();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive(value) {
      isActive = value;
      listeners.forEach((listener) => listener(isActive));
    },
  };
}
