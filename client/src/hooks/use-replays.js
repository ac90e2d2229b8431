import { useMemo } from 'react';

import { useRadio } from './use-radio';

/** Returns the transmissions that can be replayed, newest first; only those of `channelKey` if given. */
export function useReplays(channelKey) {
  const replays = useRadio((snapshot) => snapshot.replays);
  return useMemo(
    () => (channelKey ? replays.filter((replay) => replay.channelKey === channelKey) : replays),
    [replays, channelKey],
  );
}
