/** A browser receives no pushes. An open tab raises local notifications from its socket. */
export function createPush() {
  return { isSupported: false };
}
