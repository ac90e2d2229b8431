import { View } from 'react-native';

const RING_OPACITIES = [0.45, 0.8];

/** Two rings around `children`, as around the PTT button. `size` is the outer diameter in points. */
export function HaloFrame({ size, ringWidth, children }) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {RING_OPACITIES.map((opacity, index) => (
        <View
          key={opacity}
          className="absolute rounded-full bg-tint"
          style={{ opacity, width: size - 2 * index * ringWidth, height: size - 2 * index * ringWidth }}
        />
      ))}
      {children}
    </View>
  );
}
