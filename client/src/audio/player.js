import { createJitterBuffer } from './jitter-buffer';
import { createJitterEstimator } from './jitter-estimator';
import { decodeOrConceal } from './packet-decoding';
import { getMeterLevel } from './signal-level';

const RECORDING_QUEUE_MS = 120;

/**
 * Feeds the output device from one source at a time: a live stream or a recording. Arriving frames and
 * the device's progress drive it, so it works while JavaScript timers are frozen.
 */
export function createPlayer({ playback, codec, clock, onLevel }) {
  const estimator = createJitterEstimator();
  let source = null;

  function fillDeviceQueue() {
    for (;;) {
      const samples = source?.pull(playback.getQueuedMs());
      if (!samples) return;
      playback.enqueue(samples);
      onLevel(getMeterLevel(samples));
    }
  }

  function closeSource() {
    source.decoder.close();
    source = null;
    onLevel(0);
  }

  /** Silences the current source at once. The tail of a finished stream keeps playing. */
  function stop() {
    if (!source) return;
    playback.clear();
    closeSource();
  }

  function startStream() {
    stop();
    const decoder = codec.createDecoder();
    source = { decoder, ...createJitterBuffer({ decoder, estimator }) };
  }

  function pushMessage({ seq, packets }) {
    source.push({ seq, packets, nowMs: clock.now(), queuedMs: playback.getQueuedMs() });
    fillDeviceQueue();
  }

  /** Queues the rest of the live stream, and then `endTone` if there is one. */
  function finishStream(endTone) {
    source.end();
    fillDeviceQueue();
    if (endTone) playback.enqueue(endTone);
    closeSource();
  }

  /** Plays `packets`, and calls `onEnd` when the last one is queued, unless `stop` came first. */
  function playRecording(packets, onEnd) {
    stop();
    const decoder = codec.createDecoder();
    let packetIndex = 0;

    function pull(queuedMs) {
      if (queuedMs >= RECORDING_QUEUE_MS) return null;
      if (packetIndex < packets.length) return decodeOrConceal(decoder, packets[packetIndex++]);
      closeSource();
      onEnd();
      return null;
    }

    source = { decoder, pull };
    fillDeviceQueue();
  }

  playback.onProgress(fillDeviceQueue);
  return { startStream, pushMessage, finishStream, playRecording, stop };
}
