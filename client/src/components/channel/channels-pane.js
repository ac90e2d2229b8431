import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { NotificationPrompt } from '~/components/device/notification-prompt';
import { Header } from '~/components/header';
import { IconButton } from '~/components/icon-button';
import { OrganisationSwitcher } from '~/components/organisation/organisation-switcher';
import { Screen } from '~/components/screen';
import { useOpenChannel } from '~/hooks/use-open-channel';
import { canCreateChannel } from '~/utils/permissions';

import { ChannelList, openNewChannel } from './channel-list';
import { DutySwitch } from './duty-switch';

/** The channel list with its header. */
export function ChannelsPane() {
  const { t } = useTranslation();
  const openChannel = useOpenChannel();
  const canCreate = canCreateChannel(useOrganisation());

  const header = (
    <Header size="large" title={t('channels.title')} subtitle={<OrganisationSwitcher />}>
      <DutySwitch />
      {canCreate ? <IconButton icon="plus" label={t('channels.new.title')} onPress={openNewChannel} /> : null}
    </Header>
  );

  return (
    <Screen scroll={false} header={header}>
      <NotificationPrompt />
      <ChannelList onSelect={openChannel} />
    </Screen>
  );
}
