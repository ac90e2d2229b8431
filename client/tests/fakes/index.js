import { createFakeAppState } from './app-state';
import { createFakeClock } from './clock';
import { createFakeHttp } from './http';
import { createFakeNetwork } from './network';
import { createFakeStorage } from './storage';

/** Returns one fake for each adapter of `createAdapters`. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    clock: createFakeClock(),
    http: createFakeHttp(),
    locale: { getLanguageCodes: () => ['en'] },
    network: createFakeNetwork(),
    storage: createFakeStorage(),
    tokenStorage: createFakeStorage(),
  };
}
