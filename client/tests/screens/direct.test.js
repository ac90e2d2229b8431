import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createErrorHandler } from '../fakes/http';
import {
  buildDirectSession,
  createDirectServer,
  OTHER_ORG_ID,
  PEER_ID,
  SESSION_ID,
} from '../helpers/direct-server';
import { buildMember, buildOrganisation, CHANNEL_ID, ORG_ID, USER_ID } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { renderApp } from '../helpers/render-app';
import { runInAct } from '../helpers/talk-driver';

const OUTGOING = { userA: USER_ID, userB: PEER_ID };
const SESSION_PATH = `/direct-sessions/${SESSION_ID}`;

async function renderDirect({ url = '/direct', sessions, routes, settings, ...options } = {}) {
  const server = createDirectServer(sessions);
  const context = await renderApp({
    url,
    routes: { ...server.routes, ...routes },
    settings: { selectedChannelIds: { [ORG_ID]: CHANNEL_ID }, ...settings },
    ...options,
  });
  const { socket } = context.adapters;
  await runInAct(() => socket.current.accept());
  const reportState = (patch = {}) =>
    runInAct(() => socket.current.receive({ type: 'direct.state', session: server.saveSession(patch) }));
  return { ...context, server, reportState };
}

async function renderActiveCall(options) {
  const context = await renderDirect(options);
  await context.reportState();
  await pressButton('Accept');
  await screen.findByText('Ends after a minute of silence');
  return context;
}

const findDialog = async () => within(await screen.findByTestId('call-dialog'));

describe('the recent list', () => {
  test.each([
    ['Missed', { state: 'missed' }],
    ['They missed it', { state: 'missed', ...OUTGOING }],
    ['You declined', { state: 'declined' }],
    ['Declined', { state: 'declined', ...OUTGOING }],
    [
      'Incoming · 1:05',
      { state: 'ended', acceptedAt: '2027-01-11T09:00:05Z', endedAt: '2027-01-11T09:01:10Z' },
    ],
  ])('shows "%s"', async (text, overrides) => {
    await renderDirect({ sessions: [buildDirectSession(overrides)] });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('rings the other party of a row', async () => {
    await renderDirect({ sessions: [buildDirectSession({ id: 'ds_old', state: 'missed' })] });

    await pressButton(/^Luis Bravo, Missed/);

    expect((await findDialog()).getByText('VAN7 · Ringing')).toBeOnTheScreen();
  });

  test('offers no call to a deleted account', async () => {
    await renderDirect({ sessions: [buildDirectSession({ state: 'missed', userA: null })] });

    await screen.findByText('Someone');

    expect(screen.queryByRole('button', { name: /^Someone/ })).toBeNull();
  });

  test('the tab counts missed calls until it is opened', async () => {
    let unseenMissedCount = 2;
    await renderDirect({
      url: '/',
      routes: {
        'GET /orgs/:orgId/direct-sessions': () => ({ items: [], unseenMissedCount }),
        'POST /orgs/:orgId/direct-sessions/seen': () => void (unseenMissedCount = 0),
      },
    });

    const tab = await screen.findByRole('tab', { name: 'Direct, 2 missed' });
    await runInAct(() => fireEvent.press(tab));

    expect(await screen.findByRole('tab', { name: 'Direct' })).toBeOnTheScreen();
  });
});

describe('starting a call', () => {
  test('the picker finds a member by callsign and rings them', async () => {
    const members = [
      buildMember(),
      buildMember({ userId: 'u_jo', displayName: 'Jo Novak', callsign: 'BIKE2' }),
    ];
    const { http } = await renderDirect({ members });
    await pressButton('Ring someone');

    await typeInto(/^Search/, 'bike');
    await pressButton(/^Direct talk with/);

    expect(http.getRequests('POST /orgs/:orgId/direct-sessions')).toMatchObject([
      { body: { userId: 'u_jo', kind: 'direct' } },
    ]);
  });

  test("a channel's member list rings a member", async () => {
    const { server } = await renderDirect({
      url: `/channels/${CHANNEL_ID}`,
      routes: { 'GET /channels/:channelId/members': { items: [buildMember()] } },
    });
    const membersOption = await screen.findByText('Members · 1');
    await runInAct(() => fireEvent.press(membersOption));

    await pressButton('Direct talk with Luis Bravo');

    expect(server.getState()).toBe('ringing');
  });

  test('Cancel stops the ring', async () => {
    const { server } = await renderDirect({ url: '/new-direct-talk' });
    await pressButton(/^Direct talk with Luis Bravo/);

    await pressButton('Cancel');

    expect([server.getState(), screen.queryByTestId('call-dialog')]).toEqual(['missed', null]);
  });

  test('a busy callee is reported, and the picker stays open', async () => {
    await renderDirect({
      url: '/new-direct-talk',
      routes: { 'POST /orgs/:orgId/direct-sessions': createErrorHandler(409, 'callee_busy') },
    });

    await pressButton(/^Direct talk with Luis Bravo/);

    expect(await screen.findByText(/^They're busy/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/new-direct-talk');
  });
});

describe('an incoming call', () => {
  test("shows over a screen outside the organisation's, with its countdown", async () => {
    const { reportState } = await renderDirect({ url: '/profile' });

    await reportState();

    const dialog = await findDialog();
    expect(await dialog.findByText('Luis Bravo')).toBeOnTheScreen();
    expect(dialog.getByText('30 s left')).toBeOnTheScreen();
  });

  test('can be declined from its minimised bar', async () => {
    const { server, reportState } = await renderDirect();
    await reportState();

    await pressButton('Minimise');
    expect(screen.queryByTestId('call-dialog')).toBeNull();
    await pressButton('Decline');

    expect([server.getState(), screen.queryByTestId('call-bar')]).toEqual(['declined', null]);
  });

  test('waits for the end of a transmission before it covers the PTT button', async () => {
    const { runtime, reportState } = await renderDirect();
    await runInAct(() => runtime.radio.press('screen'));

    await reportState();

    expect(screen.queryByTestId('call-dialog')).toBeNull();
  });

  test('an admin call warns that it ends the current talk', async () => {
    const { reportState } = await renderActiveCall();

    await reportState({ id: 'ds_admin', kind: 'adminCall' });

    const dialog = await findDialog();
    expect(dialog.getByText('Admin call')).toBeOnTheScreen();
    expect(dialog.getByText('Accepting ends your current direct talk.')).toBeOnTheScreen();
  });

  test('from another organisation names it, and opens the talk there', async () => {
    const organisations = [
      buildOrganisation(),
      buildOrganisation({ id: OTHER_ORG_ID, name: 'Sunday Riders' }),
    ];
    const { reportState } = await renderDirect({
      url: `/channels/${CHANNEL_ID}`,
      routes: { 'GET /orgs': { items: organisations } },
    });
    await reportState({ orgId: OTHER_ORG_ID });
    expect(await screen.findByText('Accepting switches to Sunday Riders.')).toBeOnTheScreen();

    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'End' })).toBeOnTheScreen();
    expect(screen).toHavePathname(SESSION_PATH);
  });

  test('keeps ride mode open, under the name of the caller', async () => {
    const { reportState } = await renderDirect({ url: `/channels/${CHANNEL_ID}` });
    await pressButton('Ride mode');
    await reportState();

    await pressButton('Accept');

    expect(await screen.findByRole('heading', { name: 'Luis Bravo' })).toBeOnTheScreen();
    expect(screen).toHavePathname('/ride');
  });
});

describe('an active talk', () => {
  const getFloorRequests = ({ socket }) =>
    socket.current.sentEvents.filter(({ type }) => type === 'floor.request');

  test('the talk bar transmits to the other party on every tab', async () => {
    const { adapters } = await renderActiveCall();
    await pressButton('Back');

    const talkBar = within(await screen.findByTestId('talk-bar'));
    await runInAct(() => talkBar.getByTestId('ptt-button').props.onResponderGrant());

    expect(talkBar.getByText('Luis Bravo')).toBeOnTheScreen();
    expect(getFloorRequests(adapters)).toMatchObject([{ channelKey: SESSION_ID }]);
  });

  test('End returns to the previous screen', async () => {
    const { server } = await renderActiveCall();

    await pressButton('End');

    expect(server.getState()).toBe('ended');
    expect(screen).toHavePathname('/direct');
  });

  test("leaves no PTT button under the user's finger when the other party ends it", async () => {
    const { reportState } = await renderActiveCall({ url: `/channels/${CHANNEL_ID}` });

    await reportState({ state: 'ended' });

    expect(await screen.findByRole('button', { name: 'Ring again' })).toBeOnTheScreen();
    expect(screen.queryByTestId('ptt-button')).toBeNull();
  });

  test('is restored as a bar after a cold start', async () => {
    const { reportState } = await renderDirect({ url: '/' });
    await reportState({ state: 'active' });

    await pressButton('Direct talk, Luis Bravo. Open');

    expect(screen).toHavePathname(SESSION_PATH);
  });

  test("a link to somebody else's talk explains itself", async () => {
    await renderDirect({ url: '/direct-sessions/ds_other' });

    expect(await screen.findByText('Direct talk not available')).toBeOnTheScreen();
  });
});
