import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { createAppState } from './app-state';
import { createAudioRoute } from './audio-route';
import { createAudioSession } from './audio-session';
import { createBle } from './ble';
import { createClock } from './clock';
import { createCodec } from './codec';
import { createCrashReporter } from './crash-reporter';
import { createDeepLinks } from './deep-links';
import { createDialler } from './dialler';
import { createHaptics } from './haptics';
import { createHardwareKeys } from './hardware-keys';
import { createKeepAwake } from './keep-awake';
import { createLocale } from './locale';
import { createLocation } from './location';
import { createMap } from './map';
import { createMicrophone } from './microphone';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPhotoPicker } from './photo-picker';
import { createPlayback } from './playback';
import { createPush } from './push';
import { createServerPolicy } from './server-policy';
import { createSharing } from './sharing';
import { createSignInBrowser } from './sign-in-browser';
import { createSocketFactory } from './socket';
import { createTalkService } from './talk-service';
import { createTokenStorage } from './token-storage';

/** Builds the device's real adapters. Only entry points call this. */
export function createAdapters() {
  return {
    // First, so that it reports a failure of any other adapter.
    crashReporter: createCrashReporter(),
    appState: createAppState(),
    audioRoute: createAudioRoute(),
    audioSession: createAudioSession(),
    ble: createBle(),
    clock: createClock(),
    codec: createCodec(),
    deepLinks: createDeepLinks(),
    dialler: createDialler(),
    haptics: createHaptics(),
    hardwareKeys: createHardwareKeys(),
    http: axios.getAdapter('xhr'),
    keepAwake: createKeepAwake(),
    locale: createLocale(),
    location: createLocation(),
    map: createMap(),
    microphone: createMicrophone(),
    network: createNetwork(),
    notifications: createNotifications(),
    photoPicker: createPhotoPicker(),
    playback: createPlayback(),
    push: createPush(),
    serverPolicy: createServerPolicy(),
    sharing: createSharing(),
    signInBrowser: createSignInBrowser(),
    socket: createSocketFactory(),
    storage: AsyncStorage,
    talkService: createTalkService(),
    tokenStorage: createTokenStorage(),
  };
}
