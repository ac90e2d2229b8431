import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { dropConnection, createErrorHandler } from '../fakes/http';
import { buildLocation, createFakeLocation } from '../fakes/location';
import { buildDirectSession } from '../helpers/direct-server';
import { buildOrganisation, CHANNEL_ID } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';
import {
  ACCEPTING_ROUTES,
  ACKNOWLEDGED,
  ALERT_ROUTE,
  ALERTS_ROUTE,
  answerWithOwnAlert,
  buildAlert,
  CANCELLED,
  RESOLVED,
} from '../helpers/sos-fixtures';

const TALK_URL = `/channels/${CHANNEL_ID}`;
const CREATE = `POST ${ALERTS_ROUTE}`;
const POSITION = { lat: 45.3, lng: 13.7, accuracyM: 9, locatedAt: '2027-01-11T09:00:00.000Z' };

const findSosButton = () => screen.findByRole('button', { name: 'SOS, hold for 2 seconds' });
const queryButton = (name) => screen.queryByRole('button', { name });

async function fireHold(...states) {
  await findSosButton();
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('sos-hold'),
      states.map((state) => ({ state })),
    ),
  );
}

async function startHold() {
  await findSosButton();
  await act(async () => getByGestureTestId('sos-hold').handlers.onBegin());
}

async function renderSender({ routes, ...options } = {}) {
  const context = await renderApp({ url: TALK_URL, routes: { ...ACCEPTING_ROUTES, ...routes }, ...options });
  await fireHold(State.BEGAN, State.ACTIVE, State.END);
  return context;
}

async function renderRecipient({ alert, ...options } = {}) {
  const context = await renderApp(options);
  const { socket } = context.adapters;
  const receiveAlert = (overrides) =>
    act(async () =>
      socket.current.receive({ type: 'sos.state', alert: buildAlert({ ...alert, ...overrides }) }),
    );
  await act(async () => socket.current.accept());
  await receiveAlert();
  return { ...context, receiveAlert };
}

describe('sending', () => {
  test.each([TALK_URL, '/ride'])('a full hold on %s sends the alert', async (url) => {
    await renderSender({ url });

    expect(await screen.findByText('SOS delivered')).toBeOnTheScreen();
  });

  test('an early release sends nothing', async () => {
    const { http } = await renderApp({ url: TALK_URL });
    await findSosButton();
    const { handlers } = getByGestureTestId('sos-hold');

    // fireGestureHandler would insert an ACTIVE state, which an early release never reaches.
    await act(async () => handlers.onBegin());
    expect(screen.getByText('Keep holding')).toBeOnTheScreen();
    await act(async () => handlers.onFinalize());

    expect(screen.getByText(/^Nothing was sent/)).toBeOnTheScreen();
    expect(http.getRequests(CREATE)).toEqual([]);
  });

  test('a hold that loses its screen says that nothing was sent', async () => {
    await renderApp({ url: TALK_URL });
    await startHold();

    await act(async () => router.replace('/settings'));

    expect(screen.getByText(/^Nothing was sent/)).toBeOnTheScreen();
  });

  test('an incoming call does not cover a hold', async () => {
    const { adapters } = await renderApp({ url: TALK_URL });
    await act(async () => adapters.socket.current.accept());
    await startHold();

    await act(async () =>
      adapters.socket.current.receive({ type: 'direct.state', session: buildDirectSession() }),
    );
    expect(screen.queryByTestId('call-dialog')).toBeNull();
    await act(async () => getByGestureTestId('sos-hold').handlers.onFinalize());

    expect(screen.getByTestId('call-dialog')).toBeOnTheScreen();
  });

  test("a hold during a direct talk alerts the sender's channel", async () => {
    const session = buildDirectSession({ state: 'active', acceptedAt: '2027-01-11T09:00:00Z' });
    const { adapters, http } = await renderApp({
      url: `/direct-sessions/${session.id}`,
      settings: { selectedChannelIds: { [session.orgId]: CHANNEL_ID } },
      routes: { ...ACCEPTING_ROUTES, 'GET /direct-sessions/:id/transmissions': { items: [] } },
    });
    await act(async () => adapters.socket.current.accept());
    await act(async () => adapters.socket.current.receive({ type: 'direct.state', session }));

    await fireHold(State.BEGAN, State.ACTIVE, State.END);

    expect(http.getRequests(CREATE)[0].body.channelKey).toBe(CHANNEL_ID);
  });

  test('the only supervisor is not told to wait for a supervisor', async () => {
    await renderSender();

    expect(await screen.findByText(/^There is no other supervisor/)).toBeOnTheScreen();
  });

  test('the sign-in screen reports an alert that a revoked session has left unsent', async () => {
    await renderSender({
      routes: { [CREATE]: createErrorHandler(401, 'session_invalid'), 'GET /auth/providers': { items: [] } },
    });

    expect(await screen.findByText(/^You were signed out before your SOS/)).toBeOnTheScreen();
    expect(queryButton('Call 112')).toBeOnTheScreen();
  });

  test('a screen reader sends after a confirmation', async () => {
    await renderApp({ url: TALK_URL, routes: ACCEPTING_ROUTES });
    fireEvent(await findSosButton(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    await pressButton('Send SOS');

    expect(await screen.findByText('SOS delivered')).toBeOnTheScreen();
  });

  test('the alert can be cancelled at first', async () => {
    await renderSender();

    await pressButton('Cancel SOS · 10 s');

    expect(await screen.findByText('SOS cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('SOS delivered')).toBeNull();
  });

  test('after 10 s the dialler takes the place of Cancel', async () => {
    const { adapters } = await renderSender();

    await act(async () => adapters.clock.advance(10_000));

    expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
    expect(queryButton(/^Cancel SOS/)).toBeNull();
  });

  test('the sender sees who acknowledged, then that it is resolved', async () => {
    const { adapters, http } = await renderSender({
      routes: { [`GET ${ALERT_ROUTE}`]: answerWithOwnAlert(ACKNOWLEDGED) },
    });
    await act(async () => adapters.clock.advance(5000));
    expect(await screen.findByText('Jo Novak has seen your SOS')).toBeOnTheScreen();

    http.setRoutes({ [`GET ${ALERT_ROUTE}`]: answerWithOwnAlert(RESOLVED) });
    await act(async () => adapters.clock.advance(5000));

    expect(await screen.findByText('SOS resolved')).toBeOnTheScreen();
  });

  test('a note that is too long is refused beside its field, and a shorter one is sent', async () => {
    const { http } = await renderSender();
    await pressButton('Add note');
    await typeInto('Note', 'a'.repeat(141));
    await pressButton('Send note');
    expect(await screen.findByText(/140/)).toBeOnTheScreen();

    await typeInto('Note', '  Leg\nhurts ');
    await pressButton('Send note');

    expect(http.getRequests(`PATCH ${ALERT_ROUTE}`).map(({ body }) => body.note)).toEqual(['Leg hurts']);
  });

  test('a sender who never allowed location can add their position from the banner', async () => {
    const location = createFakeLocation({ access: 'undetermined' });
    const { adapters, http } = await renderSender({ adapters: { location } });
    location.lastKnownLocation = buildLocation(adapters.clock.now());

    await pressButton('Allow location');

    expect(http.getRequests(`PATCH ${ALERT_ROUTE}`).map(({ body }) => body.lat)).toEqual([45.27]);
  });

  test('a refusal gives its reason and offers the dialler', async () => {
    const { adapters } = await renderSender({
      routes: { [CREATE]: createErrorHandler(403, 'premium_required') },
    });
    expect(await screen.findByText('This needs the Premium plan.')).toBeOnTheScreen();

    await pressButton('Call 112');

    expect(adapters.dialler.open).toHaveBeenCalledWith('112');
  });

  test('signing out warns of a queued alert', async () => {
    const { runtime } = await renderApp({ url: '/settings', routes: { [CREATE]: dropConnection } });
    await act(async () => runtime.sos.queue.sendAlert({ orgId: buildOrganisation().id }));
    await screen.findByText('SOS queued');

    await pressButton('Sign out');

    expect(screen.getByText(/^Your SOS has not been sent yet/)).toBeOnTheScreen();
  });

  test('the free plan explains the lock, with the coordinates and the dialler', async () => {
    const { adapters } = await renderApp({
      url: TALK_URL,
      organisation: buildOrganisation({ plan: 'free' }),
    });
    adapters.location.lastKnownLocation = buildLocation(adapters.clock.now());

    await pressButton('SOS, needs Premium');

    expect(await screen.findByText('45.27000, 13.71000')).toBeOnTheScreen();
    expect(queryButton('Call 112')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  const routes = {
    [`POST ${ALERT_ROUTE}/acknowledge`]: buildAlert(ACKNOWLEDGED),
    [`POST ${ALERT_ROUTE}/resolve`]: buildAlert(RESOLVED),
  };

  test('the alert covers the screen with the note and the live position', async () => {
    const { receiveAlert } = await renderRecipient({ alert: { ...POSITION, note: 'Leg hurts' } });
    expect(screen.getByText('Luis Bravo needs help')).toBeOnTheScreen();
    expect(screen.getByText('“Leg hurts”')).toBeOnTheScreen();

    await receiveAlert({ lat: 45.4, version: 2 });

    expect(screen.getByText(/^45.40000, 13.70000/)).toBeOnTheScreen();
  });

  test('a supervisor acknowledges, then resolves after confirming', async () => {
    await renderRecipient({ routes });

    await pressButton('Acknowledge');
    await pressButton('Resolve');
    await pressButton("Confirm they're safe");

    expect(await screen.findByText('The SOS from Luis Bravo is resolved.')).toBeOnTheScreen();
    expect(screen.queryByTestId('sos-alert')).toBeNull();
  });

  test('a failed acknowledgement is shown and can be repeated', async () => {
    await renderRecipient({ routes: { [`POST ${ALERT_ROUTE}/acknowledge`]: dropConnection } });

    await pressButton('Acknowledge');

    expect(await screen.findByText(/^No connection. Check/)).toBeOnTheScreen();
    expect(queryButton('Acknowledge')).toBeOnTheScreen();
  });

  test('a member cannot acknowledge, and keeps a banner after closing the alert', async () => {
    await renderRecipient({ organisation: buildOrganisation({ role: 'member' }) });
    expect(queryButton('Acknowledge')).toBeNull();

    await pressButton('Close');

    expect(screen.queryByTestId('sos-alert')).toBeNull();
    expect(screen.getByText('SOS from Luis Bravo')).toBeOnTheScreen();
  });

  test("another organisation's alert is named and acknowledged there", async () => {
    const items = [buildOrganisation({ role: 'member' }), buildOrganisation({ id: 'org_riders' })];
    const alert = { orgId: 'org_riders', organisationName: 'Riders' };
    const { http } = await renderRecipient({ alert, routes: { ...routes, 'GET /orgs': { items } } });
    expect(screen.getByText('VAN7 · Riders · Yard')).toBeOnTheScreen();

    await pressButton('Acknowledge');

    expect(http.getRequests(`POST ${ALERT_ROUTE}/acknowledge`)[0].params.orgId).toBe('org_riders');
  });

  test("SOS audio asks for the floor of the sender's channel", async () => {
    const { adapters } = await renderRecipient({ url: '/admin', alert: ACKNOWLEDGED });

    await act(async () => fireEvent(await screen.findByTestId('sos-audio-button'), 'responderGrant'));

    expect(adapters.socket.current.sentEvents).toContainEqual(
      expect.objectContaining({ type: 'floor.request', channelKey: CHANNEL_ID, kind: 'sos' }),
    );
  });

  test('after a downgrade the inbox keeps the alert, without the premium actions', async () => {
    await renderRecipient({
      url: '/admin',
      alert: ACKNOWLEDGED,
      organisation: buildOrganisation({ plan: 'free' }),
    });

    expect(await screen.findByRole('button', { name: 'Resolve' })).toBeOnTheScreen();
    expect([queryButton('Admin call'), screen.queryByTestId('sos-audio-button')]).toEqual([null, null]);
  });

  test('the history says who did what', async () => {
    const items = [buildAlert(RESOLVED), buildAlert({ ...CANCELLED, id: 'alert-2' })];
    await renderApp({ url: '/sos-history', routes: { [`GET ${ALERTS_ROUTE}`]: { items } } });

    expect(
      await screen.findByText(/Acknowledged by Jo Novak at .*Resolved by Jo Novak at/s),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Cancelled by the sender/)).toBeOnTheScreen();
  });
});
