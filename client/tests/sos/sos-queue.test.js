import { findVisibleEntry, getEntryStatus } from '~/sos/entry-status';

import { dropConnection, createErrorHandler } from '../fakes/http';
import { buildLocation } from '../fakes/location';
import { createFakeStorage } from '../fakes/storage';
import { createTestRuntime } from '../helpers/create-test-runtime';
import { buildUser, CHANNEL_ID, ORG_ID, USER_ID } from '../helpers/fixtures';
import { flushFakeTimers } from '../helpers/flush';
import {
  ACCEPTING_ROUTES,
  ACKNOWLEDGED,
  ALERT_ROUTE,
  ALERTS_ROUTE,
  answerWithOwnAlert,
  buildAlert,
} from '../helpers/sos-fixtures';

const CREATE = `POST ${ALERTS_ROUTE}`;
const CANCEL = `POST ${ALERT_ROUTE}/cancel`;
const UPDATE = `PATCH ${ALERT_ROUTE}`;
const READ = `GET ${ALERT_ROUTE}`;
const OFFLINE_ROUTES = { [CREATE]: dropConnection, [CANCEL]: dropConnection, [READ]: dropConnection };

const hangRequest = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startPhone({ routes, ...options } = {}) {
  const context = await createTestRuntime({ routes: { ...ACCEPTING_ROUTES, ...routes }, ...options });
  const { queue } = context.runtime.sos;
  await flushFakeTimers();
  const getEntry = () => findVisibleEntry(queue.getEntries());
  return {
    ...context,
    queue,
    getEntry,
    getStatus: () => getEntry() && getEntryStatus(getEntry()),
    sendAlert() {
      queue.sendAlert({ orgId: ORG_ID, channelKey: CHANNEL_ID });
      return flushFakeTimers();
    },
    advanceClock(durationMs) {
      context.adapters.clock.advance(durationMs);
      return flushFakeTimers();
    },
  };
}

test('sends at once, without waiting for a position', async () => {
  const phone = await startPhone();
  phone.adapters.location.getAccess = hangRequest;

  await phone.sendAlert();

  expect(phone.getStatus()).toBe('delivered');
});

test('attaches the position that was read during the hold, with sharing off', async () => {
  const phone = await startPhone();
  phone.adapters.location.lastKnownLocation = buildLocation(phone.adapters.clock.now());
  phone.queue.preparePosition();
  await flushFakeTimers();

  await phone.sendAlert();

  expect(phone.http.getRequests(CREATE)[0].body).toMatchObject({
    lat: 45.27,
    lng: 13.71,
    channelKey: CHANNEL_ID,
  });
});

test('reports a new position every 15 s, and stops after an hour', async () => {
  const phone = await startPhone();
  await phone.sendAlert();

  for (const [latitude, durationMs] of [
    [46, 15_000],
    [47, 3_600_000],
    [48, 15_000],
  ]) {
    phone.adapters.location.lastKnownLocation = buildLocation(phone.adapters.clock.now(), { latitude });
    await phone.advanceClock(durationMs);
  }

  expect(phone.http.getRequests(UPDATE).map(({ body }) => body.lat)).toEqual([46]);
});

test.each([
  ['is dropped', dropConnection],
  ['hangs', hangRequest],
  ['gets a server error', createErrorHandler(503, 'database_unavailable')],
  ['is rate limited', createErrorHandler(429, 'rate_limited')],
  ["gets a proxy's 403 page", createErrorHandler(403)],
  ["gets a captive portal's page", '<html></html>'],
])('retries the same alert every 5 s while the request %s', async (_, handler) => {
  const phone = await startPhone({ routes: { [CREATE]: handler } });
  await phone.sendAlert();

  await phone.advanceClock(5000);
  await phone.advanceClock(5000);

  const bodies = phone.http.getRequests(CREATE).map(({ body }) => [body.id, body.createdAt]);
  expect(bodies).toEqual(Array(3).fill([phone.getEntry().id, '2027-01-11T09:00:00.000Z']));
});

test('retries at once when the network returns', async () => {
  const phone = await startPhone({ routes: OFFLINE_ROUTES });
  await phone.sendAlert();
  phone.http.setRoutes(ACCEPTING_ROUTES);

  phone.adapters.network.setOnline(true);
  await flushFakeTimers();

  expect(phone.getStatus()).toBe('delivered');
});

test('does not say "queued" until the alert is on the disk', async () => {
  const phone = await startPhone({ routes: OFFLINE_ROUTES });
  const { storage } = phone.adapters;
  const { setItem } = storage;
  const pendingWrites = [];
  storage.setItem = (...args) =>
    new Promise((resolve) => pendingWrites.push(() => resolve(setItem(...args))));

  await phone.sendAlert();
  expect(phone.getStatus()).toBe('sending');
  pendingWrites.forEach((finishWrite) => finishWrite());
  await flushFakeTimers();

  expect(phone.getStatus()).toBe('queued');
});

describe('after a restart', () => {
  let storage;
  let alertId;

  beforeEach(async () => {
    storage = createFakeStorage();
    const phone = await startPhone({ routes: OFFLINE_ROUTES, adapters: { storage } });
    await phone.sendAlert();
    alertId = phone.getEntry().id;
    await phone.runtime.session.signOut();
    await phone.runtime.persistor.flush();
  });

  test('sends the queued alert when its account is signed in', async () => {
    const { http } = await startPhone({ adapters: { storage } });

    expect(http.getRequests(CREATE).map(({ body }) => body.id)).toEqual([alertId]);
  });

  test('neither sends nor shows it under another account', async () => {
    const phone = await startPhone({ adapters: { storage }, user: buildUser({ id: 'u_other' }) });
    await phone.advanceClock(5000);

    expect([phone.http.getRequests(CREATE), phone.getEntry()]).toEqual([[], null]);
  });
});

test('keeps a refused alert on screen and stops retrying', async () => {
  const phone = await startPhone({ routes: { [CREATE]: createErrorHandler(403, 'not_a_member') } });
  await phone.sendAlert();

  await phone.advanceClock(60_000);

  expect([phone.getStatus(), phone.http.getRequests(CREATE).length]).toEqual(['refused', 1]);
});

test('a prompt second hold adds no alert unless the first is acknowledged', async () => {
  const phone = await startPhone();
  await phone.sendAlert();
  await phone.sendAlert();
  expect(phone.http.getRequests(CREATE)).toHaveLength(1);
  phone.http.setRoutes({ [READ]: answerWithOwnAlert(ACKNOWLEDGED) });
  await phone.advanceClock(5000);

  await phone.sendAlert();

  expect(phone.http.getRequests(CREATE)).toHaveLength(2);
});

test('a later hold is queued, because the first alert may have been resolved unnoticed', async () => {
  const phone = await startPhone();
  await phone.sendAlert();
  phone.http.setRoutes(OFFLINE_ROUTES);
  await phone.advanceClock(30_000);

  await phone.sendAlert();

  expect(phone.getStatus()).toBe('queued');
});

test('an acknowledged alert does not hide the refusal of a newer one', async () => {
  const phone = await startPhone({ routes: { [CREATE]: answerWithOwnAlert(ACKNOWLEDGED) } });
  await phone.sendAlert();
  phone.http.setRoutes({ [CREATE]: createErrorHandler(403, 'premium_required') });

  await phone.sendAlert();

  expect(phone.getStatus()).toBe('refused');
});

test('a locked phone reports that a revoked session has left the alert unsent', async () => {
  const phone = await startPhone({ routes: OFFLINE_ROUTES });
  await phone.sendAlert();
  phone.adapters.appState.setActive(false);
  phone.http.setRoutes({ [CREATE]: createErrorHandler(401, 'session_invalid') });

  await phone.advanceClock(5000);

  expect(phone.adapters.notifications.shown.get('sos.own').title).toBe('SOS not sent');
});

test('a change of status in the foreground removes the notification of the earlier status', async () => {
  const phone = await startPhone({ routes: OFFLINE_ROUTES });
  const { appState, notifications } = phone.adapters;
  appState.setActive(false);
  await phone.sendAlert();
  expect(notifications.shown.get('sos.own').title).toBe('SOS queued');
  phone.http.setRoutes(ACCEPTING_ROUTES);

  appState.setActive(true);
  await flushFakeTimers();

  expect(notifications.shown.has('sos.own')).toBe(false);
});

test('a note written offline follows the alert', async () => {
  const phone = await startPhone({ routes: OFFLINE_ROUTES });
  await phone.sendAlert();
  phone.queue.setNote(phone.getEntry().id, 'Leg hurts');
  phone.http.setRoutes(ACCEPTING_ROUTES);

  await phone.advanceClock(5000);

  expect(phone.http.getRequests(UPDATE).map(({ body }) => body.note)).toEqual(['Leg hurts']);
});

test.each([
  ['never arrived', createErrorHandler(404, 'sos_not_found')],
  ['arrived without an answer', ACCEPTING_ROUTES[CANCEL]],
])('cancelling a queued alert that %s removes it', async (_, handler) => {
  const phone = await startPhone({ routes: OFFLINE_ROUTES });
  await phone.sendAlert();
  phone.queue.cancelAlert(phone.getEntry().id);
  await flushFakeTimers();
  expect(phone.getEntry()).toBeNull();
  phone.http.setRoutes({ ...ACCEPTING_ROUTES, [CANCEL]: handler });

  await phone.advanceClock(5000);

  expect([phone.queue.getEntries(), phone.http.getRequests(CREATE).length]).toEqual([[], 1]);
});

test('a cancellation that comes too late shows the alert as delivered', async () => {
  const phone = await startPhone({ routes: OFFLINE_ROUTES });
  await phone.sendAlert();
  phone.http.setRoutes({ ...ACCEPTING_ROUTES, [CANCEL]: createErrorHandler(409, 'sos_cancel_expired') });

  phone.queue.cancelAlert(phone.getEntry().id);
  await flushFakeTimers();

  expect(phone.getStatus()).toBe('delivered');
  expect(phone.runtime.store.getState().toasts[0].message).toMatch(/^Too late/);
});

test('a hanging creation does not delay the cancellation of an alert that the socket confirmed', async () => {
  const phone = await startPhone({ routes: { [CREATE]: hangRequest } });
  phone.adapters.socket.current.accept();
  await phone.sendAlert();
  const { id } = phone.getEntry();
  phone.adapters.socket.current.receive({ type: 'sos.state', alert: buildAlert({ id, userId: USER_ID }) });

  phone.queue.cancelAlert(id);
  await flushFakeTimers();

  expect(phone.queue.getEntries()).toEqual([]);
});

test('a locked phone without a socket still learns of the acknowledgement', async () => {
  const phone = await startPhone();
  await phone.sendAlert();
  phone.adapters.appState.setActive(false);
  phone.http.setRoutes({ [READ]: answerWithOwnAlert(ACKNOWLEDGED) });

  await phone.advanceClock(5000);

  expect(phone.adapters.notifications.shown.get('sos.own').title).toBe('Jo Novak has seen your SOS');
});

test('sending puts an off-duty sender on duty', async () => {
  const phone = await startPhone({ settings: { onDuty: false } });

  await phone.sendAlert();

  expect(phone.runtime.store.getState().settings.onDuty).toBe(true);
});
