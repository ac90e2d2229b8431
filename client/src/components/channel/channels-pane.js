import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { Banner } from '~/components/banner';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { IconButton } from '~/components/icon-button';
import { OrganisationSwitcher } from '~/components/organisation/organisation-switcher';
import { QueryState } from '~/components/query-state';
import { RowList } from '~/components/row-list';
import { Screen } from '~/components/screen';
import { useNow } from '~/hooks/use-now';
import { useOpenChannel } from '~/hooks/use-open-channel';
import { getSelectedChannelId } from '~/redux/settings-slice';
import { canCreateChannel } from '~/utils/permissions';

import { ChannelRow } from './channel-row';
import { DutySwitch } from './duty-switch';

const AGE_REFRESH_INTERVAL_MS = 30_000;

const openNewChannel = () => router.push('/new-channel');

/** The channel list with its header. */
export function ChannelsPane() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const channelsQuery = useChannels(organisation.id);
  const selectedChannelId = useSelector(getSelectedChannelId);
  const scanChannelIds = useSelector((state) => state.settings.scanChannelIds);
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const openChannel = useOpenChannel();
  const canCreate = canCreateChannel(organisation);

  const header = (
    <Header size="large" title={t('channels.title')} subtitle={<OrganisationSwitcher />}>
      <DutySwitch />
      {canCreate ? <IconButton icon="plus" label={t('channels.new.title')} onPress={openNewChannel} /> : null}
    </Header>
  );
  const emptyState = (
    <EmptyState
      icon="radio"
      title={t('channels.empty.title')}
      hint={canCreate ? t('channels.empty.hint') : t('channels.empty.memberHint')}
      actionLabel={t('channels.empty.action')}
      onAction={canCreate ? openNewChannel : undefined}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <QueryState query={channelsQuery} isEmpty={(channels) => channels.length === 0} empty={emptyState}>
        {(channels) => (
          <RowList
            data={channels}
            ListFooterComponent={
              selectedChannelId ? null : <Banner tone="accent" message={t('channels.noSelection')} />
            }
            keyExtractor={({ id }) => id}
            renderRow={(channel) => (
              <ChannelRow
                channel={channel}
                isSelected={channel.id === selectedChannelId}
                isScanned={scanChannelIds.includes(channel.id)}
                nowMs={nowMs}
                onPress={() => openChannel(channel.id)}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
