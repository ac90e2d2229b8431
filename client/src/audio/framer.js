import { createSilence, FRAME_SAMPLES } from './audio-format';

/** Opus delays its input by 6.5 ms, so this much padding pushes the last sample out of the encoder. */
const ENCODER_DELAY_MS = 7;

/** Cuts chunks of any length into 20 ms frames. One framer serves one transmission. */
export function createFramer(onFrame) {
  let frame = new Float32Array(FRAME_SAMPLES);
  let filledCount = 0;

  function emitFrame() {
    const completeFrame = frame;
    frame = new Float32Array(FRAME_SAMPLES);
    filledCount = 0;
    onFrame(completeFrame);
  }

  function push(samples) {
    let offset = 0;
    while (offset < samples.length) {
      const part = samples.subarray(offset, offset + FRAME_SAMPLES - filledCount);
      frame.set(part, filledCount);
      filledCount += part.length;
      offset += part.length;
      if (filledCount === FRAME_SAMPLES) emitFrame();
    }
  }

  function flush() {
    push(createSilence(ENCODER_DELAY_MS));
    if (filledCount > 0) emitFrame();
  }

  return { push, flush };
}
