import { Pressable, View } from 'react-native';

import { useAnimatedPosition } from '~/adapters/map/use-animated-position';

import { useViewport } from './viewport-context';

/** Larger than any marker, which is centred in it. */
const FRAME = { width: 320, height: 120 };

/** The stand-in's `Marker`. */
export function GridMarker({ lat, lng, zIndex, label, isAnimated, onPress, children }) {
  const { x, y } = useViewport().getPoint(useAnimatedPosition({ lat, lng, isAnimated }));

  return (
    <View
      pointerEvents="box-none"
      style={{
        ...FRAME,
        position: 'absolute',
        left: -FRAME.width / 2,
        top: -FRAME.height / 2,
        zIndex,
        alignItems: 'center',
        justifyContent: 'center',
        transform: [{ translateX: x }, { translateY: y }],
      }}
    >
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {children}
      </Pressable>
    </View>
  );
}
