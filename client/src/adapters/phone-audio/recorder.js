// The phone has one recorder. It is open while any holder (a transmission, the iPhone opt-in) needs it.
import { AudioRecorder } from 'react-native-audio-api';

import { FRAME_SAMPLES, SAMPLE_RATE } from '~/audio/audio-format';
import { createSerialQueue } from '~/utils/serial-queue';

import { createAppState } from '../app-state';
import { CAN_START_CAPTURE_IN_BACKGROUND } from './device';
import { getAudioGraph, holdAudioEngine, releaseAudioEngine } from './engine';

const appState = createAppState();
const enqueueTask = createSerialQueue();
const listenersByHolder = new Map();
let recorder = null;
let isOpen = false;

function createRecorder() {
  const audioRecorder = new AudioRecorder();
  const format = { sampleRate: SAMPLE_RATE, bufferLength: FRAME_SAMPLES, channelCount: 1 };
  audioRecorder.onAudioReady(format, ({ buffer }) =>
    listenersByHolder.forEach((listener) => listener?.(buffer.getChannelData(0))),
  );
  return audioRecorder;
}

async function openRecorder() {
  // Waiting for the route keeps the first words from going to the phone's own microphone.
  if (!(await holdAudioEngine('recorder'))) throw new Error('audio device is unavailable');
  if (isOpen) return;
  if (!CAN_START_CAPTURE_IN_BACKGROUND && !appState.isActive()) {
    throw new Error('capture cannot start in the background');
  }
  recorder ??= createRecorder();
  const result = await recorder.start();
  if (result.status === 'error') {
    // On iOS a failed start leaves the shared engine stopped, which would end reception too.
    await getAudioGraph().context.resume();
    throw new Error(`AudioRecorder.start failed: ${result.message}`);
  }
  isOpen = true;
}

async function removeHolder(holder) {
  listenersByHolder.delete(holder);
  if (listenersByHolder.size > 0) return;
  if (isOpen) await recorder.stop();
  isOpen = false;
  releaseAudioEngine('recorder');
}

/** Opens the recorder for `holder`. Without `onSamples`, the samples are discarded. */
export function holdRecorder(holder, onSamples = null) {
  return enqueueTask(async () => {
    listenersByHolder.set(holder, onSamples);
    try {
      await openRecorder();
    } catch (error) {
      await removeHolder(holder);
      throw error;
    }
  });
}

/** Ends the hold of `holder`, and closes the recorder after the last one. */
export function releaseRecorder(holder) {
  return enqueueTask(() => removeHolder(holder));
}
