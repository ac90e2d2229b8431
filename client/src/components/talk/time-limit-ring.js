import { Pulse } from '~/components/pulse';
import { RingArc } from '~/components/talk/ring-arc';
import { HALO_COLORS } from '~/constants/theme';
import { useNow } from '~/hooks/use-now';

const UPDATE_INTERVAL_MS = 125;

/** Fills as a transmission approaches its time limit, and pulses in the last seconds. */
export function TimeLimitRing({ size, startedAtMs, endsAtMs, isEndingSoon }) {
  const nowMs = useNow(UPDATE_INTERVAL_MS);
  const fraction = Math.min(1, Math.max(0, (nowMs - startedAtMs) / (endsAtMs - startedAtMs)));

  return (
    <Pulse isActive={isEndingSoon} halfPeriodMs={300} style={{ position: 'absolute' }}>
      <RingArc size={size} fraction={fraction} color={HALO_COLORS.transmitting} hasTrack />
    </Pulse>
  );
}
