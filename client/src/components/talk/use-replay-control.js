import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/runtime-context';
import { useRadio } from '~/hooks/use-radio';
import { useReplays } from '~/hooks/use-replays';

/** Returns button props that replay the last transmission heard on `channelKey`, or stop a replay. */
export function useReplayControl(channelKey) {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const [lastReplay] = useReplays(channelKey);
  const isReplaying = useRadio((snapshot) => snapshot.receiving?.isReplay ?? false);

  if (isReplaying)
    return { icon: 'square', label: t('talk.control.stopReplay'), onPress: () => radio.stopReplay() };
  return {
    icon: 'rotate-ccw',
    label: t('talk.control.replay'),
    disabled: !lastReplay,
    onPress: () => radio.playReplay(lastReplay.id),
  };
}
