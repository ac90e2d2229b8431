/** Keeps the microphone adapter on the `microphoneId` setting, where the platform offers a choice. */
export function startMicrophoneSelection({ adapters: { microphone }, store }) {
  if (!microphone.canSelectDevice) return;
  store.subscribe(() => microphone.selectDevice(store.getState().settings.microphoneId));
}
