export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const FRAME_MS = 20;
export const FRAME_SAMPLES = FRAME_MS * SAMPLES_PER_MS;
export const MAX_PACKET_BYTES = 255;

/**
 * Framing costs 12 bytes per uploaded message and 1 per frame. These bitrates leave room for it and for
 * heartbeats within 20 kbit/s and 10 kbit/s.
 */
export const STREAM_PROFILES = {
  standard: { bitrate: 14_000, framesPerMessage: 1 },
  dataSaver: { bitrate: 7_600, framesPerMessage: 3 },
};

/** Returns `durationMs` of zero samples. */
export function createSilence(durationMs) {
  return new Float32Array(Math.round(durationMs * SAMPLES_PER_MS));
}
