import { ACKNOWLEDGEMENT_TIMEOUT_MS, UPLOAD_RETRY_DELAY_MS } from '~/location/fix-uploader';
import { createMemberEntry } from '~/location/member-status';
import { getWatchdogTimeoutMs } from '~/location/watchdog';
import { selectOrganisation, updateSettings } from '~/redux/settings-slice';
import { createRuntime } from '~/runtime';

import { dropConnection, createErrorHandler } from '../fakes/http';
import { buildLocation, createFakeLocation } from '../fakes/location';
import { createTestRuntime } from '../helpers/create-test-runtime';
import { ORG_ID, buildMember } from '../helpers/fixtures';

const UPLOAD_ROUTE = 'POST /orgs/:orgId/locations';
const INTERVAL_MS = 5000;
const WATCHDOG_TIMEOUT_MS = getWatchdogTimeoutMs(INTERVAL_MS);

beforeEach(() => jest.useFakeTimers());

const settlePromises = () => jest.advanceTimersByTimeAsync(0);

async function startSharing(options) {
  const context = await createTestRuntime({
    routes: { [UPLOAD_ROUTE]: {} },
    settings: { sharingOn: true, shareIntervalSec: 5 },
    ...options,
  });
  await settlePromises();
  const { adapters, http } = context;
  return {
    ...context,
    getBatches: () => http.getRequests(UPLOAD_ROUTE).map(({ body }) => body),
    async deliverFixes(count, coords) {
      for (let index = 0; index < count; index += 1) {
        adapters.clock.advance(INTERVAL_MS);
        await adapters.location.deliverLocations(buildLocation(adapters.clock.now(), coords));
      }
    },
  };
}

/** Starts a second runtime on the first one's storage, with no screen, as the OS does for the task. */
async function relaunchInBackground({ runtime, adapters }) {
  await jest.advanceTimersByTimeAsync(1000);
  await runtime.persistor.flush();
  const { storage, tokenStorage } = adapters;
  const fresh = (await createTestRuntime({ isSignedIn: false, routes: { [UPLOAD_ROUTE]: {} } })).adapters;
  const nextAdapters = { ...fresh, storage, tokenStorage, location: createFakeLocation() };
  nextAdapters.appState.setActive(false);
  nextAdapters.clock.advance(adapters.clock.now() - nextAdapters.clock.now());
  createRuntime(nextAdapters);
  return nextAdapters;
}

test('nothing is tracked until the user turns sharing on', async () => {
  const { adapters } = await startSharing({ settings: {} });

  expect(adapters.location.startCount).toBe(0);
});

test('tracking starts with the interval and the persistent notification', async () => {
  const { adapters } = await startSharing();

  expect(adapters.location.updates).toMatchObject({
    intervalMs: 5000,
    notification: { title: 'Sharing your location' },
  });
});

test('a new interval applies at once', async () => {
  const { runtime, adapters } = await startSharing();

  runtime.store.dispatch(updateSettings({ shareIntervalSec: 60 }));
  await settlePromises();

  expect(adapters.location.updates.intervalMs).toBe(60_000);
});

test("a fix is uploaded with the battery level and the device's clock", async () => {
  const { deliverFixes, getBatches } = await startSharing();

  await deliverFixes(1);

  const time = '2027-01-11T09:00:05.000Z';
  expect(getBatches()).toMatchObject([
    { sentAt: time, fixes: [{ lat: 45.27, batteryLevel: 0.78, recordedAt: time }] },
  ]);
});

describe.each([
  ['the toggle', (runtime) => runtime.locationSharing.turnOff()],
  ['going off duty', (runtime) => runtime.store.dispatch(updateSettings({ onDuty: false }))],
  ['leaving the organisation', (runtime) => runtime.store.dispatch(selectOrganisation(null))],
  ['a switch of organisation', (runtime) => runtime.store.dispatch(selectOrganisation('org_other'))],
  ['sign-out', (runtime) => runtime.session.signOut()],
])('after %s', (_, stopSharing) => {
  test('tracking stops and a late fix is not sent', async () => {
    const { runtime, adapters, deliverFixes, getBatches } = await startSharing();

    await stopSharing(runtime);
    await settlePromises();
    await deliverFixes(1);

    expect(adapters.location.updates).toBeNull();
    expect(getBatches().flatMap(({ fixes }) => fixes)).toEqual([]);
  });
});

test('turning sharing off tells the server at once', async () => {
  const { runtime, getBatches } = await startSharing();

  runtime.locationSharing.turnOff();
  await settlePromises();

  expect(getBatches()).toMatchObject([{ sharingStoppedAt: '2027-01-11T09:00:00.000Z' }]);
});

test('a removal that only the upload reveals stops tracking', async () => {
  const { adapters, deliverFixes } = await startSharing({
    routes: { [UPLOAD_ROUTE]: createErrorHandler(403, 'not_a_member') },
  });

  await deliverFixes(1);
  await settlePromises();

  expect(adapters.location.updates).toBeNull();
});

test('sign-out erases the queued fixes', async () => {
  const { runtime, adapters, deliverFixes } = await startSharing();
  adapters.network.setOnline(false);
  await deliverFixes(3);

  await runtime.session.signOut();
  await settlePromises();

  expect(await adapters.storage.getItem('locationQueue')).toBe('[]');
});

test('tracking starts when the user returns from granting the permission', async () => {
  const { adapters } = await startSharing({
    adapters: { location: createFakeLocation({ access: 'denied' }) },
  });
  expect(adapters.location.updates).toBeNull();

  adapters.location.access = 'granted';
  adapters.appState.setActive(true);
  await settlePromises();

  expect(adapters.location.updates).not.toBeNull();
});

test('a failed upload is retried', async () => {
  const { adapters, http, deliverFixes, getBatches } = await startSharing({
    routes: { [UPLOAD_ROUTE]: dropConnection },
  });
  await deliverFixes(1);
  http.setRoutes({ [UPLOAD_ROUTE]: {} });

  adapters.clock.advance(UPLOAD_RETRY_DELAY_MS);
  await settlePromises();

  expect(getBatches().map(({ fixes }) => fixes.length)).toEqual([1, 1]);
});

describe('with the socket open', () => {
  async function sendFixOverSocket() {
    const context = await startSharing();
    const socket = context.adapters.socket.current;
    socket.accept();
    const delivery = context.adapters.location.deliverLocations(buildLocation(context.adapters.clock.now()));
    await settlePromises();
    return { ...context, socket, delivery, event: socket.sentEvents.find(({ type }) => type === 'loc') };
  }

  test('an acknowledged fix needs no request', async () => {
    const { socket, event, delivery, getBatches } = await sendFixOverSocket();

    socket.receive({ type: 'loc.ack', requestId: event.requestId });
    await delivery;

    expect([event.fixes.length, getBatches().length]).toEqual([1, 0]);
  });

  test('an unacknowledged fix is sent again over HTTP', async () => {
    const { adapters, event, delivery, getBatches } = await sendFixOverSocket();

    adapters.clock.advance(ACKNOWLEDGEMENT_TIMEOUT_MS);
    await delivery;

    expect(getBatches()).toMatchObject([{ fixes: event.fixes }]);
  });
});

test('a fix that launches the app in the background is uploaded', async () => {
  const { location, clock, http } = await relaunchInBackground(await startSharing());

  await location.deliverLocations(buildLocation(clock.now()));

  expect(http.getRequests(UPLOAD_ROUTE)).toMatchObject([
    { params: { orgId: ORG_ID }, body: { fixes: [{ lat: 45.27 }] } },
  ]);
});

test('sharing that the OS resumes in the background is announced', async () => {
  const { location } = await relaunchInBackground(await startSharing());

  await settlePromises();

  expect(location.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Sharing your location' }),
  );
});

test("the device's latest fix is available, and not sent, while sharing is off", async () => {
  const { runtime, adapters, getBatches } = await startSharing({ settings: {} });
  adapters.location.lastKnownLocation = buildLocation(1000);

  expect(await runtime.locationSharing.getLatestFix()).toMatchObject({ lat: 45.27, recordedAtMs: 1000 });
  expect(getBatches()).toEqual([]);
});

describe('field failures', () => {
  const getUploadedTimes = (batches) =>
    batches.flatMap(({ fixes }) => fixes.map((fix) => Date.parse(fix.recordedAt))).sort((a, b) => a - b);

  test('fixes that Doze delivers as one batch leave no gap over twice the interval', async () => {
    const { adapters, deliverFixes, getBatches } = await startSharing();
    adapters.appState.setActive(false);
    await deliverFixes(1);
    const startMs = adapters.clock.now();
    adapters.clock.advance(180_000);

    const locations = Array.from({ length: 60 }, (_, index) => buildLocation(startMs + (index + 1) * 3000));
    await adapters.location.deliverLocations(...locations);

    const times = getUploadedTimes(getBatches());
    expect(times.at(-1)).toBe(adapters.clock.now());
    expect(Math.max(...times.slice(1).map((time, index) => time - times[index]))).toBeLessThanOrEqual(
      2 * INTERVAL_MS,
    );
  });

  test('the watchdog restarts silent tracking and warns the user', async () => {
    const { runtime, adapters } = await startSharing();
    adapters.appState.setActive(false);

    adapters.clock.advance(2 * WATCHDOG_TIMEOUT_MS);
    await settlePromises();

    expect(adapters.location.startCount).toBe(3);
    expect(runtime.locationSharing.getSnapshot().isStalled).toBe(true);
    expect(adapters.notifications.shown.get('location-stalled').title).toBe('Your location is not updating');
  });

  test('a tap on the warning opens the Map tab', async () => {
    const { runtime, adapters } = await startSharing();
    adapters.clock.advance(2 * WATCHDOG_TIMEOUT_MS);

    adapters.notifications.press('location-stalled');
    await settlePromises();

    expect(runtime.navigation.getRequest().href).toBe('/map');
  });

  test('a fix withdraws the warning', async () => {
    const { runtime, adapters, deliverFixes } = await startSharing();
    adapters.clock.advance(2 * WATCHDOG_TIMEOUT_MS);

    await deliverFixes(1);

    expect(runtime.locationSharing.getSnapshot().isStalled).toBe(false);
    expect(adapters.notifications.shown.has('location-stalled')).toBe(false);
  });

  test('ten minutes parked shows "Stopped" and not stale', async () => {
    const { adapters, deliverFixes, getBatches } = await startSharing();

    await deliverFixes(120, { speed: -1 });

    const [fix] = getBatches().at(-1).fixes;
    const latestFix = { ...fix, isSharing: true, recordedAtMs: Date.parse(fix.recordedAt) };
    const entry = createMemberEntry(buildMember(), latestFix, adapters.clock.now());
    expect(entry).toMatchObject({ isStopped: true, isStale: false });
  });

  test('after 20 min offline and an app restart the whole trail is uploaded, newest first', async () => {
    const context = await startSharing();
    context.adapters.network.setOnline(false);
    await context.deliverFixes(240);

    const { http } = await relaunchInBackground(context);
    await settlePromises();

    const batches = http.getRequests(UPLOAD_ROUTE).map(({ body }) => body);
    expect(new Set(getUploadedTimes(batches)).size).toBe(240);
    expect(batches[0].fixes.at(-1).recordedAt).toBe('2027-01-11T09:20:00.000Z');
  });
});
