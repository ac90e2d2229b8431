import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDirectSessions } from '~/api/direct-sessions';
import { useOrganisation } from '~/api/organisations';
import { ClosedCallView } from '~/components/direct/closed-call-view';
import { DirectTalkView } from '~/components/direct/direct-talk-view';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';
import { SkeletonRows } from '~/components/skeleton-rows';
import { isOpen } from '~/direct/calls';
import { useDirectTalk } from '~/hooks/use-direct-talk';

/**
 * The screen of one direct session. It stays open after the other party has ended the talk: going back by
 * itself could put a channel's PTT button under the finger of a user who is about to speak in private.
 */
export function DirectSessionScreen() {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams();
  const { active } = useDirectTalk();
  const query = useDirectSessions(useOrganisation().id);
  const directSession = query.data?.items.find(({ id }) => id === sessionId);

  if (active?.id === sessionId) {
    return (
      <>
        {/* Since iOS 26 a swipe anywhere goes back, which would cancel a hold when the thumb slides. */}
        <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
        <DirectTalkView call={active} />
      </>
    );
  }

  return (
    <Screen header={<Header title={t('direct.kind.direct')} backHref="/direct" />}>
      <QueryState
        query={query}
        isEmpty={() => !directSession}
        empty={
          <EmptyState
            icon="lock"
            title={t('direct.session.unavailableTitle')}
            hint={t('direct.session.unavailableHint')}
            actionLabel={t('direct.session.unavailableAction')}
            onAction={() => router.dismissTo('/direct')}
          />
        }
      >
        {() => (isOpen(directSession) ? <SkeletonRows /> : <ClosedCallView directSession={directSession} />)}
      </QueryState>
    </Screen>
  );
}
