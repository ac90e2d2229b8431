import { expect, test } from '../support/fixtures.js';
import { getGeolocation, uploadFixes } from '../support/location-fixes.js';

const USERS = [{ displayName: 'Ann Archer' }, { displayName: 'Ben Baker' }];
const METRIC_MAP = { path: '/map', locale: 'en-IE' };

test('acceptance check 6: the marker follows a move of 200 m, and is stale 2 min after sharing stops', async ({
  api,
  openApp,
  advanceServerClock,
}) => {
  const { users } = await api.createTeam({ users: USERS });
  const viewer = await openApp({ user: users[0], ...METRIC_MAP });
  const sharer = await openApp({
    user: users[1],
    ...METRIC_MAP,
    settings: { shareIntervalSec: 5 },
    permissions: ['geolocation'],
    geolocation: getGeolocation(0, 0),
  });
  await sharer.getByRole('switch', { name: 'Share my location' }).click();
  await sharer.getByRole('button', { name: 'Start sharing' }).click();
  const marker = viewer.getByRole('button', { name: /^Ben Baker/ });
  await expect(marker).toBeVisible();
  const getMarkerY = async () => (await marker.boundingBox()).y;
  await expect.poll(getMarkerY).toBeGreaterThan(0);
  const startY = await getMarkerY();

  await sharer.context().setGeolocation(getGeolocation(0, 200));

  // A lone marker is shown at zoom 16, where one point is 1.418 m at this latitude.
  await expect.poll(async () => (startY - (await getMarkerY())) * 1.418).toBeCloseTo(200, -1);

  await sharer.getByRole('switch', { name: 'Sharing my location' }).click();
  await expect(marker).toHaveAccessibleName('Ben Baker, Sharing off');

  await advanceServerClock(120_000);
  await viewer.clock.setSystemTime(Date.now() + 120_000);
  await expect(marker).toHaveAccessibleName('Ben Baker, 2 min ago · Sharing off');
});

test("a deleted account's marker disappears at once", async ({ api, openApp }) => {
  const { users } = await api.createTeam({ users: USERS });
  await uploadFixes(users[1], [{ eastM: 0, northM: 0 }]);
  const viewer = await openApp({ user: users[0], ...METRIC_MAP });
  const marker = viewer.getByRole('button', { name: /^Ben Baker/ });
  await expect(marker).toBeVisible();

  await users[1].delete('/me');

  await expect(marker).toBeHidden();
});
