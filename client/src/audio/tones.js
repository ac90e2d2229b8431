import { createSilence, SAMPLE_RATE, SAMPLES_PER_MS } from './audio-format';

/** A fade this long removes the click at each end of a note. */
const FADE_SAMPLES = 5 * SAMPLES_PER_MS;

/** A note is `[frequencyHz, durationMs]`; 0 Hz is a rest. */
// prettier-ignore
const TONES = {
  granted: { gain: 0.25, notes: [[1175, 40], [0, 20], [1568, 50]] },
  warning: { gain: 0.3, notes: [[1319, 180]] },
  received: { gain: 0.12, notes: [[0, 20], [880, 60]] },
  error: { gain: 0.35, notes: [[330, 140], [0, 40], [330, 220]] },
  disconnected: { gain: 0.22, notes: [[784, 100], [587, 100], [392, 160]] },
  reconnected: { gain: 0.22, notes: [[392, 100], [587, 100], [784, 160]] },
  moved: { gain: 0.25, notes: [[784, 90], [0, 30], [1047, 90], [0, 30], [784, 140]] },
  sos: { gain: 0.7, notes: [[960, 200], [1440, 200], [960, 200], [1440, 200]] },
  ring: { gain: 0.4, notes: [[659, 140], [831, 140], [988, 140], [0, 80], [988, 220]] },
  adminRing: { gain: 0.5, notes: [[1047, 110], [0, 50], [1047, 110], [0, 50], [1397, 320]] },
  directConnected: { gain: 0.25, notes: [[659, 90], [0, 30], [988, 160]] },
  directEnded: { gain: 0.25, notes: [[988, 90], [0, 50], [659, 90], [0, 50], [659, 160]] },
  ringback: { gain: 0.12, notes: [[425, 800]] },
};

const samplesByName = new Map();

function synthesiseTone({ gain, notes }) {
  const samples = createSilence(notes.reduce((sum, [, durationMs]) => sum + durationMs, 0));
  let offset = 0;
  for (const [frequencyHz, durationMs] of notes) {
    const length = durationMs * SAMPLES_PER_MS;
    for (let index = 0; index < length; index += 1) {
      const envelope = Math.min(1, index / FADE_SAMPLES, (length - 1 - index) / FADE_SAMPLES);
      samples[offset + index] = gain * envelope * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE);
    }
    offset += length;
  }
  return samples;
}

/** Returns the samples of the tone `name`. The array is shared, so callers must not modify it. */
export function getTone(name) {
  if (!(name in TONES))
    throw new RangeError(`name must be one of ${Object.keys(TONES).join(', ')}, got ${name}`);
  if (!samplesByName.has(name)) samplesByName.set(name, synthesiseTone(TONES[name]));
  return samplesByName.get(name);
}
