import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { openNewInvite } from '~/components/channel/invite-prompt';
import { PanelMessage } from '~/components/talk/panel-message';
import { PanelQueryState } from '~/components/talk/panel-query-state';
import { TransmissionRow } from '~/components/talk/transmission-row';
import { useIsSoleMember } from '~/hooks/use-is-sole-member';
import { useNow } from '~/hooks/use-now';
import { useReplays } from '~/hooks/use-replays';

function findReplay(replays, { speakerId, startedAt }) {
  return replays.find(
    (replay) => replay.speakerId === speakerId && replay.grantedAt === Date.parse(startedAt),
  );
}

/** The last transmissions of a channel or a direct session, from `query`, newest first. */
export function RecentList({ channelKey, query }) {
  const { t } = useTranslation();
  const replays = useReplays(channelKey);
  const nowMs = useNow(60_000);
  const emptyState = useIsSoleMember() ? (
    <PanelMessage
      title={t('channels.soleMember')}
      actionLabel={t('admin.invitePeople')}
      onAction={openNewInvite}
    />
  ) : (
    <PanelMessage title={t('talk.recent.emptyTitle')} hint={t('talk.recent.emptyHint')} />
  );

  return (
    <PanelQueryState query={query} isEmpty={(transmissions) => transmissions.length === 0} empty={emptyState}>
      {(transmissions) => (
        <ScrollView tabIndex={0} contentContainerClassName="pb-1">
          {transmissions.map((transmission) => (
            <TransmissionRow
              key={transmission.id}
              transmission={transmission}
              replay={findReplay(replays, transmission)}
              hasReplayColumn={replays.length > 0}
              nowMs={nowMs}
            />
          ))}
        </ScrollView>
      )}
    </PanelQueryState>
  );
}
