import { screen } from 'expo-router/testing-library';

import { createErrorHandler } from '../fakes/http';
import { buildOrganisation, buildUser } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';

const renderMemberAccount = (routes) =>
  renderApp({ url: '/account', organisation: buildOrganisation({ role: 'member' }), routes });

test('saves a trimmed name and an upper-cased callsign', async () => {
  const { http } = await renderApp({ url: '/profile', routes: { 'PUT /me': buildUser() } });

  await typeInto('Display name', ' مايا ');
  await typeInto('Callsign (optional)', 'van7 ');
  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(http.getRequests('PUT /me')[0].body).toEqual({ displayName: 'مايا', callsign: 'VAN7' });
});

test('asks before an edited profile is discarded', async () => {
  await renderApp({ url: '/account' });
  await pressButton(/Profile/);
  await typeInto('Display name', 'Maya O');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen).toHavePathname('/account');
});

test('offers to remove a photo once it is uploaded', async () => {
  const userWithPhoto = buildUser({ photoUrl: '/users/u_maya/photo' });
  const { http } = await renderApp({ url: '/profile' });
  await screen.findByText('Add photo');
  http.setRoutes({ 'PUT /me/photo': userWithPhoto, 'GET /me': userWithPhoto });

  await pressButton('Add photo');

  expect(await screen.findByText('Remove photo')).toBeVisible();
});

test('a file that is not a photo gets a message', async () => {
  await renderApp({
    url: '/profile',
    routes: { 'PUT /me/photo': createErrorHandler(415, 'photo_unsupported') },
  });

  await pressButton('Add photo');

  expect(await screen.findByText(/^That file isn't a photo/)).toBeVisible();
});

test('hands the exported data to the device', async () => {
  const { adapters } = await renderMemberAccount({ 'GET /me/export': { user: buildUser() } });

  await pressButton(/Export my data/);

  const [, json] = adapters.sharing.saveJsonFile.mock.calls[0];
  expect(JSON.parse(json)).toEqual({ user: buildUser() });
});

test('deletion is disabled until DELETE is typed', async () => {
  await renderMemberAccount();
  await pressButton(/Delete account/);

  await typeInto('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('deletion signs the user out', async () => {
  const { runtime } = await renderMemberAccount({ 'DELETE /me': null });
  await pressButton(/Delete account/);

  await typeInto('Type DELETE to confirm', 'delete ');
  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { name: 'Change server' })).toBeVisible();
  expect(runtime.session.getToken()).toBeNull();
});

test('an owner is told which organisation prevents deletion', async () => {
  await renderApp({ url: '/account' });

  expect(await screen.findByText(/^You own Harbour Couriers/)).toBeVisible();
  expect(screen.getByRole('button', { name: /Delete account/ })).toBeDisabled();
});
