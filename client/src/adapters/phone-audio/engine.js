// The phone has one audio engine. It runs while any holder (speech, a tone, capture, duty on iOS) needs it.
import { AudioContext } from 'react-native-audio-api';

import { SAMPLE_RATE } from '~/audio/audio-format';
import { createSerialQueue } from '~/utils/serial-queue';
import { createTimeout } from '~/utils/timeout';

import { createClock } from '../clock';
import { reportError } from '../crash-reporter';
import { acquireAudioDevice, releaseAudioDevice } from './device';

/** Long enough for a reply to find the Bluetooth link still open. */
const ENGINE_IDLE_TIMEOUT_MS = 3000;

const idleTimeout = createTimeout(createClock());
const enqueueTask = createSerialQueue();
const holders = new Set();
let graph = null;
let hasStartedSources = false;
let startResult = null;

/** Returns the only context and its two queue sources. Android crashes with many source nodes. */
export function getAudioGraph() {
  if (!graph) {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const sources = { speech: context.createBufferQueueSource(), tone: context.createBufferQueueSource() };
    Object.values(sources).forEach((source) => source.connect(context.destination));
    graph = { context, sources };
  }
  return graph;
}

async function startEngine() {
  if (!(await acquireAudioDevice())) return false;
  const { context, sources } = getAudioGraph();
  // Starting a source first would start the device on the JavaScript thread.
  await context.resume();
  if (!hasStartedSources) {
    // The library's default offset is -1, which its own validation rejects.
    Object.values(sources).forEach((source) => source.start(0, 0));
    hasStartedSources = true;
  }
  return true;
}

function reportFailure(error) {
  reportError('Running the audio engine', error);
  return false;
}

function ensureStarted() {
  if (!startResult) {
    const result = enqueueTask(startEngine).catch(reportFailure);
    startResult = result;
    result.then((isRunning) => {
      if (!isRunning && startResult === result) startResult = null;
    });
  }
  return startResult;
}

/** Pauses the engine after the system took the device. `resumeAudioEngine` serves its holders again. */
export function suspendAudioEngine() {
  startResult = null;
  enqueueTask(() => graph?.context.suspend()).catch(reportFailure);
}

// On iOS this also ends a recording, so it is only for an engine without holders.
function stopEngine() {
  suspendAudioEngine();
  enqueueTask(releaseAudioDevice).catch(reportFailure);
}

/** Starts a stopped engine if it has holders. Resolves to false if the device is unavailable. */
export async function resumeAudioEngine() {
  // The library stops the engine without an event when its restart after a route change fails.
  startResult = null;
  return holders.size === 0 || ensureStarted();
}

/** Runs the engine for `holder`. Resolves to false if the device is unavailable, as in a phone call. */
export function holdAudioEngine(holder) {
  holders.add(holder);
  idleTimeout.cancel();
  return ensureStarted();
}

/** Ends the hold of `holder`. The engine stops after `ENGINE_IDLE_TIMEOUT_MS` without any holder. */
export function releaseAudioEngine(holder) {
  if (holders.delete(holder) && holders.size === 0) {
    idleTimeout.start(stopEngine, ENGINE_IDLE_TIMEOUT_MS);
  }
}
