import { isTransientError } from '~/api/api-error';
import { getAuthorizationHeaders } from '~/api/client';
import { createSerialQueue } from '~/utils/serial-queue';
import { createTimeout } from '~/utils/timeout';

export const REVOCATION_STORAGE_KEY = 'walkie.revocations';
export const REVOCATION_RETRY_DELAY_MS = 60_000;
/** Keeps the entry under 2 KB, above which some iOS versions refuse a Keychain value. */
const MAX_PENDING_COUNT = 5;

/**
 * Revokes signed-out sessions on their servers. A token stays in `tokenStorage` until its server has answered,
 * because the server keeps sending pushes to a session that was signed out offline.
 */
export function startRevocationQueue({ api, adapters: { clock, network, tokenStorage } }) {
  const enqueueTask = createSerialQueue();
  const retryTimeout = createTimeout(clock);

  const readPending = () =>
    tokenStorage
      .getItem(REVOCATION_STORAGE_KEY)
      .then((value) => JSON.parse(value) ?? [])
      .catch(() => []);

  function updatePending(update) {
    return enqueueTask(async () => {
      const pending = update(await readPending());
      if (pending.length === 0) await tokenStorage.removeItem(REVOCATION_STORAGE_KEY);
      else await tokenStorage.setItem(REVOCATION_STORAGE_KEY, JSON.stringify(pending));
    });
  }

  async function sendRevocation({ token, serverUrl }) {
    try {
      await api.post('/auth/sign-out', undefined, {
        baseURL: serverUrl,
        headers: getAuthorizationHeaders(token),
      });
    } catch (error) {
      if (isTransientError(error)) {
        if (network.isOnline()) retryTimeout.start(sendPending, REVOCATION_RETRY_DELAY_MS);
        return;
      }
    }
    await updatePending((pending) => pending.filter((entry) => entry.token !== token));
  }

  async function sendPending() {
    await Promise.allSettled((await readPending()).map(sendRevocation));
  }

  network.subscribe((isOnline) => isOnline && sendPending());
  sendPending();

  /** Resolves once the revocation is stored, without waiting for the server. */
  return async function queueRevocation({ token, serverUrl }) {
    // A storage failure must not keep the user signed in, and the request below still revokes when online.
    await updatePending((pending) => [...pending, { token, serverUrl }].slice(-MAX_PENDING_COUNT)).catch(
      () => {},
    );
    sendRevocation({ token, serverUrl }).catch(() => {});
  };
}
