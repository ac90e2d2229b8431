import { updateSettings } from '~/redux/settings-slice';

import { createRingingCall, createTestCalls, getTargetKey } from '../helpers/create-test-calls';
import { OTHER_ORG_ID, SESSION_ID } from '../helpers/direct-server';
import { CHANNEL_ID, ORG_ID } from '../helpers/fixtures';
import { flushFakeTimers } from '../helpers/flush';

jest.useFakeTimers();

describe("on the user's second device", () => {
  test('an acceptance elsewhere joins the talk without opening its screen', async () => {
    const { runtime, reportState } = await createRingingCall();

    await reportState({ state: 'active' });

    expect([getTargetKey(runtime), runtime.navigation.getRequest()]).toEqual([SESSION_ID, null]);
  });

  test('a late decline does not end a talk that was accepted elsewhere', async () => {
    const { directTalk, server } = await createRingingCall();
    server.saveSession({ state: 'active' });

    await directTalk.declineCall(SESSION_ID);
    await flushFakeTimers();

    expect(directTalk.getSnapshot().active.id).toBe(SESSION_ID);
  });

  test('going off duty does not end the talk', async () => {
    const { runtime, server, reportState } = await createTestCalls();
    await reportState({ state: 'active' });

    runtime.store.dispatch(updateSettings({ onDuty: false }));
    await flushFakeTimers();

    expect(server.getState()).toBe('active');
  });
});

describe('off duty', () => {
  const OFF_DUTY = { settings: { onDuty: false } };

  test('a call arrives silent and minimised', async () => {
    const { directTalk, countTones } = await createRingingCall(OFF_DUTY);

    expect([directTalk.getSnapshot().incoming.isMinimised, countTones('ring')]).toEqual([true, 0]);
  });

  test('accepting puts the user on duty', async () => {
    const { runtime, directTalk } = await createRingingCall(OFF_DUTY);

    await directTalk.acceptCall(SESSION_ID);

    expect(runtime.radio.getSnapshot()).toMatchObject({ isOnDuty: true, targetChannelKey: SESSION_ID });
  });
});

describe('a call from another organisation', () => {
  test('switches to it when it is accepted', async () => {
    const { runtime, adapters, directTalk, reportState } = await createTestCalls();
    await reportState({ orgId: OTHER_ORG_ID });

    await directTalk.acceptCall(SESSION_ID);
    adapters.socket.current.accept();

    expect(adapters.socket.current.url).toContain(OTHER_ORG_ID);
    expect(adapters.socket.current.sentEvents).toContainEqual({ type: 'join', channelKey: SESSION_ID });
    expect(runtime.navigation.getRequest()).toMatchObject({ isNewOrganisation: true });
  });

  test('changes nothing here when another device accepts it', async () => {
    const { runtime, reportState } = await createTestCalls();

    await reportState({ orgId: OTHER_ORG_ID, state: 'active' });

    expect([runtime.store.getState().settings.selectedOrgId, getTargetKey(runtime)]).toEqual([
      ORG_ID,
      CHANNEL_ID,
    ]);
  });
});

describe('in the background', () => {
  async function ringInBackground() {
    const context = await createTestCalls();
    context.adapters.appState.setActive(false);
    await context.reportState();
    return { ...context, notifications: context.adapters.notifications };
  }

  test('a notification names the caller', async () => {
    const { notifications } = await ringInBackground();

    expect([...notifications.shown.values()]).toMatchObject([{ kind: 'call', title: 'Luis Bravo' }]);
  });

  test.each([
    ['accept', 'active'],
    ['decline', 'declined'],
  ])("the notification's %s button answers the call", async (actionId, state) => {
    const { notifications, server } = await ringInBackground();

    notifications.press('direct.ringing', actionId);
    await flushFakeTimers();

    expect([server.getState(), notifications.shown.size]).toEqual([state, 0]);
  });

  test.each([
    ['accept', 'active'],
    ['decline', 'declined'],
  ])('%s works in a new process, before the socket has reported the call', async (actionId, state) => {
    const { notifications: previousNotifications } = await ringInBackground();
    const { adapters, server } = await createTestCalls();
    server.saveSession({});
    await adapters.notifications.show(previousNotifications.shown.get('direct.ringing'));

    adapters.notifications.press('direct.ringing', actionId);
    await flushFakeTimers();

    expect(server.getState()).toBe(state);
  });

  test('the notification gives way to the dialog in the foreground', async () => {
    const { adapters, notifications } = await ringInBackground();

    adapters.appState.setActive(true);
    await flushFakeTimers();

    expect(notifications.shown.size).toBe(0);
  });

  test('a missed call leaves a notification that opens the Direct tab', async () => {
    const { runtime, notifications, reportState } = await ringInBackground();
    await reportState({ state: 'missed' });
    const [notification, ...others] = notifications.shown.values();

    notifications.press(notification.id);
    await flushFakeTimers();

    expect([notification.title, others]).toEqual(['Missed direct talk from Luis Bravo', []]);
    expect(runtime.navigation.getRequest().href).toBe('/direct');
  });
});
