import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RingArc } from '~/components/talk/ring-arc';
import { Text } from '~/components/text';
import { SOS_HOLD_DURATION_MS } from '~/constants/sos';
import { useTheme } from '~/contexts/theme-context';
import { useNow } from '~/hooks/use-now';

const UPDATE_INTERVAL_MS = 33;
const RING_SIZE = 168;

/** The ring of a hold. It is in the middle of the screen, because the thumb covers the button. */
export function HoldProgress({ startedAtMs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const elapsedMs = useNow(UPDATE_INTERVAL_MS) - startedAtMs;
  const fraction = Math.min(1, Math.max(0, elapsedMs / SOS_HOLD_DURATION_MS));

  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center bg-backdrop p-4">
      <View className="w-full max-w-[320px] items-center gap-2 rounded-[20px] bg-card p-5">
        <View className="mb-2 items-center justify-center">
          <RingArc size={RING_SIZE} fraction={fraction} color={colors.danger} hasTrack />
          <View className="absolute h-[140px] w-[140px] items-center justify-center rounded-full bg-danger-fill">
            <Text
              tone="onFill"
              allowFontScaling={false}
              className="font-bold"
              style={{ fontSize: 36, lineHeight: 44 }}
            >
              {t('sos.button.text')}
            </Text>
          </View>
        </View>
        <Text variant="title" className="text-center">
          {t('sos.button.keepHolding')}
        </Text>
        <Text variant="callout" tone="muted" className="text-center">
          {t('sos.button.disclosure')}
        </Text>
      </View>
    </View>
  );
}
