import { getPriority, PRIORITY } from '~/audio/playback-priority';
import { createTimeout } from '~/utils/timeout';

export const REPLY_WINDOW_MS = 5000;

/** Keeps `replyTarget` in `state` for a few seconds after speech on a scanned channel. */
export function createReplyTarget({ clock, state }) {
  const timeout = createTimeout(clock);
  const isReplying = () => state.get().transmit.channelKey === state.get().replyTarget?.channelKey;

  function clear() {
    timeout.cancel();
    state.update({ replyTarget: null });
  }

  function expireTarget() {
    // Removing the button while it is held would end the reply.
    if (isReplying()) timeout.start(expireTarget, REPLY_WINDOW_MS);
    else clear();
  }

  function handleStreamEnd(stream) {
    const { channelKey, speakerId } = stream;
    const isScanned = getPriority(stream, state.get()) === PRIORITY.scanned;
    if (!isScanned || !state.get().joinedChannelKeys.includes(channelKey) || isReplying()) return;
    state.update({ replyTarget: { channelKey, speakerId } });
    timeout.start(expireTarget, REPLY_WINDOW_MS);
  }

  return { handleStreamEnd, clear };
}
