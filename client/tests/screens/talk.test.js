import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { getSelectedChannelId, selectChannel } from '~/redux/settings-slice';

import { createErrorHandler } from '../fakes/http';
import { createFakeMicrophone } from '../fakes/microphone';
import { createFakePlayback } from '../fakes/playback';
import { buildChannel, CHANNEL_ID, ORG_ID } from '../helpers/fixtures';
import { renderApp } from '../helpers/render-app';
import { GRANTED_AT_MS, renderOnChannel, runInAct, SPEAKER_ID } from '../helpers/talk-driver';

const TWO_CHANNELS = [buildChannel(), buildChannel({ id: 'ch_north', name: 'North route' })];
const TRANSMISSION_ROUTES = {
  'GET /channels/:channelId/transmissions': {
    items: [
      {
        id: 't_2',
        speakerId: SPEAKER_ID,
        startedAt: new Date(GRANTED_AT_MS).toISOString(),
        durationMs: 6000,
      },
      { id: 't_1', speakerId: null, startedAt: '2027-01-11T08:30:00Z', durationMs: 11_000 },
    ],
  },
};

const getButton = () => screen.getByTestId('ptt-button');
const getStatus = () => within(screen.getByTestId('talk-status'));

describe('holding the button', () => {
  test('waits for the floor, then shows the audience', async () => {
    const { fireOnButton, grantFloor } = await renderOnChannel();
    expect(getButton()).toHaveAccessibleName('Hold to talk');

    await fireOnButton('onResponderGrant');
    expect(getButton()).toHaveAccessibleName('One moment…');

    await grantFloor();
    expect(getButton()).toHaveAccessibleName('Release to listen');
    expect(getStatus().getByText('to 1 person · 0:00')).toBeOnTheScreen();
  });

  test.each([
    ['lifting the finger', ({ fireOnButton }) => fireOnButton('onResponderRelease')],
    ['a cancelled touch', ({ fireOnButton }) => fireOnButton('onResponderTerminate')],
    ['backgrounding', ({ adapters }) => runInAct(() => adapters.appState.setActive(false))],
    ['leaving the screen', ({ pressControl }) => pressControl('Ride mode')],
  ])('%s releases the floor', async (_, endHold) => {
    const driver = await renderOnChannel();
    await driver.startTransmission();

    await endHold(driver);

    expect(driver.countSentEvents('floor.release')).toBe(1);
  });

  test('counts down the last seconds', async () => {
    const { adapters, startTransmission, receiveEvent } = await renderOnChannel();
    await startTransmission();

    for (let second = 0; second < 55; second += 1) {
      await runInAct(() => {
        adapters.clock.advance(1000);
        adapters.microphone.emitSamples();
      });
      await receiveEvent({ type: 'heartbeat' });
    }

    expect(screen.getByText('5 s left')).toBeOnTheScreen();
  });

  test('names who interrupted', async () => {
    const { startTransmission, receiveEvent } = await renderOnChannel();
    await startTransmission();

    await receiveEvent({ type: 'floor.released', streamId: 1, reason: 'preempted', preemptedBy: SPEAKER_ID });

    expect(getStatus().getByText('Luis Bravo cut in')).toBeOnTheScreen();
  });

  test('in toggle mode keeps transmitting after the finger lifts', async () => {
    const { startTransmission, fireOnButton } = await renderOnChannel({ settings: { talkMode: 'toggle' } });
    await startTransmission();

    await fireOnButton('onResponderRelease');

    expect(getButton()).toHaveAccessibleName('Tap to stop');
  });
});

test('a latched transmission stays visible after the user opens another channel', async () => {
  const { runtime, startTransmission } = await renderOnChannel({
    channels: TWO_CHANNELS,
    settings: { talkMode: 'toggle' },
  });
  await startTransmission();

  await runInAct(() => runtime.store.dispatch(selectChannel({ orgId: ORG_ID, channelId: 'ch_north' })));

  expect(getButton()).toHaveAccessibleName('Tap to stop');
});

describe('with a screen reader', () => {
  test.each(['onAccessibilityTap', 'onAccessibilityAction'])(
    '%s toggles a transmission',
    async (eventName) => {
      const { fireOnButton, grantFloor, countSentEvents } = await renderOnChannel();
      await fireOnButton(eventName);
      await grantFloor();
      expect(getButton()).toHaveAccessibleName('Tap to stop');

      await fireOnButton(eventName);

      expect(countSentEvents('floor.release')).toBe(1);
    },
  );

  test('announces the speaker and a busy channel', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { adapters, startSpeech, fireOnButton } = await renderOnChannel();
    await startSpeech();
    expect(announce).toHaveBeenLastCalledWith('Luis Bravo is talking');

    await fireOnButton('onResponderGrant');
    await runInAct(() =>
      adapters.socket.current.answerFloorRequest({ type: 'floor.busy', holderId: SPEAKER_ID }),
    );

    expect(announce).toHaveBeenLastCalledWith('Channel busy');
    expect(screen.getByText('Channel busy')).toBeOnTheScreen();
  });
});

describe('listening', () => {
  test("shows the speaker's name and callsign", async () => {
    const { startSpeech } = await renderOnChannel();

    await startSpeech();

    expect(getStatus().getByText('Luis Bravo')).toBeOnTheScreen();
    expect(getStatus().getByText('VAN7 · talking 0:00')).toBeOnTheScreen();
  });

  test('"Tap to listen" unblocks audio without transmitting', async () => {
    const playback = createFakePlayback({ isBlocked: true });
    const { fireOnButton, countSentEvents } = await renderOnChannel({ adapters: { playback } });
    expect(getButton()).toHaveAccessibleName('Tap to listen');

    await fireOnButton('onResponderGrant');

    expect(getButton()).toHaveAccessibleName('Hold to talk');
    expect(countSentEvents('floor.request')).toBe(0);
  });

  test('only a transmission that this device received has a play button', async () => {
    const { hearSpeech } = await renderOnChannel({ routes: TRANSMISSION_ROUTES });

    await hearSpeech();

    expect(await screen.findByText(/0:11/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Play / })).toHaveLength(1);
  });

  test('the audio output control shows the route in use, not a missing headset', async () => {
    const { adapters, pressControl } = await renderOnChannel();
    await pressControl('Audio output: Speaker');
    await pressControl(/Bluetooth/, 'radio');
    expect(screen.getByRole('button', { name: 'Audio output: Speaker' })).toBeOnTheScreen();

    await runInAct(() => adapters.audioRoute.setHeadsets(['bluetooth']));

    expect(screen.getByRole('button', { name: 'Audio output: Bluetooth' })).toBeOnTheScreen();
  });

  test('Replay plays the last transmission again', async () => {
    const { adapters, hearSpeech, pressControl } = await renderOnChannel();
    expect(screen.getByRole('button', { name: 'Replay' })).toBeDisabled();
    await hearSpeech();

    await pressControl('Replay');

    expect(adapters.playback.getQueuedMs()).toBeGreaterThan(0);
    expect(getStatus().getByText('VAN7 · replay')).toBeOnTheScreen();
  });
});

describe('when talking is not possible', () => {
  test('acceptance check 11: a denied microphone disables PTT and links to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const microphone = createFakeMicrophone({ permission: 'denied' });
    const { pressControl } = await renderOnChannel({ adapters: { microphone } });
    expect(getButton()).toBeDisabled();

    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a lost connection shows the banner and disables PTT', async () => {
    const { adapters } = await renderOnChannel();

    await runInAct(() => adapters.socket.current.drop());

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getButton()).toBeDisabled();
  });

  test('a phone call gives its reason', async () => {
    const { adapters } = await renderOnChannel();

    await runInAct(() => adapters.audioSession.setInterrupted(true));

    expect(getStatus().getByText('On a phone call')).toBeOnTheScreen();
  });

  test('"Go on duty" enables PTT', async () => {
    const { pressControl } = await renderOnChannel({ settings: { onDuty: false } });
    expect(getButton()).toBeDisabled();

    await pressControl('Go on duty');

    expect(getButton()).toBeEnabled();
  });
});

describe('the channel', () => {
  test('lists members who are on the channel first', async () => {
    const { pressControl } = await renderOnChannel();

    await pressControl(/Members/, 'tab');

    const presenceLabels = await screen.findAllByText(/^(Online|Not here)$/);
    expect(presenceLabels.map((label) => label.props.children)).toEqual(['Online', 'Not here']);
  });

  test('offers a retry when the recent list fails to load', async () => {
    const routes = { 'GET /channels/:channelId/transmissions': createErrorHandler(403, 'forbidden') };
    const { http, pressControl } = await renderOnChannel({ routes });
    await screen.findByText("That didn't load");
    http.setRoutes(TRANSMISSION_ROUTES);

    await pressControl('Try again');

    expect(await screen.findByText('Last: Luis Bravo · 2 min ago')).toBeOnTheScreen();
  });

  test('says that supervisors can listen when it is private', async () => {
    await renderOnChannel({ channels: [buildChannel({ isPrivate: true })] });

    expect(screen.getByText(/supervisors can listen/i)).toBeOnTheScreen();
  });

  test('is selected by opening its link', async () => {
    const { runtime } = await renderOnChannel({ url: '/channels/ch_north', channels: TWO_CHANNELS });

    expect(getSelectedChannelId(runtime.store.getState())).toBe('ch_north');
  });

  test('follows a selection that was made elsewhere', async () => {
    const { runtime } = await renderOnChannel({ channels: TWO_CHANNELS });

    await runInAct(() => runtime.store.dispatch(selectChannel({ orgId: ORG_ID, channelId: 'ch_north' })));

    expect(screen.getByRole('heading', { name: 'North route' })).toBeOnTheScreen();
  });

  test('that the user cannot see is reported and not selected', async () => {
    const settings = { selectedChannelIds: { [ORG_ID]: CHANNEL_ID } };
    const { runtime } = await renderApp({ url: '/channels/ch_secret', settings });

    expect(await screen.findByText('Channel not available')).toBeOnTheScreen();
    expect(getSelectedChannelId(runtime.store.getState())).toBe(CHANNEL_ID);
  });
});

describe('the talk bar', () => {
  test('transmits on the selected channel from another tab', async () => {
    const { adapters, startTransmission } = await renderOnChannel({ url: '/settings' });

    await startTransmission();

    expect(adapters.socket.current.sentEvents).toContainEqual(
      expect.objectContaining({ type: 'floor.request', channelKey: CHANNEL_ID }),
    );
    expect(within(screen.getByTestId('talk-bar')).getByText("You're talking")).toBeOnTheScreen();
  });

  test('opens the talk screen', async () => {
    const { pressControl } = await renderOnChannel({ url: '/settings' });

    await pressControl(/^Open Yard/);

    expect(screen.getByTestId('talk-status')).toBeOnTheScreen();
  });
});

describe('ride mode', () => {
  test('transmits on a hold', async () => {
    const { startTransmission } = await renderOnChannel({ url: '/ride' });

    await startTransmission();

    expect(screen.getByText('Release to listen')).toBeOnTheScreen();
  });

  test('keeps the display on until it is closed', async () => {
    const { adapters, pressControl } = await renderOnChannel({ url: '/ride' });
    expect(adapters.keepAwake.activate).toHaveBeenCalled();
    expect(adapters.keepAwake.deactivate).not.toHaveBeenCalled();

    await pressControl('Exit ride mode');

    expect(adapters.keepAwake.deactivate).toHaveBeenCalled();
  });
});
