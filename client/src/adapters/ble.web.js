/** Bluetooth buttons pair with the phone app only. */
export function createBle() {
  return { isSupported: false };
}
