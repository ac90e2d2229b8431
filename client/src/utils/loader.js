/** Returns a function that shares one result of `load` between callers, and retries after a failure. */
export function createLoader(load) {
  let result = null;
  return () => {
    result ??= load().catch((error) => {
      result = null;
      throw error;
    });
    return result;
  };
}
