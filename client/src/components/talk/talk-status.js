import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '~/components/icon-tile';
import { LiveStatus } from '~/components/talk/live-status';
import { RecoveryButton } from '~/components/talk/recovery-button';
import { StatusLine } from '~/components/talk/status-line';

/** Says who is talking, or why the user cannot talk and how to fix it, or else `idleTitle` and `idleDetail`. */
export function TalkStatus({ view, listenerCount, idleTitle, idleDetail }) {
  const { t } = useTranslation();

  return (
    <View testID="talk-status" className="gap-3">
      {view.isTransmitting || view.speaker ? (
        <LiveStatus view={view} listenerCount={listenerCount} />
      ) : (
        <StatusLine
          leading={
            <IconTile icon={view.explanation ? view.icon : 'radio'} tone={view.tone} size={52} isRound />
          }
          title={view.explanation?.title ?? idleTitle ?? t('talk.status.clear')}
          detail={view.explanation?.hint ?? idleDetail}
        />
      )}
      <RecoveryButton state={view.state} />
    </View>
  );
}
