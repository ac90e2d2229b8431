import { ALL_VARIANTS, expect, test } from '../support/scene-fixtures.js';

async function createUser(api) {
  const { users } = await api.createTeam({ users: [{ displayName: 'Maya Ortiz' }] });
  return users[0];
}

test('talk button', async ({ api, openApp, captureScreen }) => {
  const page = await openApp({ user: await createUser(api), path: '/hardware-key' });
  await expect(page.getByText('No button chosen')).toBeVisible();
  await captureScreen(page, 'key-unmapped');

  await page.getByRole('button', { name: 'Choose a button' }).click();
  await page.keyboard.press('Space');
  await expect(page.getByText('The space bar already works')).toBeVisible();
  await captureScreen(page, 'key-refused', ['light', 'dark', 'narrow']);

  await page.keyboard.press('F8');
  await expect(page.getByText('F8 key')).toBeVisible();
  await captureScreen(page, 'key-mapped', ['light', 'dark', 'desktop']);
});

test('Bluetooth pairing in a browser', async ({ api, openApp, captureScreen }) => {
  const page = await openApp({ user: await createUser(api), path: '/ble-button' });
  await expect(page.getByText("Bluetooth buttons don't work here")).toBeVisible();
  await captureScreen(page, 'bluetooth-unsupported');
});

test('radio check', async ({ api, openApp, captureScreen }) => {
  const page = await openApp({ user: await createUser(api), path: '/radio-check' });
  await expect(page.getByText(/ms to the server and back/)).toBeVisible();
  await captureScreen(page, 'check-start', ALL_VARIANTS);

  await page.getByRole('button', { name: 'Test: Microphone' }).click();
  await expect(page.getByText('We heard you.')).toBeVisible();
  await page.getByRole('button', { name: 'Test: Speaker' }).click();
  await expect(page.getByText('Do you hear the sound?')).toBeVisible();
  await captureScreen(page, 'check-running', ['light', 'dark', 'narrow']);
});
