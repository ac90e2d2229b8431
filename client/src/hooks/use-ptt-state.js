import { shallowEqual } from 'react-redux';

import { getPttState } from '~/realtime/ptt-state';

import { useRadio } from './use-radio';

/** Returns what the PTT button of `channelKey` shows; by default, of the key that a plain press uses. */
export function usePttState(channelKey) {
  return useRadio((snapshot) => getPttState(snapshot, channelKey), shallowEqual);
}
