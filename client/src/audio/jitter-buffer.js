import { createSilence, FRAME_MS, SAMPLES_PER_MS } from './audio-format';
import { decodeOrConceal } from './packet-decoding';
import { getRms } from './signal-level';
import { removePitchPeriod } from './time-compression';

/** Audio handed to the device survives a busy JavaScript thread, but can no longer be skipped. */
const MAX_DEVICE_QUEUE_MS = 140;
/** Concealment starts when the device has less than this left. */
const UNDERRUN_THRESHOLD_MS = 8;
/** The silence before the first frame is queued in steps, so that the rest of it can still be dropped. */
const LEAD_IN_STEP_MS = 10;
/** A listener who joins a stream late is missing speech already, so playback starts before a high target. */
const MAX_LATE_JOIN_LEAD_IN_MS = 40;
const MAX_CONCEALED_FRAMES = 5;
/** After a stall, the oldest packets beyond this delay are skipped. */
const MAX_DELAY_MS = 300;
const TRANSIT_WINDOW_LENGTH = 100;
const ADJUSTMENT_INTERVAL_MESSAGES = 5;
/** Smaller differences from the target are within the resolution of the audio clock. */
const ADJUSTMENT_THRESHOLD_MS = 10;
/** A smaller excess waits for a pause, where its removal cannot be heard. */
const COMPRESSION_THRESHOLD_MS = 20;
/** A frame this far below the recent peak is a pause, whatever the background noise. */
const PAUSE_RMS_RATIO = 0.1;
const PEAK_DECAY_PER_FRAME = 0.995;

/**
 * Schedules the packets of one stream. It has no timer: `push` follows the network and `pull` the audio
 * clock. `queuedMs` is always the unplayed audio in the output device. Delay grows by concealment and
 * shrinks by shortening pauses and voiced frames.
 * @param {{decoder: import('./adapter-types').OpusDecoder, estimator: object}} dependencies
 */
export function createJitterBuffer({ decoder, estimator }) {
  /** `null` stands for a packet that the server dropped. */
  const pendingPackets = [];
  const recentTransitsMs = [];
  let recentDelaysMs = [];
  let nextSeq = null;
  let isPlaying = false;
  let isEnded = false;
  let hasUnderrun = false;
  let concealedRunLength = 0;
  let leadInMs = 0;
  let excessMs = 0;
  let peakRms = 0;

  /** Returns how much later this message is than the fastest recent one. */
  function measureLatenessMs(seq, nowMs) {
    const transitMs = nowMs - seq * FRAME_MS;
    recentTransitsMs.push(transitMs);
    if (recentTransitsMs.length > TRANSIT_WINDOW_LENGTH) recentTransitsMs.shift();
    return transitMs - Math.min(...recentTransitsMs);
  }

  /** A burst at the start, such as the speech from before the grant, is a buffer already. */
  function updateLeadIn(delayMs) {
    if (isPlaying && leadInMs === 0) return;
    const missingMs = Math.max(0, Math.round(estimator.getTargetMs() - delayMs));
    leadInMs = isPlaying ? Math.min(leadInMs, missingMs) : missingMs;
    isPlaying = true;
  }

  function updateExcess(delayMs) {
    recentDelaysMs.push(delayMs);
    if (recentDelaysMs.length < ADJUSTMENT_INTERVAL_MESSAGES) return;
    const differenceMs = Math.min(...recentDelaysMs) - estimator.getTargetMs();
    excessMs = differenceMs >= ADJUSTMENT_THRESHOLD_MS ? differenceMs : 0;
    recentDelaysMs = [];
  }

  function skipBacklog(queuedMs) {
    const keptCount = Math.max(1, Math.floor((MAX_DELAY_MS - queuedMs) / FRAME_MS));
    if (pendingPackets.length > keptCount) pendingPackets.splice(0, pendingPackets.length - keptCount);
  }

  function push({ seq, packets, nowMs, queuedMs }) {
    if (nextSeq !== null && seq < nextSeq) return;
    const missingCount = nextSeq === null ? 0 : seq - nextSeq;
    const concealCount = Math.min(missingCount, MAX_CONCEALED_FRAMES) - concealedRunLength;
    for (let index = 0; index < concealCount; index += 1) pendingPackets.push(null);

    const latenessMs = measureLatenessMs(seq, nowMs);
    estimator.record(latenessMs);
    const delayMs = queuedMs + pendingPackets.length * FRAME_MS + latenessMs;
    updateLeadIn(delayMs);
    if (nextSeq === null && seq > 0) leadInMs = Math.min(leadInMs, MAX_LATE_JOIN_LEAD_IN_MS);
    updateExcess(delayMs);

    pendingPackets.push(...packets);
    nextSeq = seq + packets.length;
    concealedRunLength = 0;
    // A backlog without an underrun is the speech from before the grant, which must not be clipped.
    if (hasUnderrun) skipBacklog(queuedMs);
  }

  function removeExcess(frame) {
    const rms = getRms(frame);
    peakRms = Math.max(rms, peakRms * PEAK_DECAY_PER_FRAME);
    let samples = frame;
    if (rms <= peakRms * PAUSE_RMS_RATIO) samples = frame.subarray(Math.round(excessMs * SAMPLES_PER_MS));
    else if (excessMs >= COMPRESSION_THRESHOLD_MS) samples = removePitchPeriod(frame);
    excessMs = Math.max(0, excessMs - (frame.length - samples.length) / SAMPLES_PER_MS);
    return samples;
  }

  function concealUnderrun(queuedMs) {
    if (!isPlaying || isEnded || queuedMs >= UNDERRUN_THRESHOLD_MS) return null;
    hasUnderrun = true;
    excessMs = 0;
    if (concealedRunLength === MAX_CONCEALED_FRAMES) {
      isPlaying = false;
      return null;
    }
    concealedRunLength += 1;
    return decoder.conceal();
  }

  function pullLeadIn(queuedMs) {
    if (queuedMs >= LEAD_IN_STEP_MS) return null;
    const durationMs = Math.min(leadInMs, LEAD_IN_STEP_MS);
    leadInMs -= durationMs;
    return createSilence(durationMs);
  }

  /** Returns the next samples for the device, or `null` when it needs none now. */
  function pull(queuedMs) {
    if (leadInMs > 0 && !isEnded) return pullLeadIn(queuedMs);
    if (queuedMs >= MAX_DEVICE_QUEUE_MS && !isEnded) return null;
    while (pendingPackets.length > 0) {
      const samples = removeExcess(decodeOrConceal(decoder, pendingPackets.shift()));
      if (samples.length > 0) return samples;
    }
    return concealUnderrun(queuedMs);
  }

  /** Marks the end of the stream: `pull` then returns all remaining audio and conceals nothing. */
  function end() {
    isEnded = true;
  }

  return { push, pull, end };
}
