import { createFakeAppState } from '../fakes/app-state';
import { installFakeAudioApi } from '../fakes/native/audio-api';
import { createFakeBlePlx } from '../fakes/native/ble-plx';
import { createFakeNotifyKit } from '../fakes/native/notify-kit';
import { createFakeWalkieDevice } from '../fakes/native/walkie-device';
import { createFakeWalkieOpus } from '../fakes/native/walkie-opus';
import { CHANNEL_ID, ORG_ID, USER_ID } from './fixtures';
import { flushPromises } from './flush';

export const SPEECH_SAMPLE = 0.5;
const STEP_MS = 20;

/**
 * Loads fresh copies of the phone's adapters and their libraries, above fakes of the native code.
 * On Android, `advance` leaves JavaScript timers frozen, as they are with the screen off.
 */
export function installPhone() {
  jest.resetModules();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const emitDeviceEvent = (name, payload) => DeviceEventEmitter.emit(name, payload);
  const appState = createFakeAppState();
  const audio = installFakeAudioApi();
  const device = createFakeWalkieDevice(Platform.OS);
  const notifyKit = createFakeNotifyKit();
  const blePlx = createFakeBlePlx(emitDeviceEvent);

  Object.assign(NativeModules, {
    AudioAPIModule: audio.turboModule,
    BlePlx: blePlx.nativeModule,
    NotifeeApiModule: notifyKit.turboModule,
    PermissionsAndroid: { checkPermission: async () => true },
    WalkieOpus: createFakeWalkieOpus(),
  });
  jest.doMock('walkie-device', () => ({ WalkieDevice: device.module }));
  jest.doMock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
  jest.doMock('react-native-reanimated', () => require('react-native-reanimated/mock'));
  jest.doMock('~/adapters/app-state', () => ({ createAppState: () => appState }));

  async function advance(durationMs, onStep) {
    await flushPromises();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      if (Platform.OS === 'android') jest.setSystemTime(Date.now() + STEP_MS);
      else jest.advanceTimersByTime(STEP_MS);
      device.advanceTimers(STEP_MS);
      audio.render(STEP_MS, SPEECH_SAMPLE);
      onStep?.(elapsedMs / STEP_MS);
      await flushPromises();
    }
  }

  function setPhoneCall(isActive) {
    device.state.isCallActive = isActive;
    device.state.isAudioAcquired &&= !isActive;
    audio.state.hasCallPriority = isActive;
    if (Platform.OS === 'android') device.emit('onPhoneCall', { isActive });
    else audio.emit('interruption', { type: isActive ? 'began' : 'ended', shouldResume: !isActive });
  }

  function setBluetoothHeadset(isConnected) {
    device.state.headsets = isConnected ? ['bluetooth'] : [];
    const headsetInputs = isConnected ? [{ id: 'headset', category: 'BluetoothHFP', name: 'Intercom' }] : [];
    audio.state.inputs = [audio.state.inputs[0], ...headsetInputs];
    if (Platform.OS === 'android') device.emit('onHeadsetsChange', {});
    else audio.emit('routeChange', { reason: isConnected ? 'NewDeviceAvailable' : 'OldDeviceUnavailable' });
  }

  const isIos = Platform.OS === 'ios';
  return {
    appState,
    audio,
    device,
    notifyKit,
    blePlx,
    advance,
    emitDeviceEvent,
    setPhoneCall,
    setBluetoothHeadset,
    isHeadsetInput: () =>
      isIos ? audio.getCurrentInput().id === 'headset' : device.state.route === 'bluetooth',
    isDucking: () =>
      isIos ? audio.state.sessionOptions.includes('duckOthers') : device.state.isAudioAcquired,
  };
}

/** Answers heartbeats, joins and floor events as the server does for a member who is alone. */
function serveSocket(socket) {
  const { send } = socket;
  const answers = {
    heartbeat: () => socket.receive({ type: 'heartbeat' }),
    join: ({ channelKey }) => socket.receive({ type: 'joined', channelKey }),
    'floor.request': () => socket.answerFloorRequest({ holderId: USER_ID }),
    'floor.release': ({ channelKey }) =>
      socket.receive({ type: 'floor.released', channelKey, streamId: 1, reason: 'released' }),
  };
  socket.send = (data) => {
    send(data);
    const event = typeof data === 'string' ? JSON.parse(data) : {};
    queueMicrotask(() => answers[event.type]?.(event));
  };
  socket.accept();
}

/** Starts the real runtime on `installPhone`, on duty and connected to the selected channel. */
export async function startPhone({ settings, phone = installPhone() } = {}) {
  const { createTestRuntime } = require('./create-test-runtime');
  const { updateSettings } = require('~/redux/settings-slice');
  const { runtime, adapters } = await createTestRuntime({
    settings: { selectedChannelIds: { [ORG_ID]: CHANNEL_ID }, ...settings },
    adapters: {
      appState: phone.appState,
      audioRoute: require('~/adapters/audio-route').createAudioRoute(),
      audioSession: require('~/adapters/audio-session').createAudioSession(),
      ble: require('~/adapters/ble').createBle(),
      clock: require('~/adapters/clock').createClock(),
      codec: require('~/adapters/codec').createCodec(),
      hardwareKeys: require('~/adapters/hardware-keys').createHardwareKeys(),
      microphone: require('~/adapters/microphone').createMicrophone(),
      notifications: require('~/adapters/notifications').createNotifications(),
      playback: require('~/adapters/playback').createPlayback(),
      talkService: require('~/adapters/talk-service').createTalkService(),
    },
  });

  function acceptSocket() {
    serveSocket(adapters.socket.current);
    return phone.advance(0);
  }

  /** Plays the server's part in a transmission of `durationMs` by another member, and leaves it open. */
  function receiveSpeech(durationMs, packet) {
    const socket = adapters.socket.current;
    const grant = { channelKey: CHANNEL_ID, holderId: 'u_luis', streamId: 2, kind: 'normal' };
    socket.receive({ type: 'floor.granted', ...grant, grantedAt: 0, expiresAt: 60_000 });
    return phone.advance(durationMs, (seq) => socket.receiveAudio({ streamId: 2, seq, packets: [packet] }));
  }

  const endSpeech = () =>
    adapters.socket.current.receive({
      type: 'floor.released',
      channelKey: CHANNEL_ID,
      streamId: 2,
      reason: 'released',
    });

  await acceptSocket();
  return {
    ...phone,
    runtime,
    adapters,
    acceptSocket,
    receiveSpeech,
    endSpeech,
    updateSettings(patch) {
      runtime.store.dispatch(updateSettings(patch));
      return phone.advance(0);
    },
    countSentEvents: (type) =>
      adapters.socket.current.sentEvents.filter((event) => event.type === type).length,
    getSentPackets: () => adapters.socket.current.sentAudio.flatMap(({ packets }) => packets),
    getTransmitPhase: () => runtime.radio.getSnapshot().transmit.phase,
    getToastMessages: () => runtime.store.getState().toasts.map(({ message }) => message),
  };
}
