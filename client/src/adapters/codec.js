import { WalkieOpus } from 'walkie-opus';

// The module reads whole ArrayBuffers, and `view` may be a subarray.
const copyToBuffer = (view) => view.slice().buffer;

// Garbage collection frees the native state.
const close = () => {};

/** Returns the Opus codec of the C++ Turbo Module. */
export function createCodec() {
  return {
    load: () => Promise.resolve(),
    createEncoder({ bitrate }) {
      const encodeFrame = WalkieOpus.createEncoder(bitrate);
      return { encode: (samples) => new Uint8Array(encodeFrame(copyToBuffer(samples))), close };
    },
    createDecoder() {
      const decodePacket = WalkieOpus.createDecoder();
      return {
        decode: (packet) => new Float32Array(decodePacket(copyToBuffer(packet))),
        conceal: () => new Float32Array(decodePacket(null)),
        close,
      };
    },
  };
}
