import { SAMPLES_PER_MS } from '~/audio/audio-format';
import { createEmitter } from '~/utils/emitter';

/** An output device whose audio clock moves only in `render`. */
export function createFakePlayback({ isBlocked: isInitiallyBlocked = false } = {}) {
  const progress = createEmitter();
  const blockedChanges = createEmitter();
  const tones = [];
  let buffers = [];
  let isBlocked = isInitiallyBlocked;

  /** Plays `durationMs`, and returns the output. As on a phone, only a finished buffer reports progress. */
  function render(durationMs) {
    const output = new Float32Array(durationMs * SAMPLES_PER_MS);
    let offset = 0;
    while (offset < output.length && buffers.length > 0) {
      const part = buffers[0].subarray(0, output.length - offset);
      output.set(part, offset);
      offset += part.length;
      buffers[0] = buffers[0].subarray(part.length);
      if (buffers[0].length === 0) {
        buffers.shift();
        progress.emit();
      }
    }
    return output;
  }

  return {
    enqueue: (samples) => void buffers.push(samples),
    getQueuedMs: () => buffers.reduce((sum, buffer) => sum + buffer.length, 0) / SAMPLES_PER_MS,
    clear() {
      buffers = [];
    },
    onProgress: progress.subscribe,
    playTone: (samples) => void tones.push(samples),
    isBlocked: () => isBlocked,
    onBlockedChange: blockedChanges.subscribe,
    unblock() {
      isBlocked = false;
      blockedChanges.emit();
    },

    render,
    tones,
  };
}
