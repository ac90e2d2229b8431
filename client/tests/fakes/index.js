import { createFakeAppState } from './app-state';
import { createFakeAudioSession } from './audio-session';
import { createFakeClock } from './clock';
import { createFakeCodec } from './codec';
import { createFakeHaptics } from './haptics';
import { createFakeHttp } from './http';
import { createFakeKeepAwake } from './keep-awake';
import { createFakeMicrophone } from './microphone';
import { createFakeNetwork } from './network';
import { createFakePlayback } from './playback';
import { createFakeSocketFactory } from './socket';
import { createFakeStorage } from './storage';

/** Returns one fake for each adapter of `createAdapters`. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    audioSession: createFakeAudioSession(),
    clock: createFakeClock(),
    codec: createFakeCodec(),
    haptics: createFakeHaptics(),
    http: createFakeHttp(),
    keepAwake: createFakeKeepAwake(),
    locale: { getLanguageCodes: () => ['en'] },
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(),
    playback: createFakePlayback(),
    socket: createFakeSocketFactory(),
    storage: createFakeStorage(),
    tokenStorage: createFakeStorage(),
  };
}
