import { CHROMIUM_ARGUMENTS, findChromium } from '../../dev/support/chromium.mjs';
import { SPEECH_PATH } from './speech.js';

/** The development addresses, as the browser sees them. */
export const APP_URL = 'http://localhost:8081';
export const PUBLIC_API_URL = 'http://localhost:8000';

/**
 * Returns Chromium's launch options. The web export has the API's address compiled in, so the resolver maps
 * the development addresses to this run's ports: one export serves runs that overlap. No other host resolves.
 */
export function getLaunchOptions({ webPort, apiPort }) {
  return getMappedLaunchOptions({
    [new URL(APP_URL).host]: webPort,
    [new URL(PUBLIC_API_URL).host]: apiPort,
  });
}

/** Returns launch options under which only the keys of `portByHost` resolve, each to its loopback port. */
export function getMappedLaunchOptions(portByHost) {
  const resolverRules = [
    ...Object.entries(portByHost).map(([host, port]) => `MAP ${host} 127.0.0.1:${port}`),
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
  ];
  return {
    executablePath: findChromium(),
    args: [
      ...CHROMIUM_ARGUMENTS,
      `--host-resolver-rules=${resolverRules.join(',')}`,
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${SPEECH_PATH}`,
    ],
  };
}

/** Returns the browser storage of a device on which `user` is signed in, with `settings` changed. */
export function getStorageState(user, settings) {
  const persistedSettings = Object.entries({ selectedOrgId: user?.orgId ?? null, ...settings }).map(
    ([name, value]) => [name, JSON.stringify(value)],
  );
  const items = {
    'persist:settings': Object.fromEntries(persistedSettings),
    ...(user && { 'walkie.session': { token: user.token, userId: user.id, serverUrl: PUBLIC_API_URL } }),
  };
  const localStorage = Object.entries(items).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}
