import { dropConnection } from '../fakes/http';
import { createFakePush } from '../fakes/push';
import { createTestCalls } from '../helpers/create-test-calls';
import { createTestRuntime } from '../helpers/create-test-runtime';
import { flushFakeTimers } from '../helpers/flush';

const getTokens = (http) => http.getRequests('POST /devices').map(({ body }) => body.token);

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('registers once for a session, however often it connects', async () => {
  const { http, goOffline, goOnline } = await createTestCalls();

  goOffline();
  await goOnline();

  expect(http.getRequests('POST /devices')).toMatchObject([
    { body: { token: 'device-token', platform: 'ios' } },
  ]);
});

test('registers nothing while signed out', async () => {
  const { adapters, http } = await createTestRuntime({ isSignedIn: false });

  adapters.push.replaceToken('new-token');
  await flushFakeTimers();

  expect(getTokens(http)).toEqual([]);
});

test('registers a token that the platform has replaced', async () => {
  const { adapters, http } = await createTestCalls();

  adapters.push.replaceToken('new-token');
  await flushFakeTimers();

  expect(getTokens(http)).toEqual(['device-token', 'new-token']);
});

test('registers again for the next sign-in', async () => {
  const { runtime, http } = await createTestCalls();
  await runtime.session.signOut();

  await runtime.session.signIn('second-session');
  await flushFakeTimers();

  expect(http.getRequests('POST /devices').at(-1).headers.Authorization).toBe('Bearer second-session');
});

test('retries a failed registration at the next connection', async () => {
  const { http, goOffline, goOnline } = await createTestCalls({
    routes: { 'POST /devices': dropConnection },
  });
  const handleRegistration = jest.fn();
  http.setRoutes({ 'POST /devices': handleRegistration });

  goOffline();
  await goOnline();

  expect(handleRegistration).toHaveBeenCalledTimes(1);
});

test('only reports an error when the platform issues no token', async () => {
  const error = new Error('Unable to get Firebase Messaging instance');
  const push = { ...createFakePush(), getDevice: () => Promise.reject(error) };

  const { http, adapters } = await createTestCalls({ adapters: { push } });

  expect(getTokens(http)).toEqual([]);
  expect(adapters.crashReporter.reports).toContainEqual({ operation: 'Registering for push', error });
});
