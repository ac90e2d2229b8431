import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildMember, buildOrganisation, ORG_ID } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';

const INVITE = {
  code: 'ABCD2345',
  url: 'https://radio.example.com/invite/ABCD2345',
  orgId: ORG_ID,
  role: 'member',
  usesLeft: 10,
  email: null,
  expiresAt: '2027-01-18T09:00:00Z',
};
const INVITE_ROUTES = { 'POST /invites': INVITE, 'GET /orgs/:orgId/invites': { items: [INVITE] } };

describe('members', () => {
  test('a member who opens the list is taken to the channels', async () => {
    await renderApp({ url: '/members', organisation: buildOrganisation({ role: 'member' }) });

    expect(await screen.findByText('Yard')).toBeVisible();
    expect(screen.queryByText('Admin')).toBeNull();
  });

  test('search ignores case and accents', async () => {
    await renderApp({
      url: '/members',
      members: [buildMember(), buildMember({ userId: 'u_z', displayName: 'Zoë' })],
    });

    await typeInto('Search by name or callsign', 'ZOE');

    expect(await screen.findByText('Zoë')).toBeVisible();
    expect(screen.queryByText('Luis Bravo')).toBeNull();
  });

  test('the owner makes a member a supervisor', async () => {
    const route = `PATCH /orgs/${ORG_ID}/members/u_luis`;
    const { http } = await renderApp({ url: '/members/u_luis', routes: { [route]: buildMember() } });
    await pressButton(/Role/);

    fireEvent.press(await screen.findByRole('radio', { name: /Supervisor/ }));

    await waitFor(() => expect(http.getRequests(route)[0]?.body).toEqual({ role: 'supervisor' }));
  });

  test('a supervisor can neither demote nor remove another supervisor', async () => {
    await renderApp({
      url: '/members/u_luis',
      organisation: buildOrganisation({ role: 'supervisor' }),
      members: [buildMember({ role: 'supervisor' })],
    });

    await screen.findByText('Only the owner can change roles.');

    expect(screen.queryByRole('button', { name: /Role|Remove/ })).toBeNull();
  });

  test('removal returns to the list without that member', async () => {
    const { http } = await renderApp({ url: '/members/u_luis' });
    await pressButton(/Remove from organisation/);
    http.setRoutes({
      'DELETE /orgs/:orgId/members/u_luis': null,
      'GET /orgs/:orgId/members': { items: [buildMember({ userId: 'u_jo', displayName: 'Jo Novak' })] },
    });

    await pressButton('Remove');

    expect(await screen.findByText('1 person')).toBeVisible();
    expect(screen.queryByText('Luis Bravo')).toBeNull();
  });
});

describe('invites', () => {
  test('a new invite shows its code and QR code', async () => {
    const { http } = await renderApp({ url: '/invites/new', routes: INVITE_ROUTES });

    await typeInto('Number of people', '40');
    await pressButton('Create invite');

    expect(await screen.findByText('ABCD-2345')).toBeVisible();
    expect(screen.getByLabelText('QR code of the invite link')).toBeVisible();
    expect(http.getRequests('POST /invites')[0].body).toEqual({
      orgId: ORG_ID,
      role: 'member',
      usesLeft: 40,
    });
  });

  test('an emailed invite has one use', async () => {
    const { http } = await renderApp({ url: '/invites/new', routes: INVITE_ROUTES });
    fireEvent.press(await screen.findByRole('tab', { name: 'Email' }));

    await typeInto('Their email address', 'jo@example.com');
    await pressButton('Send invite');

    expect(http.getRequests('POST /invites')[0].body).toMatchObject({ usesLeft: 1, email: 'jo@example.com' });
  });

  test('shares the link and the code', async () => {
    const { adapters } = await renderApp({ url: '/invites/ABCD2345', routes: INVITE_ROUTES });

    await pressButton('Share invite');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/invite\/ABCD2345\n.*ABCD-2345/),
    );
  });

  test('a revoked invite leaves the list', async () => {
    const { http } = await renderApp({ url: '/invites/ABCD2345', routes: INVITE_ROUTES });
    await pressButton(/Revoke invite/);
    http.setRoutes({ 'DELETE /invites/ABCD2345': null, 'GET /orgs/:orgId/invites': { items: [] } });

    await pressButton('Revoke');

    expect(await screen.findByText('No open invites')).toBeVisible();
  });
});
