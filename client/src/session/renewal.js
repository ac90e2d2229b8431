export const RENEWAL_INTERVAL_MS = 6 * 60 * 60 * 1000;
export const RENEWAL_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Renews the token at the start of each session and then periodically, long before it can expire. */
export function startSessionRenewal({ session, adapters: { clock } }) {
  let timerId = null;

  async function renewAndReschedule() {
    const snapshot = session.getSnapshot();
    const delayMs = await session.renewToken().then(
      () => RENEWAL_INTERVAL_MS,
      () => RENEWAL_RETRY_DELAY_MS,
    );
    if (session.getSnapshot() === snapshot) timerId = clock.setTimeout(renewAndReschedule, delayMs);
  }

  session.subscribe(() => {
    if (timerId !== null) clock.clearTimeout(timerId);
    if (session.getSnapshot().status === 'signedIn') renewAndReschedule();
  });
}
