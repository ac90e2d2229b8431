import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { Button } from '~/components/button';
import { DirectTalkButton } from '~/components/direct/direct-talk-button';
import { Text } from '~/components/text';
import { getPeerId } from '~/direct/calls';
import { useCallPeer } from '~/hooks/use-call-peer';
import { useSession } from '~/hooks/use-session';
import { navigateBack } from '~/utils/navigate-back';

/** Replaces the talk pane of a `directSession` that is over. */
export function ClosedCallView({ directSession }) {
  const { t } = useTranslation();
  const peerId = getPeerId(directSession, useSession().userId);
  const peer = useCallPeer({ orgId: directSession.orgId, peerId });

  return (
    <View className="w-full max-w-[340px] grow items-center justify-center gap-4 self-center py-8">
      <Avatar {...peer.avatarProps} size={96} />
      <View className="gap-1.5">
        <Text variant="title" className="text-center">
          {t('direct.session.endedTitle', { name: peer.name })}
        </Text>
        <Text variant="callout" tone="muted" className="text-center">
          {t('direct.session.endedHint')}
        </Text>
      </View>
      <View className="w-full gap-2 pt-2">
        <Button label={t('direct.session.done')} onPress={() => navigateBack('/direct')} />
        {peer.member ? (
          <DirectTalkButton
            userId={peerId}
            variant="secondary"
            icon="phone"
            label={t('direct.session.again')}
          />
        ) : null}
      </View>
    </View>
  );
}
