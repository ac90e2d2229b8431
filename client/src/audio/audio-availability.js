/**
 * Tracks whether the device can capture and play. It owns `microphonePermission`, `isAudioBlocked` and
 * `isInterrupted` in `state`.
 */
export function createAudioAvailability({ microphone, playback, codec, audioSession, state }) {
  let codecStatus = 'unloaded';

  function publishBlocked() {
    // A failed download of the browser's codec shows as "Tap to listen" too, and the tap retries it.
    state.update({ isAudioBlocked: playback.isBlocked() || codecStatus === 'failed' });
  }

  function publishPermission(microphonePermission) {
    state.update({ microphonePermission });
    return microphonePermission;
  }

  const refreshPermission = () => microphone.getPermission().then(publishPermission);
  const requestPermission = () => microphone.requestPermission().then(publishPermission);

  async function loadCodec() {
    codecStatus = await codec.load().then(
      () => 'loaded',
      () => 'failed',
    );
    publishBlocked();
  }

  function unblock() {
    playback.unblock();
    return loadCodec();
  }

  const canCapture = () => codecStatus === 'loaded' && state.get().microphonePermission === 'granted';

  /** Asks for what `canCapture` lacks, and resolves to its new value. */
  async function prepareCapture() {
    await Promise.all([loadCodec(), state.get().microphonePermission === 'granted' || requestPermission()]);
    return canCapture();
  }

  function canPlay() {
    const { isAudioBlocked, isInterrupted } = state.get();
    return codecStatus === 'loaded' && !isAudioBlocked && !isInterrupted;
  }

  microphone.onPermissionChange(publishPermission);
  playback.onBlockedChange(publishBlocked);
  audioSession.onInterruption((isInterrupted) => state.update({ isInterrupted }));

  return { canPlay, canCapture, prepareCapture, loadCodec, unblock, refreshPermission, requestPermission };
}
