import { expect, test } from '../support/scene-fixtures.js';

test('a render error shows the crash screen, and trying again returns to the app', async ({
  api,
  openApp,
  captureScreen,
  consoleErrors,
}) => {
  consoleErrors.allow(/Cannot read properties of null|Cannot destructure/);
  const { users } = await api.createTeam({ users: [{ displayName: 'Maya Okafor' }] });
  const page = await openApp({ user: users[0], path: '/admin' });
  await page.route('**/orgs/*/invites', (route) => route.fulfill({ json: { items: [null] } }));

  await page.goto('/invites');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await captureScreen(page, 'render-error', ['light', 'dark', 'narrow']);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('tab', { name: 'Channels' })).toBeVisible();
});
