import { SAMPLE_RATE } from '~/audio/audio-format';
import { createLoader } from '~/utils/loader';

let context = null;

/** Returns the page's one audio context, which capture and playback share. */
export function getAudioContext() {
  context ??= new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'interactive' });
  return context;
}

/** Registers the processors of `public/audio-worklet.js`. */
export const loadWorklet = createLoader(async () =>
  getAudioContext().audioWorklet.addModule('/audio-worklet.js'),
);
