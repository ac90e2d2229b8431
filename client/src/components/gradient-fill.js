import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { GRADIENTS } from '~/constants/theme';

/** Fills its parent with the theme gradient `name`. The parent clips it with `overflow-hidden`. */
export function GradientFill({ name }) {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
