// The native half of react-native-audio-api 0.13.6. The library's own JavaScript runs on top of it.

function createEventRegistry() {
  const handlers = new Map();
  let lastId = 0;
  return {
    addAudioEventListener(name, callback) {
      handlers.set(String(++lastId), { name, callback });
      return String(lastId);
    },
    removeAudioEventListener: (_name, id) => void handlers.delete(id),
    emitTo: (id, payload) => handlers.get(id)?.callback(payload),
    emit: (eventName, payload) =>
      handlers.forEach(({ name, callback }) => name === eventName && callback(payload)),
  };
}

function createBuffer(numberOfChannels, length, sampleRate) {
  const samples = new Float32Array(length);
  return {
    numberOfChannels,
    length,
    sampleRate,
    duration: length / sampleRate,
    getChannelData: () => samples,
  };
}

function createQueueSource(events) {
  const createParam = () => ({
    value: 0,
    setValueAtTime() {},
    checkCurveExclusion: () => ({ status: 'success' }),
  });
  let queue = [];
  let nextBufferId = 0;
  let isStarted = false;
  const source = {
    detune: createParam(),
    playbackRate: createParam(),
    connect() {},
    start: () => void (isStarted = true),
    enqueueBuffer(buffer) {
      queue.push({ bufferId: String(nextBufferId), samples: [...buffer.getChannelData(0)] });
      return String(nextBufferId++);
    },
    clearBuffers: () => void (queue = []),
  };

  function render(sampleCount) {
    const output = [];
    while (isStarted && queue.length > 0 && output.length < sampleCount) {
      const { bufferId, samples } = queue[0];
      output.push(...samples.splice(0, sampleCount - output.length));
      if (samples.length > 0) break;
      queue.shift();
      events.emitTo(source.onBufferEnded, { bufferId, isLastBufferInQueue: queue.length === 0 });
    }
    return output;
  }
  return { source, render };
}

/** Installs the library's JSI globals, and returns its Turbo Module with the state that tests read. */
export function installFakeAudioApi() {
  const events = createEventRegistry();
  const queues = [];
  const state = {
    permission: 'Granted',
    isRunning: false,
    isRecording: false,
    isSessionActive: false,
    hasCallPriority: false,
    /** Another app plays while this one is in the background, so only a mixing session can activate. */
    requiresMixing: false,
    recorderError: null,
    sessionOptions: [],
    inputs: [{ id: 'built-in', category: 'MicrophoneBuiltIn', name: 'iPhone Microphone' }],
    preferredInputId: null,
    /** The samples that the first queue source, speech, has played. */
    playedSamples: [],
    contextCount: 0,
  };
  let context = null;
  let audioReadyId = null;

  Object.assign(globalThis, {
    AudioEventEmitter: events,
    createAudioBuffer: createBuffer,
    createOfflineAudioContext() {},
    createAudioDecoder() {},
    createAudioFileUtils() {},
    createAudioContext(sampleRate) {
      state.contextCount += 1;
      context = {
        sampleRate,
        currentTime: 0,
        destination: {},
        createBufferQueueSource() {
          queues.push(createQueueSource(events));
          return queues.at(-1).source;
        },
        resume: async () => void (state.isRunning = true),
        suspend: async () => void (state.isRunning = false),
      };
      return context;
    },
    createAudioRecorder: () => ({
      setOnAudioReady({ callbackId }) {
        audioReadyId = callbackId;
        return { status: 'success' };
      },
      async start() {
        const message = state.isRecording ? 'Recorder is already recording' : state.recorderError;
        if (message) {
          // NativeAudioRecorder.m stops the engine before it tries to start.
          state.isRunning = false;
          return { status: 'error', message };
        }
        state.isRecording = true;
        return { status: 'success' };
      },
      async stop() {
        state.isRecording = false;
        return { status: 'success' };
      },
    }),
  });

  // iOS selects the input that was connected last, unless the app prefers another.
  const getCurrentInput = () =>
    state.inputs.find(({ id }) => id === state.preferredInputId) ?? state.inputs.at(-1);

  const turboModule = {
    checkRecordingPermissions: async () => state.permission,
    requestRecordingPermissions: jest.fn(async () => (state.permission === 'Granted' ? 'Granted' : 'Denied')),
    observeAudioInterruptions() {},
    setAudioSessionOptions: (_category, _mode, options) => void (state.sessionOptions = options),
    async setAudioSessionActivity(isActive) {
      const isRefused =
        state.hasCallPriority || (state.requiresMixing && !state.sessionOptions.includes('mixWithOthers'));
      if (isActive && isRefused) throw new Error('Failed to set audio session active state');
      state.isSessionActive = isActive;
      // AudioAPIModule.mm stops the recorder before it deactivates the session.
      state.isRecording &&= isActive;
    },
    getDevicesInfo: async () => ({
      availableInputs: state.inputs,
      currentInputs: [getCurrentInput()],
      availableOutputs: [],
      currentOutputs: [],
    }),
    async setInputDevice(id) {
      state.preferredInputId = id;
      events.emit('routeChange', { reason: 'Override' });
    },
  };

  /** Plays and captures `durationMs` of audio. Each captured sample is `inputValue`. */
  function render(durationMs, inputValue) {
    const sampleCount = durationMs * 16;
    if (state.isRunning) {
      context.currentTime += durationMs / 1000;
      state.playedSamples.push(...queues.map((queue) => queue.render(sampleCount))[0]);
    }
    if (state.isRecording) {
      const buffer = createBuffer(1, sampleCount, 16_000);
      buffer.getChannelData(0).fill(inputValue);
      events.emitTo(audioReadyId, { buffer, numFrames: sampleCount, when: 0 });
    }
  }

  return { turboModule, state, render, getCurrentInput, emit: events.emit };
}
