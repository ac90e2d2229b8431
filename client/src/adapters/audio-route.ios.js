import { AudioManager } from 'react-native-audio-api';

import { configureAudioSession } from './phone-audio/device';

/** Raw values of AVAudioSession.Port. */
const PORT_TYPES_BY_ROUTE = {
  speaker: ['MicrophoneBuiltIn'],
  earpiece: ['MicrophoneBuiltIn'],
  bluetooth: ['BluetoothHFP'],
  wired: ['MicrophoneWired', 'USBAudio', 'Headphones'],
};

const findPort = (ports, route) =>
  ports.find(({ category }) => PORT_TYPES_BY_ROUTE[route].includes(category));

/** Returns iOS's route selection. Selecting a headset's input selects its output too. */
export function createAudioRoute() {
  return {
    isSupported: true,
    async getHeadsets() {
      const { availableInputs, currentOutputs } = await AudioManager.getDevicesInfo();
      return ['bluetooth', 'wired'].filter((route) =>
        findPort([...availableInputs, ...currentOutputs], route),
      );
    },
    async setRoute(route) {
      configureAudioSession({ usesEarpiece: route === 'earpiece' });
      const { availableInputs, currentInputs } = await AudioManager.getDevicesInfo();
      const input = findPort(availableInputs, route);
      // Selecting an input raises `routeChange`, so selecting the current one again would loop.
      if (input && input.id !== currentInputs[0]?.id) await AudioManager.setInputDevice(input.id);
    },
    onChange(listener) {
      const subscription = AudioManager.addSystemEventListener('routeChange', () => listener());
      return () => subscription.remove();
    },
  };
}
