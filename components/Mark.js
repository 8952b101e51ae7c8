import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../theme';

// Indexed by ring, from the centre outwards. Radii are in lenslet pitches.
const RINGS = [
  { radius: 0.45, opacity: 1 },
  { radius: 0.35, opacity: 0.62 },
  { radius: 0.2, opacity: 0.28 },
];
const AXIAL_COORDINATES = [-2, -1, 0, 1, 2];

const DOTS = AXIAL_COORDINATES.flatMap((row) =>
  AXIAL_COORDINATES.map((column) => ({
    x: column + row / 2,
    y: (row * Math.sqrt(3)) / 2,
    ring: RINGS[Math.max(Math.abs(row), Math.abs(column), Math.abs(row + column))],
  })),
).filter((dot) => dot.ring);

/** Refocal's mark: a hexagon of 19 microlenses. */
export default function Mark({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-2.25 -2.25 4.5 4.5">
        {DOTS.map(({ x, y, ring }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={ring.radius}
            fill={colors.accent}
            opacity={ring.opacity}
          />
        ))}
      </Svg>
    </View>
  );
}
