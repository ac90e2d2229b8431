import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createErrorHandler } from '../fakes/http';
import { TOKEN } from '../helpers/create-test-runtime';
import { buildOrganisation, buildUser } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';

const EMAIL_PROVIDER = { id: 'email', kind: 'email', displayName: 'Email' };
const GOOGLE_PROVIDER = { id: 'google', kind: 'oidc', displayName: 'Google' };

function renderSignedOut({ routes, ...options } = {}) {
  return renderApp({
    isSignedIn: false,
    routes: {
      'GET /auth/providers': { items: [EMAIL_PROVIDER, GOOGLE_PROVIDER] },
      'POST /auth/email/code': null,
      'POST /auth/email': { token: TOKEN },
      'POST /auth/google/authorize': { authorizationUrl: 'https://accounts.example.com/authorize' },
      'POST /auth/google': { token: TOKEN },
      ...routes,
    },
    ...options,
  });
}

async function signInByEmail(code = '123456') {
  await typeInto('Email', ' maya@example.com ');
  await pressButton('Email me a code');
  await typeInto('Sign-in code', code);
  await pressButton('Sign in');
}

test('shows only the providers that the server has configured', async () => {
  await renderSignedOut({ routes: { 'GET /auth/providers': { items: [GOOGLE_PROVIDER] } } });

  await screen.findByRole('button', { name: 'Continue with Google' });

  expect(screen.queryByLabelText('Email')).toBeNull();
});

test('an emailed code typed with a space leads to the organisation list', async () => {
  const { http } = await renderSignedOut();

  await signInByEmail('123 456');

  expect(await screen.findByText('Organisations')).toBeVisible();
  expect(http.getRequests('POST /auth/email')[0].body).toMatchObject({
    email: 'maya@example.com',
    code: '123456',
  });
});

test('a wrong code gets a message', async () => {
  await renderSignedOut({ routes: { 'POST /auth/email': createErrorHandler(400, 'sign_in_code_invalid') } });

  await signInByEmail();

  expect(await screen.findByText(/^That code isn't right/)).toBeVisible();
});

test("a provider's deep link is exchanged once, with the verifier of its challenge", async () => {
  const { adapters, http } = await renderSignedOut();
  adapters.signInBrowser.open.mockResolvedValue({ code: 'one-time-code' });

  await pressButton('Continue with Google');

  expect(await screen.findByText('Organisations')).toBeVisible();
  expect(http.getRequests('POST /auth/google/authorize')[0].body).toEqual({
    redirectUri: 'pushtalkwalkie://sign-in-callback',
    codeChallenge: 'challenge',
  });
  expect(http.getRequests('POST /auth/google').map(({ body }) => body)).toEqual([
    { code: 'one-time-code', codeVerifier: 'verifier', language: 'en' },
  ]);
});

test('a callback that arrives both as a deep link and as the browser result is exchanged once', async () => {
  const { adapters, http } = await renderSignedOut();
  adapters.signInBrowser.open.mockImplementation(async () => {
    router.navigate('/sign-in-callback?code=one-time-code');
    return { code: 'one-time-code' };
  });

  await pressButton('Continue with Google');

  expect(await screen.findByText('Organisations')).toBeVisible();
  expect(http.getRequests('POST /auth/google')).toHaveLength(1);
  expect(router.canGoBack()).toBe(false);
});

test('a callback for a sign-in that this device did not start is refused', async () => {
  const { runtime } = await renderSignedOut({ url: '/sign-in-callback?code=foreign' });

  expect(await screen.findByText(/^The sign-in didn't finish/)).toBeVisible();
  expect(runtime.session.getSnapshot().status).toBe('signedOut');
});

test('an invite link survives sign-in and profile set-up', async () => {
  const organisation = buildOrganisation({ role: 'member' });
  const { http } = await renderSignedOut({
    url: '/invite/ABCD2345',
    user: buildUser({ displayName: null, callsign: null }),
    organisation: null,
    routes: {
      'GET /invites/ABCD2345': { organisationName: organisation.name },
      'POST /orgs/join': organisation,
      'PUT /me': buildUser(),
    },
  });
  await signInByEmail();
  await typeInto('Display name', 'Maya Okafor');
  http.setRoutes({ 'GET /me': buildUser() });
  await pressButton('Continue');
  await screen.findByText('Join Harbour Couriers?');
  http.setRoutes({ 'GET /orgs': { items: [organisation] } });

  await pressButton('Join');

  expect(await screen.findByText('Yard')).toBeVisible();
  expect(http.getRequests('POST /orgs/join')[0].body).toEqual({ code: 'ABCD2345' });
});

test('an invite link that arrives while the app is open keeps the channels one step back', async () => {
  await renderApp({ routes: { 'GET /invites/:code': { organisationName: 'Sunday Riders' } } });
  await screen.findByText('Yard');

  await act(async () => router.navigate('/invite/ABCD2345'));
  await screen.findByText('Join Sunday Riders?');
  await pressButton('Cancel');
  await pressButton('Back');

  expect(await screen.findByText('Yard')).toBeVisible();
  expect(router.canGoBack()).toBe(false);
});

test('requests go to the server address that the user enters', async () => {
  const { http } = await renderSignedOut();
  await pressButton('Change server');
  await typeInto('Server address', 'Radio.Example.com/');
  await pressButton('Connect');

  await signInByEmail();

  expect(http.getRequests('POST /auth/email')[0].baseUrl).toBe('https://radio.example.com');
});

test('an address where no server answers is not saved', async () => {
  const { runtime, http } = await renderSignedOut();
  await pressButton('Change server');
  http.setRoutes({ 'GET /auth/providers': '<html></html>' });

  await typeInto('Server address', 'example.com');
  await pressButton('Connect');

  expect(await screen.findByText(/^No Push Talk Walkie server answers/)).toBeVisible();
  expect(runtime.store.getState().settings.serverUrl).toBeNull();
});

test('a 401 returns to the sign-in screen', async () => {
  await renderApp({ routes: { 'GET /orgs/:orgId/channels': createErrorHandler(401, 'session_invalid') } });

  expect(await screen.findByRole('button', { name: 'Change server' })).toBeVisible();
});

test('a build whose only address is cleartext asks for a server and sends no request', async () => {
  const serverPolicy = { defaultUrl: 'http://radio.example.com', isCleartextAllowed: false };

  const { http } = await renderApp({ isSignedIn: false, adapters: { serverPolicy } });

  expect(await screen.findByText(/enter your team's server address/)).toBeVisible();
  expect(http.getRequests('GET /auth/providers')).toEqual([]);
});
