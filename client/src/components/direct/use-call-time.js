import { useTranslation } from 'react-i18next';

import { RING_TIMEOUT_MS } from '~/direct/calls';
import { useNow } from '~/hooks/use-now';
import { formatDuration } from '~/utils/format-time';

/** Returns the ring's countdown or the talk's duration as `text`, and the share of the ring that is left. */
export function useCallTime({ ringEndsAtMs, acceptedAtMs }) {
  const { t } = useTranslation();
  const nowMs = useNow(250);
  const remainingMs = Math.min(RING_TIMEOUT_MS, Math.max(0, ringEndsAtMs - nowMs));

  return {
    ringFraction: remainingMs / RING_TIMEOUT_MS,
    text: acceptedAtMs
      ? formatDuration(nowMs - acceptedAtMs)
      : t('talk.secondsLeft', { count: Math.ceil(remainingMs / 1000) }),
  };
}
