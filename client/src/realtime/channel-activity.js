import { INITIAL_SNAPSHOT } from './radio-state';

const { floors, presence, joinedChannelKeys, overview, onlineMembers } = INITIAL_SNAPSHOT;

/** The part of the snapshot that only an open socket can know. */
export const NO_ACTIVITY = { floors, presence, joinedChannelKeys, overview, onlineMembers };

function omitKey(object, key) {
  const { [key]: omitted, ...rest } = object;
  return rest;
}

/**
 * Returns the snapshot fields that a server event changes: who is online and who is talking.
 * @param {import('./radio-state').RadioSnapshot} snapshot
 */
export function getActivityPatch(snapshot, event, nowMs) {
  const { channelKey } = event;
  const getOtherKeys = () => snapshot.joinedChannelKeys.filter((key) => key !== channelKey);
  switch (event.type) {
    case 'joined':
      return {
        joinedChannelKeys: [...getOtherKeys(), channelKey],
        presence: { ...snapshot.presence, [channelKey]: event.onlineUserIds },
      };
    case 'left':
      return {
        joinedChannelKeys: getOtherKeys(),
        presence: omitKey(snapshot.presence, channelKey),
        floors: omitKey(snapshot.floors, channelKey),
      };
    case 'presence': {
      if (!snapshot.presence[channelKey]) return {};
      const otherUserIds = snapshot.presence[channelKey].filter((userId) => userId !== event.userId);
      const userIds = event.isOnline ? [...otherUserIds, event.userId] : otherUserIds;
      return { presence: { ...snapshot.presence, [channelKey]: userIds } };
    }
    case 'floor.granted': {
      const { holderId, kind, isOwn, grantedAt } = event;
      const floor = { holderId, kind, isOwn, grantedAt, startedAtMs: nowMs };
      return { floors: { ...snapshot.floors, [channelKey]: floor } };
    }
    case 'floor.released':
      return { floors: omitKey(snapshot.floors, channelKey) };
    case 'overview.channels':
      return { overview: Object.fromEntries(event.channels.map((channel) => [channel.channelKey, channel])) };
    case 'overview.members':
      return { onlineMembers: event.members };
    default:
      return {};
  }
}
