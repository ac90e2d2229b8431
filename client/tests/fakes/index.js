import { createFakeAppState } from './app-state';
import { createFakeAudioRoute } from './audio-route';
import { createFakeAudioSession } from './audio-session';
import { createFakeBle } from './ble';
import { createFakeClock } from './clock';
import { createFakeCodec } from './codec';
import { createFakeCrashReporter } from './crash-reporter';
import { createFakeHaptics } from './haptics';
import { createFakeHardwareKeys } from './hardware-keys';
import { createFakeHttp } from './http';
import { createFakeKeepAwake } from './keep-awake';
import { createFakeLocale } from './locale';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeMicrophone } from './microphone';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePlayback } from './playback';
import { createFakePush } from './push';
import { createFakeSocketFactory } from './socket';
import { createFakePhotoPicker } from './photo-picker';
import { createFakeSharing } from './sharing';
import { createFakeSignInBrowser } from './sign-in-browser';
import { createFakeStorage } from './storage';
import { createFakeTalkService } from './talk-service';

/** Returns one fake for each adapter of `createAdapters`. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    audioRoute: createFakeAudioRoute(),
    audioSession: createFakeAudioSession(),
    ble: createFakeBle(),
    clock: createFakeClock(),
    codec: createFakeCodec(),
    crashReporter: createFakeCrashReporter(),
    deepLinks: { getUrl: (path) => `pushtalkwalkie://${path}` },
    dialler: { open: jest.fn(async () => {}) },
    haptics: createFakeHaptics(),
    hardwareKeys: createFakeHardwareKeys(),
    http: createFakeHttp(),
    keepAwake: createFakeKeepAwake(),
    locale: createFakeLocale(),
    location: createFakeLocation(),
    map: createFakeMap(),
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    playback: createFakePlayback(),
    push: createFakePush(),
    socket: createFakeSocketFactory(),
    photoPicker: createFakePhotoPicker(),
    serverPolicy: { defaultUrl: 'https://walkie.example.com', isCleartextAllowed: false },
    sharing: createFakeSharing(),
    signInBrowser: createFakeSignInBrowser(),
    storage: createFakeStorage(),
    talkService: createFakeTalkService(),
    tokenStorage: createFakeStorage(),
  };
}
