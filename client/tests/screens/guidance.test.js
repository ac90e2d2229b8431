import { screen } from 'expo-router/testing-library';

import { buildChannel, buildMember, buildOrganisation, USER_ID } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';

const buildChannels = (count) =>
  Array.from({ length: count }, (_, index) => buildChannel({ id: `ch_${index}`, name: `Route ${index}` }));

describe('invite prompt', () => {
  test('leads the only member to a new invite', async () => {
    await renderApp({ members: [buildMember({ userId: USER_ID, role: 'owner' })] });

    await pressButton('Invite people');

    expect(await screen.findByRole('button', { name: 'Create invite' })).toBeVisible();
  });

  test('is absent once there is a second member', async () => {
    await renderApp();
    await screen.findByText('Quiet so far');

    expect(screen.queryByText("It's only you so far")).toBeNull();
  });
});

describe('channel search', () => {
  test('filters a long list by name', async () => {
    await renderApp({ channels: buildChannels(12) });

    await typeInto('Search channels', 'route 11');

    expect(await screen.findByText('Route 11')).toBeVisible();
    expect(screen.queryByText('Route 0')).toBeNull();
  });

  test('is absent from a short list', async () => {
    await renderApp({ channels: buildChannels(11) });
    await screen.findByText('Route 0');

    expect(screen.queryByLabelText('Search channels')).toBeNull();
  });
});

describe('locked feature', () => {
  test('links the owner to the plan', async () => {
    await renderApp({ url: '/dashboard', organisation: buildOrganisation({ plan: 'free' }) });

    await pressButton('Change plan');

    expect(await screen.findByText('Switch to Premium')).toBeVisible();
  });

  test('tells a supervisor who can change the plan', async () => {
    await renderApp({
      url: '/dashboard',
      organisation: buildOrganisation({ plan: 'free', role: 'supervisor' }),
    });

    expect(await screen.findByText(/^The owner of your organisation/)).toBeVisible();
    expect(screen.queryByText('Change plan')).toBeNull();
  });
});

test('the Account screen confirms a sign-out', async () => {
  const { runtime } = await renderApp({ url: '/account' });

  await pressButton('Sign out');

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  expect(runtime.session.getSnapshot().status).toBe('signedIn');
});
