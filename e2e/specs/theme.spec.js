import { expect, test } from '../support/fixtures.js';

test('a chosen theme overrides the system theme and survives a reload', async ({ api, openApp }) => {
  const { users } = await api.createTeam({ users: [{ displayName: 'Maya Okafor' }] });
  const page = await openApp({ user: users[0], path: '/settings', colorScheme: 'dark' });
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', 'rgb(222, 228, 230)');

  await page.getByRole('button', { name: /Theme/ }).click();
  await page.getByRole('radio', { name: /Light/ }).click();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('persist:settings'))).toContain('light');
  await page.reload();

  await expect(title).toHaveCSS('color', 'rgb(45, 45, 55)');
});
