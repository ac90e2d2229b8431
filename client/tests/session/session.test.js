import { getMeQuery } from '~/api/me';
import { updateSettings } from '~/redux/settings-slice';
import { createRuntime } from '~/runtime';
import { RENEWAL_INTERVAL_MS, RENEWAL_RETRY_DELAY_MS } from '~/session/renewal';
import { REVOCATION_RETRY_DELAY_MS, REVOCATION_STORAGE_KEY } from '~/session/revocation-queue';
import { SESSION_STORAGE_KEY } from '~/session/session';

import { dropConnection, createErrorHandler } from '../fakes/http';
import { createTestRuntime, TOKEN } from '../helpers/create-test-runtime';
import { buildUser, USER_ID } from '../helpers/fixtures';

const PERSIST_THROTTLE_MS = 2000;

const flushWrites = () => jest.advanceTimersByTimeAsync(PERSIST_THROTTLE_MS);

async function restartApp(adapters) {
  await flushWrites();
  const runtime = createRuntime(adapters);
  await runtime.ready;
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

test('sends the stored token as a bearer header', async () => {
  const { runtime, http } = await createTestRuntime();

  await runtime.api.get('/me');

  expect(http.getRequests('GET /me')[0].headers.Authorization).toBe(`Bearer ${TOKEN}`);
});

test('keeps a sign-in across a restart', async () => {
  const { runtime, adapters } = await createTestRuntime({ isSignedIn: false });
  await runtime.session.signIn(TOKEN);

  const restarted = await restartApp(adapters);

  expect(restarted.session.getSnapshot()).toEqual({ status: 'signedIn', userId: USER_ID });
});

test('keeps cached data across a restart although its last refetch failed', async () => {
  const { runtime, adapters, http } = await createTestRuntime();
  await runtime.queryClient.fetchQuery(getMeQuery(runtime.api));
  http.setRoutes({ 'GET /me': dropConnection });
  await runtime.queryClient.prefetchQuery({ ...getMeQuery(runtime.api), staleTime: 0, retry: false });

  const restarted = await restartApp(adapters);

  expect(restarted.queryClient.getQueryData(['me'])).toEqual(buildUser());
});

test('a 401 erases the token, the cached data and the settings of that user', async () => {
  const { runtime, adapters, http } = await createTestRuntime({
    settings: { sharingOn: true, theme: 'dark' },
  });
  await runtime.queryClient.fetchQuery(getMeQuery(runtime.api));
  await flushWrites();
  http.setRoutes({ 'GET /orgs': createErrorHandler(401, 'unauthorized') });

  await expect(runtime.api.get('/orgs')).rejects.toMatchObject({ status: 401 });
  await flushWrites();

  expect(runtime.session.getSnapshot().status).toBe('signedOut');
  expect(await adapters.tokenStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
  expect(String(await adapters.storage.getItem('walkie.queries'))).not.toContain(USER_ID);
  expect(runtime.store.getState().settings).toMatchObject({
    selectedOrgId: null,
    sharingOn: false,
    theme: 'dark',
  });
});

test('a 401 for an earlier token leaves the current session alone', async () => {
  const { runtime } = await createTestRuntime({
    routes: { 'GET /me/export': createErrorHandler(401, 'unauthorized') },
  });

  const request = runtime.api.get('/me/export', { headers: { Authorization: 'Bearer earlier' } });
  await expect(request).rejects.toMatchObject({ status: 401 });

  expect(runtime.session.getSnapshot().status).toBe('signedIn');
});

test('a sign-out deletes the exported data from the device', async () => {
  const { runtime, adapters } = await createTestRuntime();

  await runtime.session.signOut();

  expect(adapters.sharing.deleteSavedFiles).toHaveBeenCalledTimes(1);
});

test('signs out without a connection', async () => {
  const { runtime, http } = await createTestRuntime({ routes: { 'POST /auth/sign-out': dropConnection } });

  await runtime.session.signOut();

  expect(runtime.session.getSnapshot().status).toBe('signedOut');
  expect(http.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe(`Bearer ${TOKEN}`);
});

describe('a sign-out that did not reach the server', () => {
  async function signOutWithoutServer() {
    const context = await createTestRuntime({ routes: { 'POST /auth/sign-out': dropConnection } });
    await context.runtime.session.signOut();
    await flushWrites();
    context.http.setRoutes({ 'POST /auth/sign-out': null });
    return context;
  }

  test.each([
    ['when the network returns', ({ network }) => network.setOnline(true)],
    ['after the retry delay', ({ clock }) => clock.advance(REVOCATION_RETRY_DELAY_MS)],
    ['after a restart', restartApp],
  ])('is repeated %s, and its token is then erased', async (_, triggerRetry) => {
    const { adapters, http } = await signOutWithoutServer();

    await triggerRetry(adapters);
    await flushWrites();

    expect(http.getRequests('POST /auth/sign-out')).toHaveLength(2);
    expect(await adapters.tokenStorage.getItem(REVOCATION_STORAGE_KEY)).toBeNull();
  });

  test('sends the earlier token to its own server only, and keeps the next session', async () => {
    const { runtime, adapters, http } = await signOutWithoutServer();
    const firstServerUrl = runtime.getServerUrl();
    runtime.store.dispatch(updateSettings({ serverUrl: 'https://other.example.com' }));
    http.setRoutes({ 'POST /auth/refresh': { token: 'next-token' } });
    await runtime.session.signIn('next-token');
    http.setRoutes({ 'POST /auth/sign-out': createErrorHandler(401, 'session_invalid') });

    adapters.network.setOnline(true);
    await flushWrites();

    const { baseUrl, headers } = http.getRequests('POST /auth/sign-out').at(-1);
    expect([baseUrl, headers.Authorization]).toEqual([firstServerUrl, `Bearer ${TOKEN}`]);
    expect(runtime.session.getSnapshot().status).toBe('signedIn');
  });
});

test('does not use a token that another server issued', async () => {
  const { runtime, adapters } = await createTestRuntime();
  runtime.store.dispatch(updateSettings({ serverUrl: 'https://other.example.com' }));

  const restarted = await restartApp(adapters);

  expect(restarted.session.getToken()).toBeNull();
});

test.each([
  ['after the renewal interval', { token: TOKEN }, RENEWAL_INTERVAL_MS],
  ['soon after a failed renewal', dropConnection, RENEWAL_RETRY_DELAY_MS],
])('renews the token %s', async (_, firstResponse, delayMs) => {
  const { runtime, adapters, http } = await createTestRuntime({
    routes: { 'POST /auth/refresh': firstResponse },
  });
  await flushWrites();
  http.setRoutes({ 'POST /auth/refresh': { token: 'renewed' } });

  adapters.clock.advance(delayMs);
  await flushWrites();

  expect(runtime.session.getToken()).toBe('renewed');
});

test('a renewal that finishes after sign-out does not restore the session', async () => {
  const { runtime, adapters } = await createTestRuntime();

  await Promise.all([runtime.session.renewToken(), runtime.session.signOut()]);

  expect(await adapters.tokenStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
});
