import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useOrganisation } from '~/api/organisations';
import { ChannelList } from '~/components/channel/channel-list';
import { ConsoleTalkCard } from '~/components/dispatch/console-talk-card';
import { Header } from '~/components/header';
import { IconButton } from '~/components/icon-button';
import { ScanBar } from '~/components/scan/scan-bar';
import { ScanControl } from '~/components/scan/scan-control';
import { useRadio } from '~/hooks/use-radio';
import { selectChannel } from '~/redux/settings-slice';

const renderScanButton = ({ icon, isActive, onPress, 'aria-label': label }) => (
  <IconButton icon={icon} label={label} variant={isActive ? 'tint' : 'card'} onPress={onPress} />
);

/** The console's first column: the channel list above the talk card. */
export function ConsoleChannels() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id: orgId, name } = useOrganisation();
  const onlineCount = useRadio(({ onlineMembers }) => onlineMembers?.length);
  const subtitle = onlineCount ? t('dispatch.subtitle', { organisation: name, count: onlineCount }) : name;

  return (
    <View className="-mt-1.5 w-[320px]">
      <Header size="large" title={t('dispatch.title')} subtitle={subtitle}>
        <ScanControl renderButton={renderScanButton} />
        <IconButton icon="users" label={t('dispatch.manageTeam')} onPress={() => router.push('/team')} />
      </Header>
      <View className="flex-1">
        <ChannelList onSelect={(channelId) => dispatch(selectChannel({ orgId, channelId }))} />
      </View>
      <View className="gap-2 pt-1">
        <ScanBar />
        <ConsoleTalkCard />
      </View>
    </View>
  );
}
