import { createTimeout } from '~/utils/timeout';

import { FRAME_MS } from './audio-format';
import { getMeterLevel } from './signal-level';

const DURATION_MS = 3000;
/** Ends the test when the microphone opens but delivers nothing. */
const TIMEOUT_MS = DURATION_MS + 3000;

/**
 * Records a few seconds through the codec, as a transmission would.
 * @returns {{result: Promise<{packets: Uint8Array[], peakLevel: number}>, stop: () => void}}
 */
export function recordMicrophoneTest({ capture, codec, clock, profile, onLevel }) {
  const timeout = createTimeout(clock);
  const packets = [];
  let peakLevel = 0;
  let encoder = null;
  let failure = null;
  let stop;
  const stopped = new Promise((resolve) => {
    stop = resolve;
  });

  const session = capture.open({
    onStart() {
      encoder = codec.createEncoder({ bitrate: profile.bitrate });
    },
    onFrame(frame) {
      const level = getMeterLevel(frame);
      peakLevel = Math.max(peakLevel, level);
      onLevel(level);
      packets.push(encoder.encode(frame));
      if (packets.length * FRAME_MS >= DURATION_MS) stop();
    },
    onError(error) {
      failure = error;
      stop();
    },
  });
  timeout.start(stop, TIMEOUT_MS);

  async function collectResult() {
    await stopped;
    timeout.cancel();
    await session.close();
    encoder?.close();
    onLevel(0);
    if (failure) throw failure;
    return { packets, peakLevel };
  }

  return { result: collectResult(), stop };
}
