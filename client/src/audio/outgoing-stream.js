import { encodeAudioMessage } from './audio-message';
import { getRms } from './signal-level';

const SILENCE_RMS = 0.008;
/** Soft consonants start below `SILENCE_RMS`, so this many frames before the first loud one are kept. */
const ONSET_FRAME_COUNT = 2;

/** Returns `frames` without their leading silence; empty when all of them are silent. */
export function dropLeadingSilence(frames) {
  const onsetIndex = frames.findIndex((frame) => getRms(frame) >= SILENCE_RMS);
  return onsetIndex === -1 ? [] : frames.slice(Math.max(0, onsetIndex - ONSET_FRAME_COUNT));
}

/** Encodes the frames of one grant and passes binary messages to `sendMessage`. */
export function createOutgoingStream({ codec, profile, streamId, sendMessage }) {
  const encoder = codec.createEncoder({ bitrate: profile.bitrate });
  let packets = [];
  let seq = 0;

  function flush() {
    if (packets.length === 0) return;
    sendMessage(encodeAudioMessage({ streamId, seq, packets }));
    seq += packets.length;
    packets = [];
  }

  function push(frame) {
    packets.push(encoder.encode(frame));
    if (packets.length === profile.framesPerMessage) flush();
  }

  return { push, flush, close: () => encoder.close() };
}
