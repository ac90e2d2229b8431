import { screen } from 'expo-router/testing-library';

import { createFakePush } from '../fakes/push';
import { OTHER_ORG_ID } from '../helpers/direct-server';
import { buildOrganisation, CHANNEL_ID, ORG_ID } from '../helpers/fixtures';
import { renderApp } from '../helpers/render-app';
import { runInAct } from '../helpers/talk-driver';

const ROUTES = {
  'GET /orgs': {
    items: [buildOrganisation(), buildOrganisation({ id: OTHER_ORG_ID, name: 'Sunday Riders' })],
  },
};

async function tapPush(data, options) {
  const { runtime, adapters } = await renderApp({ routes: ROUTES, ...options });
  await runInAct(() => adapters.push.press(data));
  return runtime.store.getState().settings;
}

test('a missed call that launched the app opens the Direct tab', async () => {
  const push = createFakePush({ launchData: { type: 'direct.missed', orgId: ORG_ID } });

  await renderApp({ adapters: { push } });

  expect(await screen.findByText('No direct talks yet')).toBeOnTheScreen();
});

test("a missed call in another organisation opens that organisation's Direct tab", async () => {
  const settings = await tapPush(
    { type: 'direct.missed', orgId: OTHER_ORG_ID },
    { url: `/channels/${CHANNEL_ID}` },
  );

  expect(await screen.findByText('No direct talks yet')).toBeOnTheScreen();
  expect(settings.selectedOrgId).toBe(OTHER_ORG_ID);
});

test('a switch of organisation says that it stopped location sharing', async () => {
  await tapPush({ type: 'broadcast.missed', orgId: OTHER_ORG_ID }, { settings: { sharingOn: true } });

  expect(await screen.findByText('Switched to Sunday Riders. Location sharing is off.')).toBeOnTheScreen();
});

test.each(['sos', 'direct.ringing'])(
  '%s keeps the selected organisation, since it shows in all',
  async (type) => {
    expect((await tapPush({ type, orgId: OTHER_ORG_ID })).selectedOrgId).toBe(ORG_ID);
  },
);

test('a ring selects its organisation when none is selected, so that a socket opens', async () => {
  await tapPush({ type: 'direct.ringing', orgId: OTHER_ORG_ID }, { settings: { selectedOrgId: null } });

  expect(await screen.findByText('Sunday Riders')).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

test('an organisation that the user has left leads to the organisation list', async () => {
  await tapPush({ type: 'direct.missed', orgId: 'org_left' });

  expect(await screen.findByText('Sunday Riders')).toBeOnTheScreen();
  expect(screen).toHavePathname('/organisations');
});

test.each([{}, { type: 'constructor', orgId: OTHER_ORG_ID }, { type: 'direct.missed' }])(
  'the payload %j changes nothing',
  async (data) => {
    expect((await tapPush(data)).selectedOrgId).toBe(ORG_ID);
    expect(screen).toHavePathname('/');
  },
);
