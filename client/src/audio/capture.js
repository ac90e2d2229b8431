import { createFramer } from './framer';

/**
 * Turns the microphone into sessions of 20 ms frames. A session starts only after the previous one has
 * stopped, so no sample carries over.
 * @param {{microphone: import('./adapter-types').MicrophoneAdapter, codec: import('./adapter-types').CodecAdapter}} adapters
 */
export function createCapture({ microphone, codec }) {
  let lastOperation = Promise.resolve();

  /**
   * Starts a session. `onStart` fires with the first samples, when the codec has loaded too. `close`
   * resolves after the last frame was delivered.
   */
  function open({ onStart, onFrame, onError }) {
    const framer = createFramer(onFrame);
    let isClosing = false;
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
      await codec.load();
      if (isClosing) return;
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
      if (!isClosing) lastOperation = lastOperation.then(stopMicrophone).catch(onError);
      isClosing = true;
      return lastOperation;
    }

    lastOperation = lastOperation.then(startMicrophone).catch(onError);
    return { close };
  }

  return { open };
}
