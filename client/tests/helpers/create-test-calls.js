import { getTone } from '~/audio/tones';

import { dropConnection } from '../fakes/http';
import { createTestRuntime } from './create-test-runtime';
import { createDirectServer, PEER_ID, SESSION_ID } from './direct-server';
import { CHANNEL_ID, ORG_ID } from './fixtures';
import { flushFakeTimers } from './flush';

/** Starts a connected runtime with no screen, and returns it with the server's side of its calls. */
export async function createTestCalls({ settings, routes, ...options } = {}) {
  const server = createDirectServer();
  const { runtime, adapters, http } = await createTestRuntime({
    settings: { selectedChannelIds: { [ORG_ID]: CHANNEL_ID }, ...settings },
    routes: { ...server.routes, ...routes },
    ...options,
  });
  adapters.socket.current.accept();
  await flushFakeTimers();

  return {
    runtime,
    adapters,
    http,
    server,
    directTalk: runtime.directTalk,
    getToasts: () => runtime.store.getState().toasts.map(({ message }) => message),
    countTones: (name) => adapters.playback.tones.filter((samples) => samples === getTone(name)).length,
    /** Saves `patch` on the server and delivers the `direct.state` event. */
    async reportState(patch = {}) {
      adapters.socket.current.receive({ type: 'direct.state', session: server.saveSession(patch) });
      await flushFakeTimers();
    },
    async advanceClock(durationMs) {
      adapters.clock.advance(durationMs);
      await flushFakeTimers();
    },
    goOffline() {
      http.setRoutes(Object.fromEntries(Object.keys(server.routes).map((route) => [route, dropConnection])));
      adapters.socket.current.drop();
    },
    async goOnline() {
      http.setRoutes(server.routes);
      runtime.radio.reconnect();
      adapters.socket.current.accept();
      await flushFakeTimers();
    },
  };
}

export async function createRingingCall(options) {
  const context = await createTestCalls(options);
  await context.reportState();
  return context;
}

export async function createActiveCall() {
  const context = await createRingingCall();
  await context.directTalk.acceptCall(SESSION_ID);
  return context;
}

export async function createOutgoingCall(options) {
  const context = await createTestCalls(options);
  await context.directTalk.startCall({ userId: PEER_ID, kind: 'direct' });
  return context;
}

export const getTargetKey = ({ radio }) => radio.getSnapshot().targetChannelKey;
