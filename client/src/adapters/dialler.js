import { Linking } from 'react-native';

/** Returns the phone's dialler. `open` offers the number, and rejects on a device that cannot make calls. */
export function createDialler() {
  return { open: (number) => Linking.openURL(`tel:${number}`) };
}
