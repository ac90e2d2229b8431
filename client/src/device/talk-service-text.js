import { getChannelsQuery } from '~/api/channels';
import { getMembersQuery } from '~/api/members';
import { BROADCAST_KEY } from '~/realtime/radio-state';

function getTitle({ snapshot, channels, t }) {
  const channelKey =
    snapshot.transmit.channelKey ?? snapshot.receiving?.channelKey ?? snapshot.targetChannelKey;
  if (channelKey === BROADCAST_KEY) return t('device.service.broadcast');
  if (channelKey !== null && channelKey === snapshot.directChannelKey) return t('device.service.direct');
  return channels?.find(({ id }) => id === channelKey)?.name ?? t('device.service.onDuty');
}

function getBody({ snapshot, members, t }) {
  if (snapshot.connection === 'offline') return t('device.service.offline');
  if (snapshot.connection !== 'online') return t('device.service.connecting');
  if (snapshot.isInterrupted) return t('device.service.phoneCall');
  if (snapshot.transmit.phase === 'transmitting') return t('device.service.transmitting');
  if (snapshot.receiving && !snapshot.receiving.isReplay && snapshot.receiving.speakerId) {
    const name = members?.find(({ userId }) => userId === snapshot.receiving.speakerId)?.displayName;
    return name ? t('device.service.speaker', { name }) : t('device.service.unknownSpeaker');
  }
  return snapshot.targetChannelKey ? t('device.service.listening') : t('device.service.noChannel');
}

/** Returns the channel and the speaker for the talk service's notification, from cached lists. */
export function getTalkServiceText({ radio, store, queryClient, api, i18n }) {
  const orgId = store.getState().settings.selectedOrgId;
  const inputs = {
    snapshot: radio.getSnapshot(),
    channels: queryClient.getQueryData(getChannelsQuery(api, orgId).queryKey),
    members: queryClient.getQueryData(getMembersQuery(api, orgId).queryKey),
    t: i18n.t,
  };
  return { title: getTitle(inputs), body: getBody(inputs) };
}
