import { SYNC_DELAY_MS } from '~/direct/call-tracker';
import { RING_TIMEOUT_MS } from '~/direct/calls';
import { selectOrganisation, updateSettings } from '~/redux/settings-slice';

import { dropConnection } from '../fakes/http';
import {
  createActiveCall,
  createOutgoingCall,
  createRingingCall,
  createTestCalls,
  getTargetKey,
} from '../helpers/create-test-calls';
import { buildDirectSession, OTHER_ORG_ID, PEER_ID, SESSION_ID } from '../helpers/direct-server';
import { CHANNEL_ID } from '../helpers/fixtures';
import { flushFakeTimers } from '../helpers/flush';

const ADMIN_CALL = { id: 'ds_admin', kind: 'adminCall', userA: 'u_nina' };

jest.useFakeTimers();

describe('an incoming call', () => {
  test('rings until the caller cancels', async () => {
    const { reportState, advanceClock, countTones } = await createRingingCall();
    await advanceClock(2200);

    await reportState({ state: 'missed' });
    await advanceClock(5000);

    expect(countTones('ring')).toBe(2);
  });

  test('falls silent when it is minimised', async () => {
    const { directTalk, advanceClock, countTones } = await createRingingCall();

    directTalk.setMinimised(SESSION_ID, true);
    await advanceClock(5000);

    expect(countTones('ring')).toBe(1);
  });

  test('names the caller when it is missed', async () => {
    const { reportState, getToasts } = await createRingingCall();

    await reportState({ state: 'missed' });

    expect(getToasts()).toEqual(['Missed direct talk from Luis Bravo']);
  });

  test("counts down on the server's clock when the device's clock is wrong", async () => {
    const { adapters, directTalk, reportState } = await createTestCalls();
    adapters.socket.current.receive({ type: 'ready', serverTime: Date.parse('2027-01-11T12:00:10Z') });

    await reportState({ createdAt: '2027-01-11T12:00:00Z' });

    expect(directTalk.getSnapshot().incoming.ringEndsAtMs - adapters.clock.now()).toBe(20_000);
  });

  test('stops ringing after the timeout when the connection is lost', async () => {
    const { directTalk, goOffline, advanceClock } = await createRingingCall();
    goOffline();

    await advanceClock(RING_TIMEOUT_MS + SYNC_DELAY_MS);

    expect(directTalk.getSnapshot().incoming).toBeNull();
  });

  test('does not ring again for a late event', async () => {
    const { adapters, directTalk, reportState } = await createRingingCall();
    await reportState({ state: 'missed' });

    adapters.socket.current.receive({ type: 'direct.state', session: buildDirectSession() });

    expect(directTalk.getSnapshot().incoming).toBeNull();
  });

  test('keeps ringing when the acceptance does not reach the server', async () => {
    const { directTalk, http, getToasts } = await createRingingCall();
    http.setRoutes({ 'POST /direct-sessions/:id/accept': dropConnection });

    await directTalk.acceptCall(SESSION_ID);

    expect(directTalk.getSnapshot().incoming).toMatchObject({ isAccepting: false });
    expect(getToasts()).toEqual(['No connection. Check your network and try again.']);
  });

  test('is forgotten at sign-out', async () => {
    const { runtime, directTalk } = await createRingingCall();

    await runtime.session.signOut();

    expect(directTalk.getSnapshot().incoming).toBeNull();
  });
});

describe('an admin call', () => {
  test('rings in its own tone, ahead of a direct talk', async () => {
    const { directTalk, reportState, countTones } = await createTestCalls();

    await reportState(ADMIN_CALL);
    await reportState();

    expect(directTalk.getSnapshot().incoming.id).toBe(ADMIN_CALL.id);
    expect([countTones('adminRing'), countTones('ring')]).toEqual([1, 0]);
  });

  test('does not announce a return to the channel when it replaces a talk', async () => {
    const { directTalk, reportState, countTones } = await createActiveCall();
    await reportState(ADMIN_CALL);

    await Promise.all([directTalk.acceptCall(ADMIN_CALL.id), reportState({ state: 'ended' })]);

    expect(countTones('directEnded')).toBe(0);
  });

  test('leaves an active talk in place until it is accepted', async () => {
    const { runtime, directTalk, reportState } = await createActiveCall();

    await reportState(ADMIN_CALL);
    expect(getTargetKey(runtime)).toBe(SESSION_ID);

    await directTalk.acceptCall(ADMIN_CALL.id);
    expect(getTargetKey(runtime)).toBe(ADMIN_CALL.id);
  });
});

describe('an outgoing call', () => {
  test('opens the talk screen when it is accepted', async () => {
    const { runtime, reportState } = await createOutgoingCall();

    await reportState({ state: 'active' });

    expect(runtime.navigation.getRequest().href).toBe(`/direct-sessions/${SESSION_ID}`);
  });

  test.each([
    ['declined', 'Luis Bravo declined.'],
    ['missed', "Luis Bravo didn't answer."],
  ])('says so when it is %s', async (state, message) => {
    const { reportState, getToasts } = await createOutgoingCall();

    await reportState({ state });

    expect(getToasts()).toEqual([message]);
  });

  test('says nothing when the user cancels it', async () => {
    const { directTalk, server, getToasts } = await createOutgoingCall();

    await directTalk.endCall(SESSION_ID);
    await flushFakeTimers();

    expect([server.getState(), getToasts()]).toEqual(['missed', []]);
  });

  test('is sent once for a double tap', async () => {
    const { directTalk, http } = await createTestCalls();
    const startCall = () => directTalk.startCall({ userId: PEER_ID, kind: 'direct' });

    await Promise.all([startCall(), startCall()]);

    expect(http.getRequests('POST /orgs/:orgId/direct-sessions')).toHaveLength(1);
  });

  test('is refused without a socket, which its audio needs', async () => {
    const { adapters, directTalk } = await createTestCalls();
    adapters.socket.current.drop();

    await expect(directTalk.startCall({ userId: PEER_ID })).rejects.toMatchObject({ code: 'network_error' });
  });
});

describe('the PTT key', () => {
  async function pressKey({ runtime, adapters }, source = 'key') {
    runtime.radio.press(source);
    await flushFakeTimers();
    return adapters.socket.current.sentEvents
      .filter(({ type }) => type === 'floor.request')
      .map(({ channelKey }) => channelKey);
  }

  test('accepts a ringing call without transmitting', async () => {
    const context = await createRingingCall();

    expect([await pressKey(context), context.server.getState()]).toEqual([[], 'active']);
  });

  test('does not transmit on the channel while the callee is being rung', async () => {
    expect(await pressKey(await createOutgoingCall())).toEqual([]);
  });

  test('transmits to the other party during a talk', async () => {
    expect(await pressKey(await createActiveCall())).toEqual([SESSION_ID]);
  });

  test('does not accept a call from another organisation', async () => {
    const context = await createTestCalls();
    await context.reportState({ orgId: OTHER_ORG_ID });

    expect([await pressKey(context), context.server.getState()]).toEqual([[CHANNEL_ID], 'ringing']);
  });

  test('an on-screen button keeps talking on its channel during a ring', async () => {
    expect(await pressKey(await createRingingCall(), 'screen')).toEqual([CHANNEL_ID]);
  });
});

describe('an active talk', () => {
  test('returns the key to the channel, audibly, when the server ends it', async () => {
    const { runtime, reportState, countTones } = await createActiveCall();

    await reportState({ state: 'ended' });

    expect([getTargetKey(runtime), countTones('directEnded')]).toEqual([CHANNEL_ID, 1]);
  });

  test('is joined again after a reconnect', async () => {
    const { adapters, goOffline, goOnline } = await createActiveCall();

    goOffline();
    await goOnline();

    expect(adapters.socket.current.sentEvents).toContainEqual({ type: 'join', channelKey: SESSION_ID });
  });

  test('is left after a reconnect when it ended during the outage', async () => {
    const { runtime, server, goOffline, goOnline } = await createActiveCall();
    goOffline();
    server.saveSession({ state: 'ended' });

    await goOnline();

    expect(getTargetKey(runtime)).toBe(CHANNEL_ID);
  });

  test('can be ended offline, and the server learns it after the reconnect', async () => {
    const { directTalk, server, goOffline, goOnline } = await createActiveCall();
    goOffline();

    await directTalk.endCall(SESSION_ID);
    expect(directTalk.getSnapshot().active).toBeNull();

    await goOnline();
    expect(server.getState()).toBe('ended');
  });

  test.each([
    ['going off duty', updateSettings({ onDuty: false })],
    ['switching organisation', selectOrganisation(OTHER_ORG_ID)],
  ])('ends on %s', async (_, action) => {
    const { runtime, server } = await createActiveCall();

    runtime.store.dispatch(action);
    await flushFakeTimers();

    expect(server.getState()).toBe('ended');
  });
});
