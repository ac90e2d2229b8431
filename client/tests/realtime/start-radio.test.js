import { selectChannel, selectOrganisation } from '~/redux/settings-slice';

import { createTestRuntime, TOKEN } from '../helpers/create-test-runtime';
import { CHANNEL_ID, ORG_ID } from '../helpers/fixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectRuntime() {
  const { runtime, adapters } = await createTestRuntime();
  adapters.socket.current.accept();
  const cacheQuery = (queryKey) => {
    runtime.queryClient.setQueryData(queryKey, []);
    return () => runtime.queryClient.getQueryState(queryKey).isInvalidated;
  };
  return { runtime, adapters, socket: adapters.socket.current, cacheQuery };
}

test('connects to the selected organisation, with the token outside the URL', async () => {
  const { socket } = await connectRuntime();

  expect(socket).toMatchObject({ url: `wss://walkie.example.com/ws?orgId=${ORG_ID}`, token: TOKEN });
});

test('opens no socket while signed out', async () => {
  const { adapters } = await createTestRuntime({ isSignedIn: false });

  expect(adapters.socket.openCount).toBe(0);
});

test('joins the channel that the user selects', async () => {
  const { runtime, socket } = await connectRuntime();

  runtime.store.dispatch(selectChannel({ orgId: ORG_ID, channelId: CHANNEL_ID }));

  expect(socket.sentEvents).toContainEqual({ type: 'join', channelKey: CHANNEL_ID });
});

test('replaces the socket for another organisation', async () => {
  const { runtime, adapters, socket } = await connectRuntime();

  runtime.store.dispatch(selectOrganisation('org_other'));

  expect(socket.isClosed).toBe(true);
  expect(adapters.socket.current.url).toContain('orgId=org_other');
});

test('signs out when the server closes with 4401', async () => {
  const { runtime, socket } = await connectRuntime();

  socket.drop(4401);

  expect(runtime.session.getSnapshot().status).toBe('signedOut');
  expect(runtime.radio.getSnapshot().connection).toBe('idle');
});

test('resource.changed invalidates that resource only', async () => {
  const { socket, cacheQuery } = await connectRuntime();
  const checks = [cacheQuery(['invites', ORG_ID]), cacheQuery(['members', ORG_ID])];

  socket.receive({ type: 'resource.changed', resource: 'invites' });

  expect(checks.map((isInvalidated) => isInvalidated())).toEqual([true, false]);
});

test("transmission.logged invalidates the channel's log", async () => {
  const { socket, cacheQuery } = await connectRuntime();
  const isInvalidated = cacheQuery(['transmissions', CHANNEL_ID]);

  socket.receive({ type: 'transmission.logged', channelKey: CHANNEL_ID });

  expect(isInvalidated()).toBe(true);
});

test('a reconnect invalidates every query', async () => {
  const { adapters, socket, cacheQuery } = await connectRuntime();
  const isInvalidated = cacheQuery(['invites', ORG_ID]);

  socket.drop();
  adapters.clock.advance(2000);
  adapters.socket.current.accept();

  expect(isInvalidated()).toBe(true);
});
