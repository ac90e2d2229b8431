import fc from 'fast-check';

import { createTestRuntime } from '../helpers/create-test-runtime';
import { buildOrganisation, USER_ID } from '../helpers/fixtures';
import { flushFakeTimers } from '../helpers/flush';
import { ACKNOWLEDGED, buildAlert, RESOLVED } from '../helpers/sos-fixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startPhone(options) {
  const context = await createTestRuntime(options);
  const { socket, clock, playback } = context.adapters;
  socket.current.accept();
  await flushFakeTimers();
  return {
    ...context,
    getSnapshot: context.runtime.sos.receiver.getSnapshot,
    receiveAlert: (overrides) => socket.current.receive({ type: 'sos.state', alert: buildAlert(overrides) }),
    isAlarmRepeating() {
      const toneCount = playback.tones.length;
      clock.advance(3000);
      return playback.tones.length > toneCount;
    },
  };
}

test("a supervisor's alarm repeats, off duty and minimised too, until anyone acknowledges", async () => {
  const phone = await startPhone({ settings: { onDuty: false, tonesOn: false } });
  phone.receiveAlert();
  phone.runtime.sos.receiver.hideAlerts();
  expect(phone.isAlarmRepeating()).toBe(true);

  phone.receiveAlert(ACKNOWLEDGED);

  expect(phone.isAlarmRepeating()).toBe(false);
});

test('a member hears the alarm once, also with tones off', async () => {
  const organisation = buildOrganisation({ role: 'member' });
  const phone = await startPhone({ organisation, settings: { tonesOn: false } });

  phone.receiveAlert();

  expect([phone.adapters.playback.tones.length, phone.isAlarmRepeating()]).toEqual([1, false]);
});

test("the user's own alert neither sounds nor covers the screen", async () => {
  const phone = await startPhone();

  phone.receiveAlert({ userId: USER_ID });

  expect([phone.getSnapshot().presentedIds, phone.isAlarmRepeating()]).toEqual([[], false]);
});

test('signing out stops the alarm', async () => {
  const phone = await startPhone();
  phone.receiveAlert();

  await phone.runtime.session.signOut();

  expect([phone.getSnapshot().alerts, phone.isAlarmRepeating()]).toEqual([[], false]);
});

test('a locked phone shows a notification until the alert is acknowledged', async () => {
  const phone = await startPhone();
  const { appState, notifications } = phone.adapters;
  appState.setActive(false);

  phone.receiveAlert({ note: 'Leg hurts' });
  expect(notifications.shown.get('sos.alert-1')).toMatchObject({ kind: 'alarm', body: 'Leg hurts' });
  phone.receiveAlert(ACKNOWLEDGED);

  expect(notifications.shown.has('sos.alert-1')).toBe(false);
});

test.each([
  ['waits behind an unanswered one', {}, ['alert-1', 'alert-2']],
  ['takes over from an acknowledged one', ACKNOWLEDGED, ['alert-2', 'alert-1']],
])('a new alert %s', async (_, firstState, expectedIds) => {
  const phone = await startPhone();
  phone.receiveAlert();
  phone.receiveAlert(firstState);

  phone.receiveAlert({ id: 'alert-2' });

  expect(phone.getSnapshot().presentedIds).toEqual(expectedIds);
});

test('an event that overtakes the list is kept', async () => {
  let answerRequest;
  const routes = { 'GET /me/sos-alerts': () => new Promise((resolve) => (answerRequest = resolve)) };
  const phone = await startPhone({ routes });
  phone.receiveAlert();

  answerRequest({ items: [] });
  await flushFakeTimers();

  expect(phone.getSnapshot().alerts).toHaveLength(1);
});

test('an alert that closed during a disconnection disappears on reconnecting', async () => {
  const phone = await startPhone();
  phone.receiveAlert();
  phone.adapters.socket.current.drop();
  phone.adapters.clock.advance(2000);

  phone.adapters.socket.current.accept();
  await flushFakeTimers();

  expect(phone.getSnapshot().alerts).toEqual([]);
});

test('an alert arrives without a socket', async () => {
  const phone = await startPhone();
  phone.adapters.socket.current.drop();
  phone.http.setRoutes({ 'GET /me/sos-alerts': { items: [buildAlert()] } });

  phone.adapters.clock.advance(15_000);
  await flushFakeTimers();

  expect(phone.getSnapshot().presentedIds).toEqual(['alert-1']);
});

test('a push in the foreground presents an alert that a half-open socket has lost', async () => {
  const phone = await startPhone();
  phone.http.setRoutes({ 'GET /me/sos-alerts': { items: [buildAlert()] } });

  phone.adapters.push.receive({ type: 'sos' });
  await flushFakeTimers();

  expect(phone.getSnapshot().presentedIds).toEqual(['alert-1']);
});

test('the latest version wins in any order of events', async () => {
  const phone = await startPhone();
  const versions = [{ state: 'open', version: 1 }, ACKNOWLEDGED, RESOLVED];
  let runIndex = 0;

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...versions), { minLength: 1 }), (events) => {
      const id = `alert-${(runIndex += 1)}`;
      events.forEach((fields) => phone.receiveAlert({ ...fields, id }));

      const { state } = versions.findLast((version) => events.includes(version));
      expect(phone.getSnapshot().alerts.find((alert) => alert.id === id)?.state ?? 'resolved').toBe(state);
    }),
    { seed: 7, numRuns: 50 },
  );
});
