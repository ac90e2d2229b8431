import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { Badge } from '~/components/badge';
import { SearchableChannelList } from '~/components/channel/searchable-channel-list';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { Icon } from '~/components/icon';
import { IconButton } from '~/components/icon-button';
import { ListRow } from '~/components/list-row';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';

const openNewChannel = () => router.push('/new-channel');

export default function ManageChannelsScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const channelsQuery = useChannels(organisation.id);

  const header = (
    <Header title={t('admin.channels.title')} subtitle={organisation.name} backHref="/admin">
      <IconButton icon="plus" label={t('channels.new.title')} onPress={openNewChannel} />
    </Header>
  );
  const emptyState = (
    <EmptyState
      icon="radio"
      title={t('channels.empty.title')}
      hint={t('channels.empty.hint')}
      actionLabel={t('channels.empty.action')}
      onAction={openNewChannel}
    />
  );
  const renderRow = (channel) => (
    <ListRow
      icon={channel.isPrivate ? 'lock' : 'radio'}
      title={channel.name}
      subtitle={channel.isPrivate ? t('channels.private') : t('channels.public')}
      badge={channel.isDispatch ? <Badge label={t('admin.channels.dispatch')} /> : null}
      trailing={<Icon name="chevron-right" size={18} tone="muted" />}
      onPress={() => router.push(`/channel-settings/${channel.id}`)}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <QueryState query={channelsQuery} isEmpty={(channels) => channels.length === 0} empty={emptyState}>
        {(channels) => <SearchableChannelList channels={channels} renderRow={renderRow} />}
      </QueryState>
    </Screen>
  );
}
