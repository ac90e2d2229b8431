import { ALL_VARIANTS, expect, test } from '../support/scene-fixtures.js';

test('settings', async ({ api, openApp, captureScreen }) => {
  const { org, users, channels } = await api.createTeam({
    users: [{ displayName: 'Maya Okafor', callsign: 'BASE' }],
  });
  const settings = { selectedChannelIds: { [org.id]: channels[0].id } };
  const page = await openApp({ user: users[0], path: '/settings', settings });
  await page.getByRole('heading', { name: 'Settings' }).click();
  await expect(page.getByTestId('talk-bar')).toContainText('Channel clear');
  await captureScreen(page, 'top', ALL_VARIANTS);

  await page.getByRole('button', { name: /Talk mode/ }).click();
  await expect(page.getByRole('radio', { name: /Toggle/ })).toBeVisible();
  await captureScreen(page, 'talk-mode', ['light', 'dark', 'desktop']);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.mouse.move(195, 300);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.wheel(0, 4000);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeInViewport();
  await captureScreen(page, 'bottom');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen(page, 'sign-out', ['light', 'dark', 'narrow']);
});
