import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createFakeBle } from '../fakes/ble';
import { createFakeMicrophone } from '../fakes/microphone';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakeTalkService } from '../fakes/talk-service';
import { CHANNEL_ID, ORG_ID } from '../helpers/fixtures';
import { renderApp } from '../helpers/render-app';

const selectedChannelIds = { [ORG_ID]: CHANNEL_ID };

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // fireEvent returns the promise of an async handler, which may wait for the rest of the test.
  await act(async () => void fireEvent.press(button));
}

function clickKey({ hardwareKeys, clock }, keyCode) {
  return act(async () => {
    hardwareKeys.emitKey({ keyCode, isDown: true });
    hardwareKeys.emitKey({ keyCode, isDown: false });
    clock.advance(300);
  });
}

describe('talk button', () => {
  test('maps the headset button that is pressed', async () => {
    const { adapters } = await renderApp({ url: '/hardware-key' });
    await pressButton('Choose a button');

    await clickKey(adapters, 79);

    expect(screen.getByText('Headset button')).toBeOnTheScreen();
  });

  test('says why a volume key is refused', async () => {
    const { adapters } = await renderApp({ url: '/hardware-key' });
    await pressButton('Choose a button');

    await clickKey(adapters, 24);

    expect(screen.getByText(/^Volume keys can't be used/)).toBeOnTheScreen();
  });

  test('cancelling keeps the earlier key', async () => {
    const { adapters, runtime } = await renderApp({ url: '/hardware-key', settings: { pttKeyCode: 1015 } });
    await pressButton('Change button');
    await pressButton('Cancel');

    await clickKey(adapters, 79);

    expect(runtime.store.getState().settings.pttKeyCode).toBe(1015);
  });

  test('an iPhone opens its microphone only after the explanation is accepted', async () => {
    const talkService = createFakeTalkService({ needsOpenMicrophone: true });
    await renderApp({ url: '/hardware-key', adapters: { talkService } });
    fireEvent.press(await screen.findByRole('switch', { name: 'Talk while locked' }));
    await screen.findByText(/keeps it on the whole time/);
    expect(talkService.state.keepsMicrophoneOpen).toBe(false);

    await pressButton('Keep it ready');

    expect(talkService.state.keepsMicrophoneOpen).toBe(true);
  });
});

describe('Bluetooth button', () => {
  test('pairs the device that is tapped, and ends the scan', async () => {
    const { ble } = (await renderApp({ url: '/hardware-key' })).adapters;
    await pressButton(/Pair a Bluetooth button/);
    act(() => ble.activeScan.onDevice({ id: 'AA:01', name: 'PTT-Z01', hasButtonService: true }));

    await pressButton(/PTT-Z01/);
    act(() => ble.connection.onConnected());

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(ble.activeScan).toBeNull();
  });

  test('starts the search when Bluetooth is turned on', async () => {
    const ble = createFakeBle();
    ble.setState('off');
    await renderApp({ url: '/ble-button', adapters: { ble } });
    await screen.findByText('Bluetooth is off');

    act(() => ble.setState('on'));

    expect(screen.getByText('Looking for buttons…')).toBeOnTheScreen();
  });

  test('a denied permission links to the settings', async () => {
    const ble = createFakeBle();
    ble.setState('denied');
    Linking.openSettings.mockClear();
    await renderApp({ url: '/ble-button', adapters: { ble } });

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('radio check', () => {
  test.each([
    [0.5, /^We heard you/],
    [0, /^We heard nothing/],
  ])('a recording of level %d shows %s', async (sampleValue, expected) => {
    const { adapters } = await renderApp({ url: '/radio-check' });
    await pressButton('Test: Microphone');

    await act(async () => adapters.microphone.emitSamples(new Float32Array(48_000).fill(sampleValue)));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a denied microphone links to the settings', async () => {
    Linking.openSettings.mockClear();
    await renderApp({
      url: '/radio-check',
      adapters: { microphone: createFakeMicrophone({ permission: 'denied' }) },
    });

    await pressButton('Settings: Microphone');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the key test sends nothing to the channel', async () => {
    const { adapters } = await renderApp({
      url: '/radio-check',
      settings: { pttKeyCode: 85, selectedChannelIds },
    });
    await act(async () => adapters.socket.current.accept());
    await pressButton('Test: Talk button');

    await clickKey(adapters, 85);

    expect(screen.getByText('Headset button works.')).toBeOnTheScreen();
    expect(adapters.socket.current.sentEvents.map(({ type }) => type)).not.toContain('floor.request');
  });

  test('shows the round-trip time', async () => {
    const { socket, clock } = (await renderApp({ url: '/radio-check' })).adapters;
    await screen.findByText('Connection');
    await act(async () => socket.current.accept());

    clock.advance(42);
    await act(async () => socket.current.receive({ type: 'heartbeat' }));

    expect(screen.getByText('Good: 42 ms to the server and back.')).toBeOnTheScreen();
  });

  test('"Allow" requests the notification permission', async () => {
    const notifications = createFakeNotifications();
    notifications.setPermission('undetermined');
    await renderApp({ url: '/radio-check', settings: { onDuty: false }, adapters: { notifications } });

    await pressButton('Allow: Notifications');

    expect(screen.getByText('Calls and SOS alerts can reach you.')).toBeOnTheScreen();
  });

  test('reads the battery setting again on the return from the system settings', async () => {
    const talkService = createFakeTalkService();
    talkService.isBatteryOptimized.mockResolvedValue(true);
    talkService.openBatterySettings.mockImplementation(() =>
      talkService.isBatteryOptimized.mockResolvedValue(false),
    );
    const { adapters } = await renderApp({ url: '/radio-check', adapters: { talkService } });
    await pressButton('Settings: Battery');

    await act(async () => adapters.appState.setActive(true));

    expect(screen.getByText(/lets the radio run/)).toBeOnTheScreen();
  });
});
