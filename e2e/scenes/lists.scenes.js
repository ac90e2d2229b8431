import { ALL_VARIANTS, expect, test } from '../support/scene-fixtures.js';
import { enableTalkBarAudio } from '../support/talk-screen.js';

const USERS = [{ displayName: 'Maya Okafor', callsign: 'BASE' }, { displayName: 'Luis Bravo' }];
const LARGE_ITEM_COUNT = 500;

/** Each screen, with the request that fills it and the text that its loaded state shows. */
const LIST_SCREENS = [
  { name: 'channels', path: '/', request: '**/orgs/*/channels', text: 'Yard' },
  { name: 'members', path: '/members', request: '**/orgs/*/members', text: 'Luis Bravo' },
  { name: 'invites', path: '/invites', request: '**/orgs/*/invites', text: 'No open invites' },
  { name: 'direct', path: '/direct', request: '**/orgs/*/direct-sessions', text: 'No direct talks yet' },
];

/** Adds copies of the last item of each response to `request`, changed by `getOverrides(index)`. */
function padResponses(page, request, user, path, getOverrides) {
  return page.route(request, async (route) => {
    const { items } = await user.get(path);
    const copies = Array.from({ length: LARGE_ITEM_COUNT - items.length }, (_, index) => ({
      ...items.at(-1),
      ...getOverrides(index + 1),
    }));
    await route.fulfill({ json: { items: [...items, ...copies] } });
  });
}

for (const { name, path, request, text } of LIST_SCREENS) {
  test(`${name} while loading, then failed`, async ({ api, openApp, captureScreen, consoleErrors }) => {
    consoleErrors.allow(/status of 400/);
    const { users } = await api.createTeam({ users: USERS });
    const page = await openApp({ user: users[0], path: 'about:blank' });
    const pendingRoutes = [];
    await page.route(request, (route) => pendingRoutes.push(route));
    await page.goto(path);
    await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    const refuseRequest = (route) => route.fulfill({ status: 400, json: { code: 'bad_request' } });
    await page.route(request, refuseRequest);
    await Promise.all(pendingRoutes.map(refuseRequest));
    const retryButton = page.getByRole('button', { name: 'Try again' });
    await expect(retryButton).toBeVisible();
    await captureScreen(page, `${name}-error`);

    await page.unroute(request);
    await retryButton.click();
    await expect(page.getByText(text)).toBeVisible();
  });
}

test('500 channels and 500 members', async ({ api, openApp, captureScreen }) => {
  const { org, users, channels } = await api.createTeam({ users: USERS });
  const settings = { selectedChannelIds: { [org.id]: channels[0].id } };
  const page = await openApp({ user: users[0], path: 'about:blank', settings });
  await padResponses(page, '**/orgs/*/channels', users[0], `/orgs/${org.id}/channels`, (index) => ({
    id: `ch_copy${index}`,
    name: `Route ${index}`,
  }));
  await padResponses(page, '**/orgs/*/members', users[0], `/orgs/${org.id}/members`, (index) => ({
    userId: `u_copy${index}`,
    displayName: `Rider ${index}`,
    callsign: `BIKE${index}`,
    role: 'member',
  }));
  await page.goto('/');
  await enableTalkBarAudio(page);
  await expect(page.getByText('Route 1', { exact: true })).toBeVisible();
  await captureScreen(page, 'channels-500', ALL_VARIANTS);

  await page.getByRole('searchbox').fill('route 49');
  await expect(page.getByText('Route 491')).toBeVisible();
  await captureScreen(page, 'channels-search', ['keyboard']);

  await page.getByRole('searchbox').fill('harbour');
  await expect(page.getByText('No channel matches')).toBeVisible();
  await captureScreen(page, 'channels-no-match');

  await page.goto('/members');
  await expect(page.getByText('500 people')).toBeVisible();
  await captureScreen(page, 'members-500');
});

test('offline, with and without a cached list', async ({ api, openApp, captureScreen, consoleErrors }) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const { org, users, channels } = await api.createTeam({ users: USERS });
  const page = await openApp({
    user: users[0],
    settings: { selectedChannelIds: { [org.id]: channels[0].id } },
  });
  await enableTalkBarAudio(page);
  await page.context().setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'channels-offline');

  await page
    .getByRole('tab', { name: 'Admin' })
    .or(page.getByRole('link', { name: 'Admin' }))
    .click();
  await page.getByRole('button', { name: /^Invites/ }).click();
  await expect(page.getByRole('heading', { name: 'Invites' })).toBeVisible();
  await captureScreen(page, 'invites-offline');
});

test('an address that does not exist', async ({ openApp, captureScreen }) => {
  const page = await openApp({ path: '/missing' });
  await expect(page.getByRole('button')).toBeVisible();
  await captureScreen(page, 'not-found');
});
