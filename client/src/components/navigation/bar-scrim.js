import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '~/contexts/theme-context';

const styles = StyleSheet.create({
  scrim: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
});

/** Fades out the rows that scroll under the floating bars. Without `height` it fills its parent. */
export function BarScrim({ height }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[`${colors.page}00`, colors.page]}
      locations={[0, 0.4]}
      style={[styles.scrim, height === undefined ? { top: 0 } : { height }]}
    />
  );
}
