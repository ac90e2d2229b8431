import { FRAME_SAMPLES } from './audio-format';

/**
 * Returns one 20 ms frame for `packet`. The server relays packets unchecked, so a missing (`null`),
 * invalid or wrongly sized one is concealed.
 * @param {import('./adapter-types').OpusDecoder} decoder
 */
export function decodeOrConceal(decoder, packet) {
  if (packet === null) return decoder.conceal();
  try {
    const frame = decoder.decode(packet);
    return frame.length === FRAME_SAMPLES ? frame : decoder.conceal();
  } catch {
    return decoder.conceal();
  }
}
