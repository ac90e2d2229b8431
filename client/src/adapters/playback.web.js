import { SAMPLE_RATE, SAMPLES_PER_MS } from '~/audio/audio-format';
import { createEmitter } from '~/utils/emitter';
import { createLoader } from '~/utils/loader';

import { getAudioContext, loadWorklet } from './audio-context.web';

const GESTURE_EVENTS = ['click', 'keydown'];

/** @returns {import('~/audio/adapter-types').PlaybackAdapter} */
export function createPlayback() {
  const progress = createEmitter();
  const blockedChanges = createEmitter();
  let speechNode = null;
  let toneNode = null;
  let isStarted = false;
  let messageCount = 0;
  /** Where the queued speech ends, on the context's clock. */
  let endSampleIndex = 0;

  const getCurrentSampleIndex = () => getAudioContext().currentTime * SAMPLE_RATE;

  function handleProgress({ data }) {
    // A report that precedes the latest message does not include that message's samples.
    if (data.messageCount === messageCount) endSampleIndex = data.endSampleIndex;
    progress.emit();
  }

  const connectNodes = createLoader(async () => {
    const context = getAudioContext();
    await loadWorklet();
    const options = { numberOfInputs: 0, outputChannelCount: [1] };
    speechNode = new AudioWorkletNode(context, 'queue', options);
    toneNode = new AudioWorkletNode(context, 'queue', options);
    speechNode.port.onmessage = handleProgress;
    // Without a handler the port would keep every progress report.
    toneNode.port.onmessage = () => {};
    speechNode.connect(context.destination);
    toneNode.connect(context.destination);
  });

  function unblock() {
    getAudioContext().resume();
    // After a failed download playback stays blocked, and the next gesture tries again.
    connectNodes().then(blockedChanges.emit, blockedChanges.emit);
  }

  function isBlocked() {
    if (!isStarted) {
      isStarted = true;
      getAudioContext().onstatechange = blockedChanges.emit;
      for (const type of GESTURE_EVENTS) window.addEventListener(type, () => isBlocked() && unblock(), true);
      unblock();
    }
    return speechNode === null || getAudioContext().state !== 'running';
  }

  function postSpeech(samples) {
    messageCount += 1;
    speechNode.port.postMessage(samples);
  }

  return {
    enqueue(samples) {
      endSampleIndex = Math.max(endSampleIndex, getCurrentSampleIndex()) + samples.length;
      postSpeech(samples);
    },
    clear() {
      endSampleIndex = 0;
      postSpeech(null);
    },
    getQueuedMs: () => Math.max(0, endSampleIndex - getCurrentSampleIndex()) / SAMPLES_PER_MS,
    onProgress: progress.subscribe,
    playTone: (samples) => toneNode.port.postMessage(samples),
    isBlocked,
    onBlockedChange: blockedChanges.subscribe,
    unblock,
  };
}
