import { SAMPLE_RATE } from '~/audio/audio-format';
import { createEmitter } from '~/utils/emitter';

import { getAudioGraph, holdAudioEngine, releaseAudioEngine } from './phone-audio/engine';

function createOutputQueue(sourceName) {
  const progress = createEmitter();
  let source = null;
  let lastBufferId = null;
  let endTimeSec = 0;

  function handleBufferEnded({ bufferId }) {
    if (bufferId === lastBufferId) releaseAudioEngine(sourceName);
    progress.emit();
  }

  function clear() {
    source?.clearBuffers();
    endTimeSec = 0;
    releaseAudioEngine(sourceName);
  }

  function enqueue(samples) {
    const { context, sources } = getAudioGraph();
    if (!source) {
      source = sources[sourceName];
      source.onBufferEnded = handleBufferEnded;
    }
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    // copyToChannel ignores the offset and length of a subarray.
    buffer.getChannelData(0).set(samples);
    lastBufferId = source.enqueueBuffer(buffer);
    endTimeSec = Math.max(endTimeSec, context.currentTime) + buffer.duration;
    holdAudioEngine(sourceName).then((isRunning) => {
      if (!isRunning) clear();
    });
  }

  const getQueuedMs = () =>
    source ? Math.max(0, endTimeSec - getAudioGraph().context.currentTime) * 1000 : 0;

  return { enqueue, clear, getQueuedMs, onProgress: progress.subscribe };
}

/** Returns the phone's playback: one queue for speech and one for tones. */
export function createPlayback() {
  return {
    ...createOutputQueue('speech'),
    playTone: createOutputQueue('tone').enqueue,
    // Only browsers block audio until a gesture.
    isBlocked: () => false,
    onBlockedChange: () => () => {},
    unblock() {},
  };
}
