import { expect, test } from '../support/fixtures.js';

async function dragVertically(locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
  await mouse.up();
}

test('dragging its header down closes a bottom sheet', async ({ api, openApp }) => {
  const { users } = await api.createTeam({ users: [{ displayName: 'Maya Okafor' }] });
  const page = await openApp({ user: users[0], path: '/settings' });
  await page.getByRole('button', { name: /^Talk mode/ }).click();
  const title = page.getByRole('dialog').getByRole('heading');

  await dragVertically(title, 100);

  await expect(title).toBeHidden();
});

test("dragging its header up expands the dashboard's member sheet", async ({ api, openApp }) => {
  const { users } = await api.createTeam({ plan: 'premium', users: [{ displayName: 'Maya Okafor' }] });
  const page = await openApp({ user: users[0], path: '/dashboard' });
  const header = page.getByRole('button', { name: /^Members/ });
  await expect(header).toHaveAttribute('aria-expanded', 'false');

  await dragVertically(header, -150);

  await expect(header).toHaveAttribute('aria-expanded', 'true');
});
