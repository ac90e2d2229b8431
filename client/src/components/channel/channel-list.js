import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { Banner } from '~/components/banner';
import { EmptyState } from '~/components/empty-state';
import { QueryState } from '~/components/query-state';
import { useIsSoleMember } from '~/hooks/use-is-sole-member';
import { useNow } from '~/hooks/use-now';
import { useScan } from '~/hooks/use-scan';
import { getSelectedChannelId } from '~/redux/settings-slice';
import { canCreateChannel } from '~/utils/permissions';

import { ChannelRow } from './channel-row';
import { InvitePrompt } from './invite-prompt';
import { SearchableChannelList } from './searchable-channel-list';

const AGE_REFRESH_INTERVAL_MS = 30_000;

export const openNewChannel = () => router.push('/new-channel');

/** The organisation's channels with their live state. A press calls `onSelect(channelId)`. */
export function ChannelList({ onSelect }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const channelsQuery = useChannels(organisation.id);
  const selectedChannelId = useSelector(getSelectedChannelId);
  const { scannedIds } = useScan();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const canCreate = canCreateChannel(organisation);
  const isSoleMember = useIsSoleMember();

  const emptyState = (
    <EmptyState
      icon="radio"
      title={t('channels.empty.title')}
      hint={canCreate ? t('channels.empty.hint') : t('channels.empty.memberHint')}
      actionLabel={t('channels.empty.action')}
      onAction={canCreate ? openNewChannel : undefined}
    />
  );
  const footer = (
    <View className="gap-1.5">
      {selectedChannelId ? null : <Banner tone="accent" message={t('channels.noSelection')} />}
      {isSoleMember ? <InvitePrompt /> : null}
    </View>
  );

  return (
    <QueryState query={channelsQuery} isEmpty={(channels) => channels.length === 0} empty={emptyState}>
      {(channels) => (
        <SearchableChannelList
          channels={channels}
          ListFooterComponent={footer}
          renderRow={(channel) => (
            <ChannelRow
              channel={channel}
              isSelected={channel.id === selectedChannelId}
              isScanned={scannedIds.includes(channel.id)}
              nowMs={nowMs}
              onPress={() => onSelect(channel.id)}
            />
          )}
        />
      )}
    </QueryState>
  );
}
