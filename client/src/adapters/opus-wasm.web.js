import { FRAME_SAMPLES, MAX_PACKET_BYTES, SAMPLE_RATE } from '~/audio/audio-format';

// From libopus's opus_defines.h.
const OPUS_APPLICATION_VOIP = 2048;
const OPUS_SET_BITRATE_REQUEST = 4002;
const OPUS_SET_SIGNAL_REQUEST = 4024;
const OPUS_SIGNAL_VOICE = 3001;

const CHANNEL_COUNT = 1;
const INT16_SCALE = 32_767;

const ignoreCall = () => {};
const IMPORTS = {
  wasi_snapshot_preview1: {
    fd_seek: ignoreCall,
    fd_write: ignoreCall,
    fd_close: ignoreCall,
    proc_exit: ignoreCall,
  },
  env: { emscripten_notify_memory_growth: ignoreCall },
};

function checkResult(functionName, result) {
  if (result < 0) throw new Error(`${functionName} failed with Opus error code ${result}`);
  return result;
}

/**
 * Instantiates @evan/opus's `opus.wasm` directly, because the package's own wrapper requires `fs`.
 * @param {BufferSource} wasmBytes
 */
export async function instantiateOpus(wasmBytes) {
  const opus = (await WebAssembly.instantiate(wasmBytes, IMPORTS)).instance.exports;
  const pcmPointer = opus.malloc(FRAME_SAMPLES * Int16Array.BYTES_PER_ELEMENT);
  const packetPointer = opus.malloc(MAX_PACKET_BYTES);
  // Memory growth detaches older views, so each call takes its own.
  const getPcmView = (length) => new Int16Array(opus.memory.buffer, pcmPointer, length);
  const getPacketView = (length) => new Uint8Array(opus.memory.buffer, packetPointer, length);
  const callOpus = (functionName, ...args) => checkResult(functionName, opus[functionName](...args));

  function createEncoder({ bitrate }) {
    const pointer = opus.malloc(opus.opus_encoder_get_size(CHANNEL_COUNT));
    callOpus('opus_encoder_init', pointer, SAMPLE_RATE, CHANNEL_COUNT, OPUS_APPLICATION_VOIP);
    callOpus('opus_encoder_ctl_set', pointer, OPUS_SET_BITRATE_REQUEST, bitrate);
    callOpus('opus_encoder_ctl_set', pointer, OPUS_SET_SIGNAL_REQUEST, OPUS_SIGNAL_VOICE);

    function encode(frame) {
      getPcmView(FRAME_SAMPLES).set(frame.map((sample) => Math.max(-1, Math.min(1, sample)) * INT16_SCALE));
      const length = callOpus(
        'opus_encode',
        pointer,
        pcmPointer,
        FRAME_SAMPLES,
        packetPointer,
        MAX_PACKET_BYTES,
      );
      return getPacketView(length).slice();
    }

    return { encode, close: () => opus.free(pointer) };
  }

  function createDecoder() {
    const pointer = opus.malloc(opus.opus_decoder_get_size(CHANNEL_COUNT));
    callOpus('opus_decoder_init', pointer, SAMPLE_RATE, CHANNEL_COUNT);

    function decode(packet) {
      getPacketView(packet.length).set(packet);
      const length = callOpus(
        'opus_decode',
        pointer,
        packetPointer,
        packet.length,
        pcmPointer,
        FRAME_SAMPLES,
        0,
      );
      return new Float32Array(getPcmView(length)).map((sample) => sample / INT16_SCALE);
    }

    // libopus treats an empty packet as a lost one.
    return { decode, conceal: () => decode(new Uint8Array(0)), close: () => opus.free(pointer) };
  }

  return { createEncoder, createDecoder };
}
