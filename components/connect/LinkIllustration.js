import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors, radii, spacing } from '../../theme';
import Icon from '../Icon';

const DOT_OPACITIES = [0.3, 0.6, 1, 0.6, 0.3];
const STEP_INTERVAL_MS = 160;

/** A phone and a camera joined by dots, whose highlight travels while `isBusy`. */
export default function LinkIllustration({ isBusy, isConnected }) {
  const isAnimated = !useReduceMotion() && isBusy;
  const isShortScreen = useIsShortScreen();
  const [step, setStep] = useState(0);

  useEffect(() => {
    if (!isAnimated) return undefined;
    const advanceStep = () => setStep((previous) => (previous + 1) % DOT_OPACITIES.length);
    const timer = setInterval(advanceStep, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAnimated]);

  const shift = isAnimated ? step : 0;
  const backgroundColor = isConnected ? colors.success : colors.accent;
  return (
    <View aria-hidden style={[styles.row, !isShortScreen && styles.padded]}>
      <View style={styles.device}>
        <Icon name="phone-portrait-outline" size={46} />
      </View>
      {DOT_OPACITIES.map((_, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor, opacity: DOT_OPACITIES.at(index - shift) }]}
        />
      ))}
      <View style={styles.device}>
        <Icon name="camera-outline" size={46} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  padded: { paddingVertical: spacing.xxl },
  device: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
