import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startIdentityProvider } from '../../dev/identity-provider/identity-provider.mjs';
import { startMailSink } from '../../dev/mail-sink/mail-sink.mjs';
import { ROOT_DIRECTORY } from '../../dev/support/environment.mjs';
import { createApiClient } from './api-client.js';
import { startApiServer } from './api-server.js';
import { APP_URL, PUBLIC_API_URL, getLaunchOptions, getStorageState } from './app-browser.js';
import { installAudioRecorder } from './audio-recorder.js';
import { createDatabase } from './database.js';
import { connectSocketClient } from './socket-client.js';
import { startWebServer } from './web-server.js';

export const WORKER_SCOPE = { scope: 'worker', timeout: 120_000 };

/** Calls `use` with `service`, and stops the service afterwards. */
export async function provideService(service, use) {
  try {
    await use(service);
  } finally {
    await service.stop();
  }
}

const serviceFixtures = {
  exportDirectory: [process.env.WEB_EXPORT_DIRECTORY ?? 'dev/client/dist', { scope: 'worker', option: true }],
  webServer: [
    async ({ exportDirectory }, use) =>
      provideService(await startWebServer(path.resolve(ROOT_DIRECTORY, exportDirectory)), use),
    WORKER_SCOPE,
  ],
  mailSink: [
    async ({}, use) => provideService(await startMailSink({ smtpPort: 0, pagePort: 0 }), use),
    WORKER_SCOPE,
  ],
  identityProvider: [
    async ({}, use) => provideService(await startIdentityProvider({ port: 0 }), use),
    WORKER_SCOPE,
  ],
  databaseUrl: [
    async ({}, use) => {
      const database = await createDatabase();
      await use(database.url);
      await database.drop();
    },
    WORKER_SCOPE,
  ],
  apiServer: [
    async ({ databaseUrl, mailSink, identityProvider }, use) => {
      const apiServer = await startApiServer({
        DATABASE_URL: databaseUrl,
        PUBLIC_URL: PUBLIC_API_URL,
        SMTP_PORT: mailSink.smtpPort,
        OIDC_ISSUER: identityProvider.url,
      });
      await provideService(apiServer, use);
    },
    WORKER_SCOPE,
  ],
  launchOptions: [
    ({ webServer, apiServer }, use) =>
      use(getLaunchOptions({ webPort: webServer.port, apiPort: apiServer.port })),
    WORKER_SCOPE,
  ],
};

export const test = base.extend(serviceFixtures).extend({
  baseURL: APP_URL,

  api: ({ apiServer }, use) => use(createApiClient(apiServer.url)),

  /** Fails the test when the API logs an unhandled exception, and attaches the API's log to a failed test. */
  apiLogCheck: [
    async ({ apiServer }, use, testInfo) => {
      const startIndex = apiServer.getLog().length;
      await use();
      const log = apiServer.getLog().slice(startIndex);
      expect.soft(log, "the API's log").not.toContain('Traceback');
      if (testInfo.errors.length > 0) await testInfo.attach('api.log', { body: log });
    },
    { auto: true },
  ],

  /** Fails the test on a console error or an uncaught exception, unless `allow` was given a matching RegExp. */
  consoleErrors: async ({}, use) => {
    const messages = [];
    const allowedPatterns = [];
    await use({
      allow: (pattern) => allowedPatterns.push(pattern),
      watchContext(context) {
        context.on('weberror', (webError) => messages.push(webError.error().stack));
        context.on('console', (message) => {
          if (message.type() === 'error') messages.push(`${message.text()} ${message.location().url}`);
        });
      },
    });
    const unexpectedMessages = messages.filter(
      (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
    );
    expect(unexpectedMessages, 'console errors').toEqual([]);
  },

  /**
   * Opens the app on a new device: `openApp({ user, path, settings, recordAudio, ...contextOptions })`.
   * Without `user` the device is signed out. Permissions that `permissions` does not list are denied.
   */
  openApp: async ({ browser, consoleErrors }, use) => {
    const contexts = [];
    await use(async ({ user, path: appPath = '/', settings, recordAudio, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        permissions: ['microphone'],
        storageState: getStorageState(user, settings),
        ...contextOptions,
      });
      contexts.push(context);
      consoleErrors.watchContext(context);
      if (recordAudio) await installAudioRecorder(context);
      const page = await context.newPage();
      await page.goto(appPath);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Connects `user` to the realtime endpoint without a browser. */
  connectSocket: async ({ apiServer }, use) => {
    const clients = [];
    await use(async ({ token, orgId }) => {
      const client = await connectSocketClient({ apiUrl: apiServer.url, token, orgId });
      clients.push(client);
      return client;
    });
    clients.forEach((client) => client.close());
  },

  /** Resolves to the newest message that was sent to `address`. */
  waitForMail: ({ mailSink }, use) =>
    use(async (address) => {
      const fetchNewestMessage = async () => {
        const response = await fetch(`${mailSink.pageUrl}/messages?${new URLSearchParams({ to: address })}`);
        return (await response.json()).items[0];
      };
      await expect.poll(fetchNewestMessage, { message: `mail to ${address}` }).toBeDefined();
      return fetchNewestMessage();
    }),

  /** Moves the API's clock forward by `durationMs` and fires the timers that become due, until the test ends. */
  advanceServerClock: async ({ api }, use) => {
    await use((durationMs) => api.post('/e2e/clock/advance', { durationMs }));
    await api.post('/e2e/clock/reset');
  },
});

export { expect };
