import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getSelectedChannelId } from '~/redux/settings-slice';

import { dropConnection } from '../fakes/http';
import { buildChannel, buildMember, buildOrganisation, CHANNEL_ID } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';

const MEMBER_OF_PREMIUM = buildOrganisation({ role: 'member' });

function reportOverview(adapters, channel) {
  return act(async () => {
    adapters.socket.current.accept();
    adapters.socket.current.receive({
      type: 'overview.channels',
      channels: [{ channelKey: CHANNEL_ID, ...channel }],
    });
  });
}

describe('channel list', () => {
  test('shows the live speaker and online count', async () => {
    const { adapters } = await renderApp();
    await screen.findByRole('button', { name: /^Yard, 0 online/ });

    await reportOverview(adapters, { onlineCount: 12, holderId: 'u_luis' });

    expect(
      await screen.findByRole('button', { name: 'Yard, 12 online, Luis Bravo is talking' }),
    ).toBeVisible();
  });

  test('names the last speaker after a transmission', async () => {
    const { adapters } = await renderApp();
    await screen.findByText('Quiet so far');
    await reportOverview(adapters, { onlineCount: 1, holderId: 'u_luis' });

    await reportOverview(adapters, { onlineCount: 1, holderId: null });

    expect(await screen.findByText('Luis Bravo · just now')).toBeVisible();
  });

  test('marks a private channel', async () => {
    await renderApp({ channels: [buildChannel({ isPrivate: true })] });

    expect(await screen.findByRole('button', { name: /^Yard, Private/ })).toBeVisible();
  });

  test('the duty switch turns duty off', async () => {
    const { runtime } = await renderApp();

    fireEvent.press(await screen.findByRole('switch', { name: 'On duty' }));

    expect(runtime.store.getState().settings.onDuty).toBe(false);
  });

  test('a member of a premium organisation is not offered a new channel', async () => {
    await renderApp({ organisation: MEMBER_OF_PREMIUM, channels: [] });

    await screen.findByText('No channels yet');

    expect(screen.queryByRole('button', { name: /New channel|Create a channel/ })).toBeNull();
  });

  test('a member of a free group is offered a new channel', async () => {
    await renderApp({ organisation: { ...MEMBER_OF_PREMIUM, plan: 'free' }, channels: [] });

    expect(await screen.findByRole('button', { name: 'Create a channel' })).toBeVisible();
  });
});

describe('new channel', () => {
  test('is listed and selected once created', async () => {
    const channels = [];
    const createChannel = ({ body }) => channels[channels.push(buildChannel({ id: 'ch_new', ...body })) - 1];
    const { runtime } = await renderApp({
      routes: {
        'GET /orgs/:orgId/channels': () => ({ items: [...channels] }),
        'POST /orgs/:orgId/channels': createChannel,
      },
    });

    await pressButton('Create a channel');
    await typeInto('Channel name', '  North   route ');
    await pressButton('Create channel');

    expect(await screen.findByRole('button', { name: /^North route, .*Selected$/ })).toBeVisible();
    expect(getSelectedChannelId(runtime.store.getState())).toBe('ch_new');
  });

  test('a name that is too long gets a message and is not sent', async () => {
    const { http } = await renderApp({ url: '/new-channel' });

    await typeInto('Channel name', 'x'.repeat(31));
    await pressButton('Create channel');

    expect(await screen.findByText('Use at most 30 characters. This has 31.')).toBeVisible();
    expect(http.getRequests('POST /orgs/:orgId/channels')).toEqual([]);
  });

  test('a failed save keeps the typed name', async () => {
    await renderApp({ url: '/new-channel', routes: { 'POST /orgs/:orgId/channels': dropConnection } });

    await typeInto('Channel name', 'Depot');
    await pressButton('Create channel');

    expect(await screen.findByText(/^No connection\. Check/)).toBeVisible();
    expect(screen.getByLabelText('Channel name')).toHaveDisplayValue('Depot');
  });
});

describe('channel settings', () => {
  const url = `/channel-settings/${CHANNEL_ID}`;

  test('renames the channel', async () => {
    const { http } = await renderApp({ url });
    const renamed = buildChannel({ name: 'Depot' });
    await pressButton(/Rename channel/);
    http.setRoutes({ 'PATCH /channels/:id': renamed, 'GET /orgs/:orgId/channels': { items: [renamed] } });

    await typeInto('Channel name', 'Depot');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Depot' })).toBeVisible();
    expect(http.getRequests('PATCH /channels/:id')[0].body).toEqual({ name: 'Depot' });
  });

  test('deleting the selected channel deselects it and returns to the list', async () => {
    const { runtime, http } = await renderApp({
      url,
      settings: { selectedChannelIds: { org_harbour: CHANNEL_ID } },
    });
    await pressButton(/Delete channel/);
    http.setRoutes({ 'DELETE /channels/:id': null, 'GET /orgs/:orgId/channels': { items: [] } });

    await pressButton('Delete');

    expect(await screen.findByText('No channels yet')).toBeVisible();
    expect(getSelectedChannelId(runtime.store.getState())).toBeNull();
  });

  test('grants a member access to a private channel', async () => {
    const { http } = await renderApp({
      url,
      channels: [buildChannel({ isPrivate: true })],
      routes: { 'GET /channels/:id/members': { items: [] }, 'PUT /channels/:id/members/:userId': null },
    });
    const accessSwitch = await screen.findByRole('switch', { name: 'Luis Bravo', checked: false });
    http.setRoutes({ 'GET /channels/:id/members': { items: [buildMember()] } });

    fireEvent.press(accessSwitch);

    await waitFor(() =>
      expect(http.getRequests(`PUT /channels/${CHANNEL_ID}/members/u_luis`)).toHaveLength(1),
    );
    expect(await screen.findByRole('switch', { name: 'Luis Bravo', checked: true })).toBeVisible();
  });
});
