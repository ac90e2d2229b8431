import { View } from 'react-native';

import { useCallTime } from '~/components/direct/use-call-time';
import { GradientFill } from '~/components/gradient-fill';
import { Text } from '~/components/text';

/** The time until a ringing `call` counts as missed, as a shrinking bar and in seconds. */
export function RingCountdown({ call, gradient }) {
  const { ringFraction, text } = useCallTime(call);

  return (
    <View className="w-40 items-center gap-1.5">
      <View className="h-1 w-full overflow-hidden rounded-full bg-line">
        <View className="h-full overflow-hidden rounded-full" style={{ width: `${ringFraction * 100}%` }}>
          <GradientFill name={gradient} />
        </View>
      </View>
      <Text role="timer" variant="caption" tone="muted" style={{ fontVariant: ['tabular-nums'] }}>
        {text}
      </Text>
    </View>
  );
}
