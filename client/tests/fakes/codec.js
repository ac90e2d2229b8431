import { FRAME_SAMPLES } from '~/audio/audio-format';

/** What the fake decoder fills a concealed frame with. */
export const CONCEALED_SAMPLE = -1;

/** Returns the packet that the fake codec decodes to a frame of constant `value`. */
export function buildPacket(value = 0.5) {
  return new Uint8Array(Float32Array.of(value).buffer);
}

/** Returns the value that `buildPacket` stored in `packet`. */
export function readPacket(packet) {
  if (packet.length !== 4) throw new RangeError(`packet length must be 4 bytes, got ${packet.length}`);
  return new Float32Array(packet.slice().buffer)[0];
}

/** A codec that reduces each frame to its largest sample, so that tests can label and follow frames. */
export function createFakeCodec() {
  let openCount = 0;
  const createFrame = (value) => new Float32Array(FRAME_SAMPLES).fill(value);

  function trackInstance(methods) {
    openCount += 1;
    return { ...methods, close: () => void (openCount -= 1) };
  }

  return {
    load: async () => {},
    createEncoder: () => trackInstance({ encode: (frame) => buildPacket(Math.max(...frame)) }),
    createDecoder: () =>
      trackInstance({
        decode: (packet) => createFrame(readPacket(packet)),
        conceal: () => createFrame(CONCEALED_SAMPLE),
      }),

    getOpenCount: () => openCount,
  };
}
