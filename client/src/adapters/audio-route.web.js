/** A browser plays through the output that the operating system selects. */
export function createAudioRoute() {
  return { isSupported: false };
}
