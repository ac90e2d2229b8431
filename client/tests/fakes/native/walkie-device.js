import { createFakeClock } from '../clock';

/** The local Expo module, with only the functions that it has on `platform`. */
export function createFakeWalkieDevice(platform) {
  const listeners = new Set();
  const clock = createFakeClock();
  const timers = new Map();
  const state = {
    areMediaKeysEnabled: false,
    broadcastActions: [],
    isWakeLockHeld: false,
    isAudioAcquired: false,
    isCallActive: false,
    route: 'speaker',
    headsets: [],
  };

  const emit = (eventName, payload) =>
    listeners.forEach(({ name, listener }) => name === eventName && listener(payload));
  const createSetter = (key) => async (value) => void (state[key] = value);

  const sharedFunctions = {
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    setMediaKeysEnabled: createSetter('areMediaKeysEnabled'),
  };
  const androidFunctions = {
    setBroadcastActions: createSetter('broadcastActions'),
    setWakeLockHeld: createSetter('isWakeLockHeld'),
    setAudioRoute: createSetter('route'),
    getHeadsets: async () => state.headsets,
    acquireAudio: async () => (state.isAudioAcquired = !state.isCallActive),
    releaseAudio: async () => void (state.isAudioAcquired = false),
    startTimer: (timerId, delayMs) =>
      timers.set(
        timerId,
        clock.setTimeout(() => emit('onTimer', { timerId }), delayMs),
      ),
    cancelTimer: (timerId) => clock.clearTimeout(timers.get(timerId)),
  };

  return {
    module: { ...sharedFunctions, ...(platform === 'android' && androidFunctions) },
    state,
    emit,
    advanceTimers: clock.advance,
    /** The system delivers a media key only to an active session. */
    clickMediaKey(keyCode) {
      if (!state.areMediaKeysEnabled) return;
      emit('onMediaKey', { keyCode, isDown: true });
      emit('onMediaKey', { keyCode, isDown: false });
    },
    sendBroadcast(action, keyAction = null) {
      if (state.broadcastActions.includes(action)) emit('onBroadcast', { action, keyAction });
    },
  };
}
