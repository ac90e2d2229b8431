import { createSerialQueue } from '~/utils/serial-queue';

import { createFramer } from './framer';

/**
 * Turns the microphone into sessions of 20 ms frames. A session starts only after the previous one has
 * stopped, so no sample carries over.
 * @param {import('./adapter-types').MicrophoneAdapter} microphone
 */
export function createCapture(microphone) {
  const enqueueTask = createSerialQueue();

  /**
   * Starts a session. `onStart` fires with the first samples. `close` resolves
   * after the last frame was delivered.
   */
  function open({ onStart, onFrame, onError }) {
    const framer = createFramer(onFrame);
    let closing = null;
    let isMicrophoneOpen = false;
    let isClosed = false;
    let hasSamples = false;

    function handleSamples(samples) {
      if (isClosed) return;
      if (!hasSamples) {
        hasSamples = true;
        onStart();
      }
      framer.push(samples);
    }

    async function startMicrophone() {
      if (closing) return;
      await microphone.start(handleSamples);
      isMicrophoneOpen = true;
    }

    async function stopMicrophone() {
      try {
        if (isMicrophoneOpen) await microphone.stop();
      } finally {
        isClosed = true;
        if (hasSamples) framer.flush();
      }
    }

    function close() {
      closing ??= enqueueTask(stopMicrophone).catch(onError);
      return closing;
    }

    enqueueTask(startMicrophone).catch(onError);
    return { close };
  }

  return { open };
}
