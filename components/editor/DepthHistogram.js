import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';

const HEIGHT = 32;
const MIN_BAR_HEIGHT = 3;

const Bar = memo(function Bar({ level, isSharp }) {
  const height = MIN_BAR_HEIGHT + level * (HEIGHT - MIN_BAR_HEIGHT);
  return (
    <View
      testID={isSharp ? 'sharp-depth-bar' : undefined}
      style={[styles.bar, isSharp && styles.sharpBar, { height }]}
    />
  );
});

/** How much of the picture lies at each depth, with the bins that `sharpRange` touches in amber. */
export default function DepthHistogram({ summary: { histogram, focusRange }, sharpRange }) {
  const binWidth = (focusRange.max - focusRange.min) / histogram.length;
  return (
    <View style={styles.histogram}>
      {Array.from(histogram, (level, index) => {
        const binStart = focusRange.min + index * binWidth;
        const isSharp = binStart <= sharpRange.max && binStart + binWidth >= sharpRange.min;
        return <Bar key={index} level={level} isSharp={isSharp} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  histogram: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2.5 },
  bar: { flex: 1, borderRadius: radii.round, backgroundColor: colors.inactiveBar },
  sharpBar: { backgroundColor: colors.accent },
});
