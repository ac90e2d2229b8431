/** The C++ module's argument checks, with the packet format of the fake codec: one float per frame. */
export function createFakeWalkieOpus() {
  function checkBuffer(value, byteLength) {
    if (Object.prototype.toString.call(value) !== '[object ArrayBuffer]' || value.byteLength !== byteLength) {
      throw new Error(`argument must be an ArrayBuffer of ${byteLength} bytes, got ${value?.byteLength}`);
    }
    return new Float32Array(value);
  }

  return {
    createEncoder: () => (samples) => Float32Array.of(Math.max(...checkBuffer(samples, 1280))).buffer,
    createDecoder: () => (packet) =>
      new Float32Array(320).fill(packet === null ? 0 : checkBuffer(packet, 4)[0]).buffer,
  };
}
