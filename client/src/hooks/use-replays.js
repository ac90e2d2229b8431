import { useMemo } from 'react';

import { BROADCAST_KEY } from '~/realtime/radio-state';

import { useRadio } from './use-radio';

/** Returns what can be replayed, newest first. With `channelKey`: only its transmissions and the broadcasts. */
export function useReplays(channelKey) {
  const replays = useRadio((snapshot) => snapshot.replays);
  return useMemo(
    () =>
      channelKey
        ? replays.filter((replay) => [channelKey, BROADCAST_KEY].includes(replay.channelKey))
        : replays,
    [replays, channelKey],
  );
}
