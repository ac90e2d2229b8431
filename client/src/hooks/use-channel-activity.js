import { useRadio } from './use-radio';
import { useRadioTopic } from './use-radio-topic';

function getSpeakerId({ joinedChannelKeys, floors, overview }, channelKey) {
  const floor = joinedChannelKeys.includes(channelKey) ? floors[channelKey] : overview[channelKey];
  return floor?.holderId ?? null;
}

/**
 * Returns who talks and who is online in any visible channel. `onlineUserIds` is undefined unless the
 * channel is joined, and `onlineCount` is undefined until the server has reported it.
 */
export function useChannelActivity(channelKey) {
  useRadioTopic('overview');
  const speakerId = useRadio((snapshot) => getSpeakerId(snapshot, channelKey));
  const onlineUserIds = useRadio(({ presence }) => presence[channelKey]);
  const overviewCount = useRadio(({ overview }) => overview[channelKey]?.onlineCount);
  const missedCount = useRadio(
    ({ replays }) => replays.filter((replay) => replay.isMissed && replay.channelKey === channelKey).length,
  );
  return { speakerId, onlineUserIds, onlineCount: onlineUserIds?.length ?? overviewCount, missedCount };
}
