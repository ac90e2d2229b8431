import { useTranslation } from 'react-i18next';

import { Text } from '~/components/text';
import { useRadio } from '~/hooks/use-radio';

/** How many are on `channel`, and who else can listen. The count is hidden offline, where it is stale. */
export function ChannelSubtitle({ channel, onlineCount }) {
  const { t } = useTranslation();
  const isOffline = useRadio((radio) => radio.connection === 'offline');
  const parts = [
    !isOffline && t('talk.online', { count: onlineCount }),
    channel.isPrivate && t('talk.private'),
  ].filter(Boolean);
  if (parts.length === 0) return null;

  return (
    <Text maxFontSizeMultiplier={1.4} variant="caption" tone="muted">
      {parts.join(' · ')}
    </Text>
  );
}
