import { useTranslation } from 'react-i18next';

import { GradientFill } from '~/components/gradient-fill';
import { Icon } from '~/components/icon';
import { PttSurface } from '~/components/talk/ptt-surface';
import { usePttView } from '~/components/talk/use-ptt-view';
import { Text } from '~/components/text';
import { useChannelName } from '~/hooks/use-channel-name';

/** A PTT control for the scanned channel `channelKey`. The selected channel does not change. */
export function ReplyButton({ channelKey }) {
  const { t } = useTranslation();
  const view = usePttView(channelKey);
  const channel = useChannelName(channelKey);
  const isBlocked = view.isDisabled || view.isRefusal;
  const replyLabel = view.isTransmitting ? t('scan.replying', { channel }) : t('scan.reply', { channel });
  const label = isBlocked ? view.label : replyLabel;

  return (
    <PttSurface
      view={view}
      testID="reply-button"
      aria-label={label}
      className="min-h-[50px] flex-row items-center justify-center gap-2 overflow-hidden rounded-full px-5"
    >
      <GradientFill name={view.fill} />
      <Icon name={isBlocked ? view.icon : 'mic'} size={18} tone={view.contentTone} />
      <Text variant="heading" tone={view.contentTone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </PttSurface>
  );
}
