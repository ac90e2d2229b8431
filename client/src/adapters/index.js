import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { createAppState } from './app-state';
import { createClock } from './clock';
import { createKeepAwake } from './keep-awake';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { createSocketFactory } from './socket';
import { createTokenStorage } from './token-storage';

/** Builds the device's real adapters. Only entry points call this. */
export function createAdapters() {
  return {
    appState: createAppState(),
    clock: createClock(),
    http: axios.getAdapter('xhr'),
    keepAwake: createKeepAwake(),
    locale: createLocale(),
    network: createNetwork(),
    socket: createSocketFactory(),
    storage: AsyncStorage,
    tokenStorage: createTokenStorage(),
  };
}
