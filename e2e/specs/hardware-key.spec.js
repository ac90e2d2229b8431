import { expect, test } from '../support/fixtures.js';
import { enableAudio, waitForPttLabel } from '../support/talk-screen.js';

test('a mapped keyboard key survives a reload, and transmits until the window loses focus', async ({
  api,
  openApp,
}) => {
  const { users, channels } = await api.createTeam({ users: [{ displayName: 'Maya Ortiz' }] });
  const page = await openApp({ user: users[0], path: '/hardware-key' });
  await page.getByRole('button', { name: 'Choose a button' }).click();
  await page.keyboard.press('F8');
  await page.waitForFunction(() => localStorage.getItem('persist:settings').includes('F8'));
  await page.goto(new URL(`/channels/${channels[0].id}`, page.url()).href);
  await enableAudio(page);

  await page.keyboard.down('F8');
  await waitForPttLabel(page, 'Release to listen');
  await page.evaluate(() => window.dispatchEvent(new Event('blur')));

  await expect(page.getByText('Hold to talk')).toBeVisible();
});
