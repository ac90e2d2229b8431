import { FRAME_MS, FRAME_SAMPLES } from '~/audio/audio-format';
import { getTone } from '~/audio/tones';
import { getPttState } from '~/realtime/ptt-state';
import { createRadio } from '~/realtime/radio';

import { createFakeAdapters } from '../fakes';
import { buildPacket, readPacket } from '../fakes/codec';

import { flushPromises } from './flush';

const TONE_NAMES = ['granted', 'warning', 'error', 'disconnected', 'reconnected', 'sos', 'ring'];

export const DEFAULT_CONFIG = {
  endpoint: { id: 'first', url: 'ws://127.0.0.1/ws?orgId=org', getToken: () => 'token' },
  selectedChannelKey: 'yard',
  scanChannelKeys: [],
  onDuty: true,
  talkMode: 'hold',
  dataSaver: false,
  tonesOn: true,
  hapticsOn: true,
};

export const buildFrame = (value) => new Float32Array(FRAME_SAMPLES).fill(value);

/** Returns the frame labels in `samples` in order, without silence and repeats. */
export function getLabels(samples) {
  return [...samples].filter((sample, index) => sample !== 0 && sample !== samples[index - 1]);
}

/** Starts the real radio on fake adapters, online and joined to the channel `yard`. */
export async function createTestRadio({ adapters: adapterOverrides, ...configOverrides } = {}) {
  const adapters = { ...createFakeAdapters(), ...adapterOverrides };
  const { clock, microphone, playback } = adapters;
  const radio = createRadio(adapters, { random: () => 0.5 });
  const getSocket = () => adapters.socket.current;
  let config = { ...DEFAULT_CONFIG, ...configOverrides };
  let lastStreamId = 100;

  radio.configure(config);
  getSocket().accept();
  for (const channelKey of [config.selectedChannelKey, ...config.scanChannelKeys]) {
    getSocket().receive({ type: 'joined', channelKey, onlineUserIds: ['me'] });
  }
  await flushPromises();

  async function press(source = 'screen', options) {
    radio.press(source, options);
    await flushPromises();
  }

  async function release(source = 'screen') {
    radio.release(source);
    await flushPromises();
  }

  /** Captures frames labelled `value` in real time. */
  function speak(durationMs, value = 0.5) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
      clock.advance(FRAME_MS);
      microphone.emitSamples(buildFrame(value));
    }
  }

  async function startTransmission(source, options) {
    await press(source, options);
    getSocket().answerFloorRequest();
    speak(FRAME_MS);
  }

  /** Grants the floor to another user, and returns the controls of that stream. */
  function startIncomingStream({ channelKey = 'yard', holderId = 'luis', kind = 'normal' } = {}) {
    lastStreamId += 1;
    const floor = { channelKey, holderId, streamId: lastStreamId };
    let seq = 0;
    getSocket().receive({ type: 'floor.granted', ...floor, kind, isOwn: false, grantedAt: 0 });
    return {
      send(...values) {
        for (const value of values) {
          getSocket().receiveAudio({ streamId: floor.streamId, seq: seq++, packets: [buildPacket(value)] });
        }
      },
      end: (reason = 'released') => getSocket().receive({ type: 'floor.released', ...floor, reason }),
    };
  }

  function reconfigure(patch) {
    config = { ...config, ...patch };
    radio.configure(config);
  }

  return {
    ...adapters,
    radio,
    getSocket,
    press,
    release,
    speak,
    startTransmission,
    startIncomingStream,
    reconfigure,
    getState: (channelKey) => getPttState(radio.getSnapshot(), channelKey).state,
    getSentEvents: (type) => getSocket().sentEvents.filter((event) => event.type === type),
    getSentLabels: () => getSocket().sentAudio.flatMap(({ packets }) => packets.map(readPacket)),
    getToneNames: () => playback.tones.map((tone) => TONE_NAMES.find((name) => getTone(name) === tone)),
    renderLabels: (durationMs) => getLabels(playback.render(durationMs)),
  };
}
