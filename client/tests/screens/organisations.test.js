import { fireEvent, screen } from 'expo-router/testing-library';

import { createErrorHandler } from '../fakes/http';
import { buildChannel, buildOrganisation, ORG_ID, USER_ID } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';

const RIDERS = buildOrganisation({ id: 'org_riders', name: 'Sunday Riders', plan: 'free' });

test('a new organisation opens on its empty channel list', async () => {
  const { http } = await renderApp({ organisation: null, channels: [], routes: { 'POST /orgs': RIDERS } });
  await pressButton('Create an organisation');
  await typeInto('Organisation name', 'Sunday Riders');
  http.setRoutes({ 'GET /orgs': { items: [RIDERS] } });

  await pressButton('Create');

  expect(await screen.findByText('No channels yet')).toBeVisible();
});

test('a refused invite code says "Invite not valid"', async () => {
  await renderApp({
    organisation: null,
    routes: { 'POST /orgs/join': createErrorHandler(403, 'invite_invalid') },
  });
  await pressButton('Join with a code');

  await typeInto('Invite code', 'abcd-2345');
  await pressButton('Join');

  expect(await screen.findByText('Invite not valid')).toBeVisible();
});

test('switching organisation shows its channels and turns sharing off', async () => {
  const { runtime } = await renderApp({
    settings: { sharingOn: true },
    routes: {
      'GET /orgs': { items: [buildOrganisation(), RIDERS] },
      'GET /orgs/org_riders/channels': {
        items: [buildChannel({ id: 'ch_ride', orgId: RIDERS.id, name: 'Ride' })],
      },
    },
  });
  await pressButton('Harbour Couriers, switch organisation');

  await pressButton(/Sunday Riders/);

  expect(await screen.findByText('Ride')).toBeVisible();
  expect(runtime.store.getState().settings.sharingOn).toBe(false);
});

test('leaving returns to the organisation list', async () => {
  const route = `DELETE /orgs/${ORG_ID}/members/${USER_ID}`;
  const { http } = await renderApp({
    url: '/organisation',
    organisation: buildOrganisation({ role: 'member' }),
  });
  await pressButton(/Leave organisation/);
  http.setRoutes({ [route]: null, 'GET /orgs': { items: [] } });

  await pressButton('Leave');

  expect(await screen.findByText('Find your team')).toBeVisible();
  expect(http.getRequests(route)).toHaveLength(1);
});

test('the owner switches the plan', async () => {
  const downgraded = buildOrganisation({ plan: 'free' });
  const { http } = await renderApp({ url: '/organisation' });
  await pressButton(/Switch to Free/);
  http.setRoutes({ 'PATCH /orgs/:orgId': downgraded, 'GET /orgs': { items: [downgraded] } });

  await pressButton('Switch plan');

  expect(await screen.findByText('Switch to Premium')).toBeVisible();
  expect(http.getRequests('PATCH /orgs/:orgId')[0].body).toEqual({ plan: 'free' });
});

test('the owner can leave after transferring ownership', async () => {
  const transferred = buildOrganisation({ role: 'supervisor', ownerId: 'u_luis' });
  const { http } = await renderApp({ url: '/organisation' });
  await pressButton(/Transfer ownership/);
  fireEvent.press(await screen.findByRole('radio', { name: /Luis Bravo/ }));
  http.setRoutes({ 'POST /orgs/:orgId/transfer': transferred, 'GET /orgs': { items: [transferred] } });

  await pressButton('Transfer');

  expect(await screen.findByText('Leave organisation')).toBeVisible();
  expect(http.getRequests('POST /orgs/:orgId/transfer')[0].body).toEqual({ userId: 'u_luis' });
});

test('a removed member is taken to the organisation list', async () => {
  const organisations = [buildOrganisation({ role: 'member' })];
  const refuseRemovedMember = () => {
    organisations.pop();
    createErrorHandler(403, 'not_a_member')();
  };

  await renderApp({
    routes: {
      'GET /orgs': () => ({ items: [...organisations] }),
      'GET /orgs/:orgId/channels': refuseRemovedMember,
    },
  });

  expect(await screen.findByText('Find your team')).toBeVisible();
});
