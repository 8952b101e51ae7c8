import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';

/** A capsule around a row of small items. `isOverlay` suits a position on top of a photo. */
export default function Pill({ isOverlay = false, style, ...viewProps }) {
  return <View style={[styles.pill, isOverlay && styles.overlay, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  overlay: { minHeight: 28, backgroundColor: colors.overlay, pointerEvents: 'none' },
});
