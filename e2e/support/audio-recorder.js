import { SAMPLE_RATE_HZ } from './speech.js';

/** Runs in the page. Copies every signal that leaves a microphone or reaches a speaker. */
function installAudioTaps() {
  const processorSource = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    process([[samples = new Float32Array(128)]]) {
      this.port.postMessage({ timeMs: Date.now(), samples: samples.slice() });
      return true;
    }
  });`;
  const processorUrl = URL.createObjectURL(new Blob([processorSource], { type: 'text/javascript' }));
  const { connect } = AudioNode.prototype;
  const moduleLoads = new WeakMap();
  const taps = new WeakMap();
  window.audioTracks = [];

  function createTap(context, kind) {
    const tap = new GainNode(context);
    const track = { kind, sampleRateHz: context.sampleRate, blocks: [] };
    window.audioTracks.push(track);
    if (!moduleLoads.has(context)) moduleLoads.set(context, context.audioWorklet.addModule(processorUrl));
    moduleLoads.get(context).then(() => {
      const recorder = new AudioWorkletNode(context, 'recorder', { numberOfOutputs: 0 });
      recorder.port.onmessage = ({ data }) => track.blocks.push(data);
      connect.call(tap, recorder);
    });
    return tap;
  }

  function connectTap(source, endpoint, kind) {
    if (!taps.has(endpoint)) taps.set(endpoint, createTap(source.context, kind));
    connect.call(source, taps.get(endpoint));
  }

  AudioNode.prototype.connect = function connectWithTaps(destination, ...indexes) {
    if (this instanceof MediaStreamAudioSourceNode) connectTap(this, this, 'microphone');
    if (destination instanceof AudioDestinationNode) connectTap(this, destination, 'output');
    return connect.call(this, destination, ...indexes);
  };
}

/** Makes the pages of `context` record their audio. Call it before they load. */
export function installAudioRecorder(context) {
  return context.addInitScript(installAudioTaps);
}

/**
 * Resolves to the most recent recording of `kind`, from its first non-zero block.
 * @param {'microphone' | 'output'} kind
 * @returns {Promise<{ samples: Float32Array, getTimeMs: (sampleIndex: number) => number }>}
 */
export async function readRecording(page, kind) {
  const { sampleRateHz, timesMs, samples } = await page.evaluate((expectedKind) => {
    const hasSignal = (block) => block.samples.some((sample) => sample !== 0);
    const track = window.audioTracks.findLast(
      (candidate) => candidate.kind === expectedKind && candidate.blocks.some(hasSignal),
    );
    const blocks = track?.blocks.slice(track.blocks.findIndex(hasSignal)) ?? [];
    const joinedSamples = new Float32Array(blocks.length * 128);
    blocks.forEach((block, index) => joinedSamples.set(block.samples, index * 128));
    return {
      sampleRateHz: track?.sampleRateHz,
      timesMs: blocks.map(({ timeMs }) => timeMs),
      samples: joinedSamples,
    };
  }, kind);
  if (samples.length > 0 && sampleRateHz !== SAMPLE_RATE_HZ) {
    throw new Error(`${kind} sample rate must be ${SAMPLE_RATE_HZ} Hz, got ${sampleRateHz}`);
  }
  return {
    samples,
    getTimeMs: (sampleIndex) => timesMs[Math.floor((sampleIndex / samples.length) * timesMs.length)],
  };
}
