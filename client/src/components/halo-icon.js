import { useWindowDimensions, View } from 'react-native';

import { HaloFrame } from '~/components/halo-frame';
import { Icon } from '~/components/icon';

const SHORT_WINDOW_MAX_HEIGHT = 700;

/** The illustration of a screen that has little else on it. It shrinks in a short window. */
export function HaloIcon({ name }) {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_MAX_HEIGHT;
  const discSize = isShort ? 56 : 92;
  const ringWidth = isShort ? 6 : 14;

  return (
    <HaloFrame size={discSize + 4 * ringWidth} ringWidth={ringWidth}>
      <View
        className="items-center justify-center rounded-full bg-card"
        style={{ width: discSize, height: discSize }}
      >
        <Icon name={name} size={isShort ? 28 : 44} tone="muted" />
      </View>
    </HaloFrame>
  );
}
