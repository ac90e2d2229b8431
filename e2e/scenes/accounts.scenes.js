import path from 'node:path';
import { createEmailAddress } from '../support/api-client.js';
import { PUBLIC_API_URL } from '../support/app-browser.js';
import { ALL_VARIANTS, FORM_VARIANTS, expect, test } from '../support/scene-fixtures.js';

const PHOTO_PATH = path.join(import.meta.dirname, '../fixtures/photo.heic');

test('sign-in', async ({ openApp, captureScreen }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await captureScreen(page, 'sign-in', [...ALL_VARIANTS, 'tablet']);

  await page.getByRole('button', { name: 'Change server' }).click();
  await page.getByLabel('Server address').fill('our radio');
  await page.getByRole('button', { name: 'Connect' }).click();
  await captureScreen(page, 'server-address', FORM_VARIANTS);
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByLabel('Email', { exact: true }).fill(createEmailAddress());
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Sign-in code').fill('481516');
  await captureScreen(page, 'sign-in-code', FORM_VARIANTS);
});

test('sign-in with every provider', async ({ openApp, captureScreen }) => {
  const items = [
    { id: 'google', kind: 'oidc', displayName: 'Google' },
    { id: 'apple', kind: 'oidc', displayName: 'Apple' },
    { id: 'oidc', kind: 'oidc', displayName: 'Company sign-in' },
    { id: 'email', kind: 'email', displayName: 'Email' },
  ];
  const page = await openApp({ path: '/privacy' });
  await page.route('**/auth/providers', (route) => route.fulfill({ json: { items } }));
  await page.goto('/sign-in');
  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
  await captureScreen(page, 'sign-in-providers');
});

test('invited visitor', async ({ openApp, captureScreen }) => {
  const page = await openApp({ path: '/invite/ABCD2345' });
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await captureScreen(page, 'sign-in-invited');
});

test('sign-in failures', async ({ openApp, captureScreen, consoleErrors }) => {
  consoleErrors.allow(/ERR_FAILED/);
  const page = await openApp({ path: '/sign-in-callback?error=identity_provider_failed' });
  await expect(page.getByText("You aren't signed in")).toBeVisible();
  await captureScreen(page, 'sign-in-failed');

  await page.route(`${PUBLIC_API_URL}/**`, (route) => route.abort());
  await page.getByRole('button', { name: 'Back to sign-in' }).click();
  await expect(page.getByText(/^Can't reach the server/)).toBeVisible();
  await captureScreen(page, 'server-unreachable');
});

test('profile set-up', async ({ api, openApp, captureScreen }) => {
  const page = await openApp({ user: await api.createUser() });
  await expect(page.getByLabel('Display name')).toBeVisible();
  await captureScreen(page, 'profile-setup', ['light', 'dark', 'narrow']);

  await page.getByLabel(/^Callsign/).fill('van 7!');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'profile-setup-errors', FORM_VARIANTS);
});

test('account', async ({ api, openApp, captureScreen }) => {
  const user = await api.createUser({ displayName: 'Luis Bravo', callsign: 'VAN7' });
  const page = await openApp({ user, path: '/account' });
  await expect(page.getByText('Export my data')).toBeVisible();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: /Delete account/ }).click();
  await captureScreen(page, 'delete-account', [...FORM_VARIANTS, 'narrow']);

  await page.goto('/profile');
  await expect(page.getByLabel('Display name')).toBeVisible();
  await captureScreen(page, 'profile');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.locator('img[src^="blob:"]').last()).toBeVisible();
  await captureScreen(page, 'profile-photo');

  await page.goto('/privacy');
  await expect(page.getByText('Who can hear you')).toBeVisible();
  await captureScreen(page, 'privacy');
});
