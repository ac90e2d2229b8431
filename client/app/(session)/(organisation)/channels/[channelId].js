import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';
import { ChannelTalkView } from '~/components/talk/channel-talk-view';
import { ChannelsSplitView } from '~/components/talk/channels-split-view';
import { useChannelRoute } from '~/hooks/use-channel-route';
import { useIsWide } from '~/hooks/use-is-wide';

export default function TalkScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { query, channel } = useChannelRoute();

  if (!channel) {
    return (
      <Screen header={<Header title={t('talk.title')} backHref="/" />}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="lock"
              title={t('talk.unavailable.title')}
              hint={t('talk.unavailable.hint')}
              actionLabel={t('talk.unavailable.action')}
              onAction={() => router.dismissTo('/')}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  return (
    <>
      {/* Since iOS 26 a swipe anywhere goes back, which would cancel a hold when the thumb slides. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {isWide ? <ChannelsSplitView /> : <ChannelTalkView channel={channel} backHref="/" />}
    </>
  );
}
