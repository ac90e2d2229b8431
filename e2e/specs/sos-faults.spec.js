import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { json } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { listenOnLoopback } from '../../dev/support/http.mjs';
import { createApiClient } from '../support/api-client.js';
import { startApiServer } from '../support/api-server.js';
import { createDatabase } from '../support/database.js';

// The client is not an ES module package, so Playwright compiles its files to CommonJS.
const require = createRequire(import.meta.url);
const { configureStore } = require('@reduxjs/toolkit');
const axios = require('axios');
const { createApi } = require('../../client/src/api/client.js');
const { addSosEntry, sosQueueSlice, updateSosEntry } = require('../../client/src/redux/sos-queue-slice.js');
const { createSosDelivery } = require('../../client/src/sos/sos-delivery.js');

const SEED = 20_270_111;
const ALERT_COUNT = 200;
const KILL_COUNT = 3;
const SENDER_COUNT = 4;
const CLOCK_SPEED = 10;
const POLL_OPTIONS = { timeout: 120_000, intervals: [100] };
/** Longer than an SOS push's retry delay, and than the lease of an attempt whose server was killed. */
const PUSH_RETRY_DELAY_MS = 15_000;

/** Returns a function that picks one of its `options` with the Park-Miller generator, and counts the picks. */
function createPicker(seed, counts) {
  let state = seed;
  return (options) => {
    state = (state * 48_271) % 2_147_483_647;
    const option = options[state % options.length];
    counts[option] = (counts[option] ?? 0) + 1;
    return option;
  };
}

async function startFailingGateway(pickFault) {
  const payloads = [];
  const server = createServer(async (request, response) => {
    const payload = await json(request).catch(() => null);
    const fault = pickFault(['none', 'none', 'none', 'gatewayError', 'gatewayReset']);
    if (!payload || fault === 'gatewayReset') return request.socket.destroy();
    if (fault === 'none') payloads.push(payload);
    response.writeHead(fault === 'none' ? 200 : 503).end();
  });
  return { ...(await listenOnLoopback(server, 0)), payloads };
}

function createFaultyHttp(pickFault) {
  const sendRequest = axios.getAdapter('http');
  return async (requestConfig) => {
    const config = { ...requestConfig, proxy: false };
    const fault = pickFault(['none', 'none', 'droppedRequest', 'droppedResponse', 'duplicateRequest']);
    if (fault === 'droppedRequest') throw new Error('the request was dropped');
    const copyCount = fault === 'duplicateRequest' ? 3 : 1;
    const [response] = await Promise.all(Array.from({ length: copyCount }, () => sendRequest(config)));
    if (fault === 'droppedResponse') throw new Error('the response was dropped');
    return response;
  };
}

/** The app's own queue and delivery, with a faster clock. It stops following an alert once it is delivered. */
function createDevice(user, { http, getServerUrl }) {
  const store = configureStore({ reducer: sosQueueSlice.reducer });
  const listUnsentEntries = () => store.getState().entries.filter(({ alert }) => !alert);
  const { deliverEntries } = createSosDelivery({
    api: createApi({ http, getServerUrl, getToken: () => user.token }),
    clock: {
      now: Date.now,
      setTimeout: (callback, delayMs) => setTimeout(callback, delayMs / CLOCK_SPEED),
      clearTimeout,
    },
    dispatch: store.dispatch,
    getEntries: listUnsentEntries,
    onAlert: (alert) => store.dispatch(updateSosEntry({ id: alert.id, alert })),
  });
  const queueAlert = (id) => store.dispatch(addSosEntry({ id, orgId: user.orgId, createdAtMs: Date.now() }));
  return { queueAlert, deliverEntries, listUnsentEntries };
}

const faultCounts = {};
let database;
let gateway;
let server;

async function startServer() {
  server = await startApiServer({
    DATABASE_URL: database.url,
    PUSH_GATEWAY_URL: gateway.url,
    PUSH_GATEWAY_SECRET: 'gateway-secret-of-at-least-32-characters',
  });
}

test.beforeEach(async () => {
  test.setTimeout(400_000);
  database = await createDatabase();
  gateway = await startFailingGateway(createPicker(SEED, faultCounts));
  await startServer();
});

test.afterEach(async () => {
  await server.stop();
  await gateway.stop();
  await database.drop();
});

test(`${ALERT_COUNT} alerts each exist once and reach every supervisor, whatever fails`, async () => {
  const { users } = await createApiClient(server.url).createTeam({
    plan: 'premium',
    users: [
      { displayName: 'Maya Okafor' },
      { displayName: 'Jo Novak', role: 'supervisor' },
      ...Array.from({ length: SENDER_COUNT }, (_, index) => ({ displayName: `Courier ${index}` })),
    ],
  });
  const [owner, supervisor, ...senders] = users;
  const http = createFaultyHttp(createPicker(SEED + 1, faultCounts));
  const devices = senders.map((sender) => createDevice(sender, { http, getServerUrl: () => server.url }));
  const countUnsentAlerts = () => devices.flatMap((device) => device.listUnsentEntries()).length;
  const alertIds = Array.from({ length: ALERT_COUNT }, () => randomUUID()).sort();
  const batchSize = ALERT_COUNT / (KILL_COUNT + 1);

  for (let batchIndex = 0; batchIndex <= KILL_COUNT; batchIndex += 1) {
    const batch = alertIds.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize);
    batch.forEach((id, index) => devices[index % SENDER_COUNT].queueAlert(id));
    const unsentCount = countUnsentAlerts();
    devices.forEach((device) => device.deliverEntries());
    if (batchIndex === KILL_COUNT) break;
    // The kill lands while this batch's requests and pushes are in progress.
    await expect.poll(countUnsentAlerts, POLL_OPTIONS).toBeLessThan(unsentCount - batchSize / 5);
    await server.stop('SIGKILL');
    await startServer();
  }
  await expect.poll(countUnsentAlerts, POLL_OPTIONS).toBe(0);

  const response = await fetch(`${server.url}/orgs/${owner.orgId}/sos-alerts`, {
    headers: { Authorization: `Bearer ${owner.token}` },
  });
  const { items } = await response.json();
  expect(items.map(({ id, state, version }) => [id, state, version]).sort()).toEqual(
    alertIds.map((id) => [id, 'open', 1]),
  );
  for (const { id: userId } of [owner, supervisor]) {
    async function listNotifiedAlertIds() {
      await createApiClient(server.url).post('/e2e/clock/advance', { durationMs: PUSH_RETRY_DELAY_MS });
      const pushes = gateway.payloads.filter(({ userIds }) => userIds.includes(userId));
      // A push may arrive twice, but then under one id.
      return [...new Map(pushes.map(({ id, data }) => [id, data.alertId])).values()].sort();
    }
    await expect.poll(listNotifiedAlertIds, { ...POLL_OPTIONS, intervals: [1000] }).toEqual(alertIds);
  }
  expect(Object.keys(faultCounts)).toHaveLength(6);
});
