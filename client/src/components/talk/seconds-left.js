import { useTranslation } from 'react-i18next';

import { Text } from '~/components/text';
import { useNow } from '~/hooks/use-now';

/** Counts down to `endsAtMs`, in `fontSize`, on the transmitting fill. */
export function SecondsLeft({ endsAtMs, fontSize }) {
  const { t } = useTranslation();
  const count = Math.max(0, Math.ceil((endsAtMs - useNow(250)) / 1000));

  return (
    <Text
      tone="onWarning"
      allowFontScaling={false}
      className="font-bold"
      style={{ fontSize, lineHeight: fontSize * 1.2, fontVariant: ['tabular-nums'] }}
    >
      {t('talk.secondsLeft', { count })}
    </Text>
  );
}
