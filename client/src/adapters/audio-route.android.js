import { WalkieDevice } from 'walkie-device';

/** Returns Android's route selection. A route sets both the input and the output. */
export function createAudioRoute() {
  return {
    isSupported: true,
    getHeadsets: () => WalkieDevice.getHeadsets(),
    setRoute: (route) => WalkieDevice.setAudioRoute(route),
    onChange(listener) {
      const subscription = WalkieDevice.addListener('onHeadsetsChange', () => listener());
      return () => subscription.remove();
    },
  };
}
