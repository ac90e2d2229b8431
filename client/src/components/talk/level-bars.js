import { View } from 'react-native';

import { Pulse } from '~/components/pulse';

const BAR_HEIGHTS = [6, 14, 10, 14];

/** The speaking indicator of a list row or the talk bar. It needs no audio. */
export function LevelBars({ tone = 'receiving' }) {
  return (
    <Pulse halfPeriodMs={600} style={{ flexDirection: 'row', alignItems: 'center', gap: 3 }}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={index}
          className={`w-[3px] rounded-full ${tone === 'warning' ? 'bg-warning' : 'bg-receiving'}`}
          style={{ height }}
        />
      ))}
    </Pulse>
  );
}
