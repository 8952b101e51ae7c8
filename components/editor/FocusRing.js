import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors, radii } from '../../theme';

const DIAMETER = 64;
const DURATION_MS = 1100;
/** Fractions of the duration: the ring contracts, stays, then fades. */
const KEYFRAMES = [0, 0.2, 0.6, 1];

/** Marks a tap. `position` is in fractions of `size`; each new object replays the animation. */
export default function FocusRing({ position, size }) {
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    progress.setValue(0);
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [progress, position]);

  const interpolateProgress = (outputRange) =>
    progress.interpolate({ inputRange: KEYFRAMES, outputRange });
  const animatedStyle = {
    opacity: interpolateProgress([0.6, 1, 1, 0]),
    transform: [
      { translateX: position.x * size.width - DIAMETER / 2 },
      { translateY: position.y * size.height - DIAMETER / 2 },
      { scale: isMotionReduced ? 1 : interpolateProgress([1.35, 1, 1, 1]) },
    ],
  };

  return (
    <Animated.View style={[styles.ring, animatedStyle]}>
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radii.round,
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.45)',
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.accent },
});
