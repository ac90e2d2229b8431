import { startBroadcastNotices } from './broadcast-notices';
import { startChannelMoves } from './channel-moves';

/** Starts a member's side of dispatch, which must work with no screen mounted. */
export function startDispatch(runtime) {
  startBroadcastNotices(runtime);
  startChannelMoves(runtime);
}
