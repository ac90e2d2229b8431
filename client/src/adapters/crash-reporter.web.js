import Constants from 'expo-constants';

import { notifyClient, startBugsnagClient } from './bugsnag-client';

async function loadClient(apiKey) {
  const { default: Bugsnag } = await import('@bugsnag/browser');
  return startBugsnagClient(Bugsnag, {
    apiKey,
    appVersion: Constants.expoConfig.version,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
}

/** Loads Bugsnag as a separate file, and only if the build has a key. */
export function createCrashReporter() {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  // Offline, or behind a content blocker, the app runs without reports.
  const clientLoad = apiKey ? loadClient(apiKey).catch(() => null) : Promise.resolve(null);
  return {
    reportError: (operation, error) => clientLoad.then((client) => notifyClient(client, operation, error)),
  };
}
