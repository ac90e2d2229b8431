import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { TINT_CLASSES } from '~/constants/tint-classes';

/** An icon on a tinted square or disc of `size` points. */
export function IconTile({ icon, size = 48, tone = 'accent', isRound = false }) {
  return (
    <View
      className={`items-center justify-center ${TINT_CLASSES[tone]}`}
      style={{ width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.29) }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
}
