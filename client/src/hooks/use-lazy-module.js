import { useEffect, useState } from 'react';

/** Loads a part of the bundle. `module` is null until `importModule` has resolved. A remount retries. */
export function useLazyModule(importModule) {
  const [result, setResult] = useState({ module: null, isFailed: false });

  useEffect(() => {
    importModule().then(
      (module) => setResult({ module, isFailed: false }),
      () => setResult({ module: null, isFailed: true }),
    );
  }, [importModule]);

  return result;
}
