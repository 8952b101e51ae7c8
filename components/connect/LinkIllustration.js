import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useScreenTraits } from '../../hooks/useScreenTraits';
import { colors, radii, spacing } from '../../theme';
import Icon from '../Icon';

const DOT_OPACITIES = [0.3, 0.6, 1, 0.6, 0.3];
const STEP_INTERVAL_MS = 160;
const DEVICE_SIZES = { regular: 88, compact: 56 };

function Device({ icon, size }) {
  return (
    <View style={[styles.device, { width: size, height: size, borderRadius: size / 4 }]}>
      <Icon name={icon} size={size / 2} />
    </View>
  );
}

/** A phone and a camera joined by dots, whose highlight travels while `isBusy`. */
export default function LinkIllustration({ isBusy, isConnected }) {
  const isAnimated = !useReduceMotion() && isBusy;
  const { isCompact, hasNoticeSpace } = useScreenTraits();
  const [step, setStep] = useState(0);

  useEffect(() => {
    if (!isAnimated) return undefined;
    const advanceStep = () => setStep((previous) => (previous + 1) % DOT_OPACITIES.length);
    const timer = setInterval(advanceStep, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAnimated]);

  const deviceSize = DEVICE_SIZES[isCompact ? 'compact' : 'regular'];
  const shift = isAnimated ? step : 0;
  const backgroundColor = isConnected ? colors.success : colors.accent;
  return (
    <View aria-hidden style={[styles.row, hasNoticeSpace && styles.padded]}>
      <Device icon="phone-portrait-outline" size={deviceSize} />
      {DOT_OPACITIES.map((_, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor, opacity: DOT_OPACITIES.at(index - shift) }]}
        />
      ))}
      <Device icon="camera-outline" size={deviceSize} />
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
  device: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
