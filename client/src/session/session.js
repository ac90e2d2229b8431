import { getAuthorizationHeaders } from '~/api/client';

export const SESSION_STORAGE_KEY = 'walkie.session';

/**
 * Holds the signed-in user's token. The snapshot omits the token, so a renewal notifies nobody.
 * `status` is `loading` until `restore` has run, then `signedIn` or `signedOut`.
 */
export function createSession({ api, tokenStorage, getServerUrl, clearUserData, queueRevocation }) {
  const listeners = new Set();
  let credentials = null;
  let snapshot = { status: 'loading', userId: null };

  function publishCredentials(nextCredentials) {
    credentials = nextCredentials;
    snapshot = { status: credentials ? 'signedIn' : 'signedOut', userId: credentials?.userId ?? null };
    listeners.forEach((listener) => listener());
  }

  function saveCredentials(nextCredentials) {
    return tokenStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(nextCredentials));
  }

  async function restore() {
    // An entry that cannot be decrypted or parsed, as after a restore from backup, means signed out.
    const stored = await tokenStorage
      .getItem(SESSION_STORAGE_KEY)
      .then(JSON.parse)
      .catch(() => null);
    // The iOS Keychain outlives a reinstall and the server setting does not.
    if (stored?.serverUrl === getServerUrl()) {
      publishCredentials(stored);
      return;
    }
    await clearUserData();
    publishCredentials(null);
  }

  async function signIn(token) {
    const { data: user } = await api.get('/me', { headers: getAuthorizationHeaders(token) });
    const nextCredentials = { token, userId: user.id, serverUrl: getServerUrl() };
    await saveCredentials(nextCredentials);
    publishCredentials(nextCredentials);
  }

  async function renewToken() {
    const renewedCredentials = credentials;
    const { data } = await api.post('/auth/refresh');
    if (credentials !== renewedCredentials) return;
    credentials = { ...credentials, token: data.token };
    await saveCredentials(credentials);
  }

  /** Ends the session on this device only, for when the server has already revoked it. */
  async function expire() {
    if (!credentials) return;
    publishCredentials(null);
    await Promise.all([clearUserData(), tokenStorage.removeItem(SESSION_STORAGE_KEY)]);
  }

  async function signOut() {
    if (!credentials) return;
    await Promise.all([queueRevocation(credentials), expire()]);
  }

  return {
    getSnapshot: () => snapshot,
    getToken: () => credentials?.token ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restore,
    signIn,
    renewToken,
    expire,
    signOut,
  };
}
