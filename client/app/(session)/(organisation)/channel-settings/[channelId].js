import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { AccessSection } from '~/components/channel/access-section';
import { ChannelControls } from '~/components/channel/channel-controls';
import { Header } from '~/components/header';
import { DismissTo } from '~/components/navigation/dismiss-to';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';
import { useSession } from '~/hooks/use-session';
import { canManageChannel } from '~/utils/permissions';

export default function ChannelSettingsScreen() {
  const { t } = useTranslation();
  const { channelId } = useLocalSearchParams();
  const { userId } = useSession();
  const organisation = useOrganisation();
  const channelsQuery = useChannels(organisation.id);
  const channel = channelsQuery.data?.find(({ id }) => id === channelId);
  const canManage = channel && canManageChannel(organisation, channel, userId);

  return (
    <Screen header={<Header title={t('channels.settings.title')} subtitle={channel?.name} backHref="/" />}>
      <QueryState query={channelsQuery} isEmpty={() => !canManage} empty={<DismissTo href="/" />}>
        {() => (
          <>
            <ChannelControls channel={channel} />
            {channel.isPrivate ? <AccessSection channel={channel} /> : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
