import fc from 'fast-check';

import { SYNC_DELAY_MS } from '~/direct/call-tracker';

import { createTestCalls } from '../helpers/create-test-calls';
import { PEER_ID, SESSION_ID } from '../helpers/direct-server';
import { CHANNEL_ID, USER_ID } from '../helpers/fixtures';
import { flushFakeTimers } from '../helpers/flush';

const STEP_NAMES = [
  'accept',
  'decline',
  'end',
  'acceptElsewhere',
  'closeElsewhere',
  'deliverEvent',
  'disconnect',
  'reconnect',
  'wait',
];
const STEPS = fc.array(
  fc.record({ name: fc.constantFrom(...STEP_NAMES), index: fc.nat(), isAwaited: fc.boolean() }),
  { maxLength: 14 },
);
const PHASE_RANKS = { ringing: 0, active: 1 };

jest.useFakeTimers();

function getPhase({ incoming, outgoing, active }) {
  if (active) return 'active';
  return incoming || outgoing ? 'ringing' : 'closed';
}

/** Runs `steps` against one call. Socket events arrive late, repeated and in any order, or never. */
async function runScenario(isIncoming, steps) {
  const context = await createTestCalls();
  const { adapters, runtime, directTalk, server, goOffline, goOnline, advanceClock } = context;
  const isOnline = () => runtime.radio.getSnapshot().connection === 'online';
  const phases = [];
  directTalk.subscribe(() => phases.push(getPhase(directTalk.getSnapshot())));
  await context.reportState(isIncoming ? {} : { userA: USER_ID, userB: PEER_ID });
  const reports = [];
  let hasEnded = false;

  function changeState(nextStates) {
    const state = nextStates[server.getState()];
    if (state) server.saveSession({ state });
  }

  const actions = {
    accept: () => directTalk.getSnapshot().incoming && directTalk.acceptCall(SESSION_ID),
    decline: () => directTalk.getSnapshot().incoming && directTalk.declineCall(SESSION_ID),
    end() {
      const { outgoing, active } = directTalk.getSnapshot();
      if (!outgoing && !active) return;
      hasEnded = true;
      directTalk.endCall(SESSION_ID);
    },
    acceptElsewhere: () => changeState({ ringing: 'active' }),
    closeElsewhere: () => changeState({ ringing: 'missed', active: 'ended' }),
    deliverEvent: (index) =>
      isOnline() &&
      adapters.socket.current.receive({ type: 'direct.state', session: reports[index % reports.length] }),
    disconnect: () => isOnline() && goOffline(),
    reconnect: () => isOnline() || goOnline(),
    wait: () => advanceClock(SYNC_DELAY_MS),
  };
  for (const { name, index, isAwaited } of steps) {
    reports.push(server.saveSession({}));
    actions[name](index);
    if (isAwaited) await flushFakeTimers();
  }
  await flushFakeTimers();
  if (isOnline()) goOffline();
  await goOnline();
  await advanceClock(SYNC_DELAY_MS);
  return { ...context, phases, hasEnded };
}

function checkScenarios(assertOutcome) {
  return fc.assert(
    fc.asyncProperty(fc.boolean(), STEPS, async (isIncoming, steps) =>
      assertOutcome(await runScenario(isIncoming, steps)),
    ),
    { seed: 20270111, numRuns: 150 },
  );
}

test("after a reconnect, the calls and the PTT target match the server's state", () =>
  checkScenarios(({ runtime, directTalk, server }) => {
    const expectedPhase = server.getState() in PHASE_RANKS ? server.getState() : 'closed';
    expect(getPhase(directTalk.getSnapshot())).toBe(expectedPhase);
    expect(runtime.radio.getSnapshot().targetChannelKey).toBe(
      expectedPhase === 'active' ? SESSION_ID : CHANNEL_ID,
    );
  }));

test('a call that has been active never rings again', () =>
  checkScenarios(({ phases }) => {
    const ranks = phases.filter((phase) => phase in PHASE_RANKS).map((phase) => PHASE_RANKS[phase]);
    expect(ranks).toEqual([...ranks].sort());
  }));

test('a call that the user ended is closed on the server', () =>
  checkScenarios(({ server, hasEnded }) => {
    expect(hasEnded && server.getState() in PHASE_RANKS).toBe(false);
  }));
