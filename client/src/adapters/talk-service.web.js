/** A browser tab keeps its socket and its audio in the background without a service. */
export function createTalkService() {
  return { isSupported: false, needsOpenMicrophone: false, hasBatteryOptimization: false };
}
