import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useMoveMember } from '~/api/channel-moves';
import { useChannels } from '~/api/channels';
import { getErrorMessage } from '~/api/error-message';
import { Banner } from '~/components/banner';
import { Button } from '~/components/button';
import { SettingsRow } from '~/components/settings-row';
import { Text } from '~/components/text';
import { useTheme } from '~/contexts/theme-context';
import { showToast } from '~/redux/toasts-slice';

const ACCESS_REQUIRED = 'channel_access_required';

/** Lists the channels that the member of `entry` can be moved to, and asks before it grants access to one. */
export function MoveForm({ entry, onDone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { orgId, userId, displayName: name } = entry.member;
  const { data: channels = [] } = useChannels(orgId);
  const move = useMoveMember(orgId, userId);
  const [inaccessibleChannel, setInaccessibleChannel] = useState(null);
  const errorBanner =
    move.error && move.error.code !== ACCESS_REQUIRED ? (
      <Banner tone="danger" message={getErrorMessage(move.error, t)} />
    ) : null;

  function moveMember(channel, { grantsAccess = false } = {}) {
    const values = { name, channel: channel.name };
    const message = entry.isOnline ? t('dispatch.move.done', values) : t('dispatch.move.queued', values);
    move.mutate(
      { channelId: channel.id, grantsAccess },
      {
        onError: ({ code }) => code === ACCESS_REQUIRED && setInaccessibleChannel(channel),
        onSuccess: () => {
          dispatch(showToast({ message, tone: 'success' }));
          onDone();
        },
      },
    );
  }

  if (inaccessibleChannel) {
    const values = { name, channel: inaccessibleChannel.name };
    return (
      <View className="gap-2 px-2">
        <Text variant="heading" role="alert">
          {t('dispatch.move.grantTitle', values)}
        </Text>
        <Text tone="muted" className="pb-2">
          {t('dispatch.move.grantMessage', values)}
        </Text>
        {errorBanner}
        <Button
          icon="unlock"
          label={t('dispatch.move.grantConfirm')}
          isLoading={move.isPending}
          onPress={() => moveMember(inaccessibleChannel, { grantsAccess: true })}
        />
        <Button variant="secondary" label={t('ui.back')} onPress={() => setInaccessibleChannel(null)} />
      </View>
    );
  }

  return (
    <>
      {errorBanner}
      {channels.length === 0 ? <Banner tone="accent" message={t('dispatch.move.noChannels')} /> : null}
      {entry.isOnline ? null : <Banner tone="accent" message={t('dispatch.members.offlineHint')} />}
      {channels.map((channel) => {
        const isCurrent = channel.id === entry.channelKey;
        const isPending = move.isPending && move.variables.channelId === channel.id;
        return (
          <SettingsRow
            key={channel.id}
            icon={channel.isPrivate ? 'lock' : 'radio'}
            label={channel.name}
            value={isCurrent ? t('dispatch.move.current') : undefined}
            trailing={isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
            onPress={isCurrent ? undefined : () => move.isPending || moveMember(channel)}
          />
        );
      })}
    </>
  );
}
