import Svg, { Circle } from 'react-native-svg';

const STROKE_WIDTH = 6;

/** An arc that starts at the top of a circle and covers `fraction` of it, over an optional track. */
export function RingArc({ size, fraction, color, hasTrack = false }) {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <Svg width={size} height={size} style={{ transform: [{ rotate: '-90deg' }] }}>
      {hasTrack ? <Circle {...circleProps} strokeOpacity={0.24} /> : null}
      <Circle
        {...circleProps}
        strokeLinecap="round"
        strokeDasharray={[circumference * fraction, circumference]}
      />
    </Svg>
  );
}
