import Animated, { useAnimatedStyle } from 'react-native-reanimated';

const MIN_SCALE = 0.25;

/** One bar of a Waveform. It shows entry `historyIndex` of the shared value `history`. */
export function WaveformBar({ history, historyIndex, height, color }) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: MIN_SCALE + (1 - MIN_SCALE) * history.get()[historyIndex] }],
  }));

  return (
    <Animated.View style={[{ width: 3, height, borderRadius: 1.5, backgroundColor: color }, scaleStyle]} />
  );
}
