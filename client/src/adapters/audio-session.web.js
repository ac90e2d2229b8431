/**
 * A page has no audio session: the browser and the operating system own focus, ducking and routing.
 * @returns {import('~/audio/adapter-types').AudioSessionAdapter}
 */
export function createAudioSession() {
  return { setActive() {}, setVoiceActive() {}, onInterruption: () => () => {} };
}
