import { useTranslation } from 'react-i18next';

import { getCallAppearance } from '~/components/direct/call-appearance';
import { useCallTime } from '~/components/direct/use-call-time';
import { Text } from '~/components/text';

/** The kind and the running duration of an active `call`. */
export function CallSubtitle({ call }) {
  const { t } = useTranslation();
  const { label, tone } = getCallAppearance(call.kind, t);
  const time = useCallTime(call);

  return (
    <Text variant="caption" tone={tone} numberOfLines={1} style={{ fontVariant: ['tabular-nums'] }}>
      {`${label} · ${time.text}`}
    </Text>
  );
}
