import Bugsnag from '@bugsnag/expo';

import { notifyClient, startBugsnagClient } from './bugsnag-client';

let client = null;

/** Reports a handled `error`. `operation` is a fixed description, never user data. */
export function reportError(operation, error) {
  notifyClient(client, operation, error);
}

/** Starts reporting unhandled errors to Bugsnag, if the build has a key. */
export function createCrashReporter() {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (apiKey) client = startBugsnagClient(Bugsnag, { apiKey });
  return { reportError };
}
