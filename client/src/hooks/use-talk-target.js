import { useDirectTalk } from '~/hooks/use-direct-talk';
import { useSelectedChannel } from '~/hooks/use-selected-channel';
import { useSpeaker } from '~/hooks/use-speaker';

/** Returns `{id, name, isDirect}` of where the PTT key talks: the active call, else the selected channel. */
export function useTalkTarget() {
  const { active } = useDirectTalk();
  const peer = useSpeaker(active?.peerId);
  const channel = useSelectedChannel();

  if (active) return { id: active.id, name: peer.name, isDirect: true };
  return channel && { id: channel.id, name: channel.name, isDirect: false };
}
