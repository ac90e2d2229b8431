import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/support/environment.mjs';
import { createEmailAddress } from '../support/api-client.js';
import { startApiServer } from '../support/api-server.js';
import { getMappedLaunchOptions } from '../support/app-browser.js';
import { readRecording } from '../support/audio-recorder.js';
import { getAudibleSegments } from '../support/correlation.js';
import { expect, test as base, provideService, WORKER_SCOPE } from '../support/fixtures.js';
import { SITE_HOST, SITE_URL, startNginx } from '../support/nginx.js';
import { runServerModule } from '../support/processes.js';
import { setUpProfile, signInByEmail } from '../support/sign-in-screen.js';
import { enableAudio, pressPttButton, waitForPttLabel } from '../support/talk-screen.js';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'client/dist');
const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'client/assets/icon.png');
const MIN_AUDIBLE_SEGMENT_COUNT = 3;

/** The production export and entry point, behind nginx with deploy/nginx/walkie.conf. */
const test = base.extend({
  apiServer: [
    async ({ databaseUrl, mailSink }, use) => {
      runServerModule(['walkie.migrate'], databaseUrl);
      const environment = {
        DATABASE_URL: databaseUrl,
        SESSION_SECRET: randomBytes(32).toString('hex'),
        PUBLIC_URL: SITE_URL,
        LOG_LEVEL: 'debug',
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: mailSink.smtpPort,
        SMTP_SECURITY: 'none',
        MAIL_FROM: 'walkie@example.com',
      };
      await provideService(await startApiServer(environment, 'walkie.main'), use);
    },
    WORKER_SCOPE,
  ],
  nginx: [
    async ({ apiServer }, use) =>
      provideService(await startNginx({ apiPort: apiServer.port, exportDirectory: EXPORT_DIRECTORY }), use),
    WORKER_SCOPE,
  ],
  launchOptions: [
    ({ nginx }, use) =>
      use(
        getMappedLaunchOptions({
          [`${SITE_HOST}:443`]: nginx.httpsPort,
          [`${SITE_HOST}:80`]: nginx.httpPort,
        }),
      ),
    WORKER_SCOPE,
  ],
  /** Opens `path` on a new device, and signs in there as a new user. */
  signUp: ({ openApp, waitForMail }, use) =>
    use(async (displayName, options) => {
      const email = createEmailAddress();
      const page = await openApp({ storageState: undefined, ...options });
      await signInByEmail(page, email, waitForMail);
      await setUpProfile(page, displayName);
      return { page, email };
    }),
});

test.use({ baseURL: SITE_URL, ignoreHTTPSErrors: true });

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const readToken = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('walkie.session')).token);

/** Sends a request from `page`, as its user, and resolves to the response's body. */
async function callApi(page, apiPath, body) {
  return page.evaluate(
    async ([url, token, json]) => {
      const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
      return (await fetch(url, { method: json ? 'POST' : 'GET', headers, body: json })).json();
    },
    [apiPath, await readToken(page), body && JSON.stringify(body)],
  );
}

async function createInvitedChannel(page) {
  await expect(page.getByRole('button', { name: 'Create an organisation' })).toBeVisible();
  const { id: orgId } = await callApi(page, '/orgs', { name: 'Harbour Couriers' });
  const channel = await callApi(page, `/orgs/${orgId}/channels`, { name: 'Yard' });
  return { channel, invite: await callApi(page, '/invites', { orgId }) };
}

async function openChannel(page) {
  await page.getByRole('button', { name: /^Yard/ }).first().click();
  await enableAudio(page);
}

async function expectAudioDelivery(speakerPage, listenerPage) {
  const countSegments = async () =>
    getAudibleSegments((await readRecording(listenerPage, 'output')).samples).length;
  const initialCount = await countSegments();
  await pressPttButton(speakerPage);
  await waitForPttLabel(listenerPage, 'Listening');
  await expect.poll(countSegments).toBeGreaterThanOrEqual(initialCount + MIN_AUDIBLE_SEGMENT_COUNT);
  await speakerPage.mouse.up();
  await waitForPttLabel(listenerPage, 'Hold to talk');
}

test('two people sign in by emailed code and talk, and no log identifies them', async ({
  signUp,
  waitForMail,
  nginx,
  apiServer,
}) => {
  const ann = await signUp('Ann Owner', { recordAudio: true });
  const { channel, invite } = await createInvitedChannel(ann.page);
  await ann.page.reload();
  await ann.page.getByRole('button', { name: /^Harbour Couriers/ }).click();
  await openChannel(ann.page);
  const ben = await signUp('Ben Guest', { recordAudio: true, path: invite.url });
  await clickButton(ben.page, 'Join');
  await openChannel(ben.page);
  // This URL is also a route of the API.
  await expect(ben.page).toHaveURL(`${SITE_URL}/channels/${channel.id}`);
  await ben.page.reload();
  await enableAudio(ben.page);

  await expectAudioDelivery(ann.page, ben.page);
  await expectAudioDelivery(ben.page, ann.page);

  const logs = apiServer.getLog() + (await nginx.readLogs());
  const [signInCode] = /\b\d{6}\b/.exec((await waitForMail(ben.email)).text);
  expect(logs).toContain('"resource":"auth"');
  for (const value of [ann.email, ben.email, signInCode, invite.code, await readToken(ann.page)]) {
    expect(logs).not.toContain(value);
  }
});

test('a profile photo uploads and shows under the content security policy', async ({ signUp }) => {
  const { page } = await signUp('Ann Owner');
  await expect(page.getByRole('button', { name: 'Create an organisation' })).toBeVisible();
  await page.goto('/profile');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /photo/i }).first().click();
  await (await fileChooser).setFiles(PHOTO_PATH);

  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 512);
});

test('the content security policy blocks injected markup from running', async ({
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(/Content Security Policy/);
  const page = await openApp();

  const directive = await page.evaluate(
    () =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        document.body.insertAdjacentHTML('beforeend', '<button id="injected" onclick="void 0"></button>');
        document.getElementById('injected').click();
      }),
  );

  expect(directive).toBe('script-src-attr');
});

test('cleartext requests are redirected to TLS', async ({ nginx }) => {
  const response = await fetch(`http://127.0.0.1:${nginx.httpPort}/privacy`, { redirect: 'manual' });

  expect(response.headers.get('Location')).toBe(`${SITE_URL}/privacy`);
});
