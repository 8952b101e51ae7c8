import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLanguage } from '../../contexts/LanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FOCUS_MODES, getCrop } from '../../modules/light-field/animation';
import { spacing } from '../../theme';
import { clamp } from '../../utils/clamp';
import { playLightHaptic } from '../../utils/haptics';
import Icon from '../Icon';
import Pill from '../Pill';
import Text from '../Text';
import CropFrame from './CropFrame';
import RackMarker from './RackMarker';

const PAN_ACTIVATION_POINTS = 6;
const CROP_HINT = { icon: 'swap-horizontal-outline', textKey: 'animate.cropHint' };
// A screen reader cannot point, so it gets the usual positions of a foreground and a background.
const RACK_STEPS = [
  { icon: 'locate-outline', textKey: 'animate.rackStart', defaultPoint: { x: 0.5, y: 0.8 } },
  { icon: 'locate-outline', textKey: 'animate.rackEnd', defaultPoint: { x: 0.5, y: 0.2 } },
];

function Hint({ icon, textKey }) {
  const { t } = useLanguage();
  useAnnouncement(t(textKey));
  return (
    <Pill isOverlay style={styles.hint}>
      <Icon name={icon} size={15} />
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.hintText}>
        {t(textKey)}
      </Text>
    </Pill>
  );
}

/** Covers a preview of `size` with the vertical crop and the rack points, and lets the user set them. */
export default function PreviewOverlay({ size, options, isDisabled, onChange }) {
  const { t } = useLanguage();
  const [hasPanned, setHasPanned] = useState(false);
  const crop = getCrop(size, options);
  const isCropped = crop.width < 1;
  const { pointCount } = FOCUS_MODES[options.focusMode];
  const points = options.rackPoints.slice(0, pointCount);
  const rackStep = points.length < pointCount ? RACK_STEPS[points.length] : null;
  const hint = rackStep ?? (isCropped && !hasPanned && !isDisabled ? CROP_HINT : null);

  function handlePoint(point) {
    playLightHaptic();
    // Once all points are set, a tap starts a new set.
    onChange('rackPoints', rackStep ? [...points, point] : [point]);
  }

  function handlePan(change) {
    if (isDisabled) return;
    setHasPanned(true);
    onChange('cropPan', (cropPan) => clamp(cropPan + change, 0, 1));
  }

  const tap = Gesture.Tap()
    .withTestId('rack-tap')
    .runOnJS(true)
    .enabled(pointCount > 0 && !isDisabled)
    .onStart(({ x, y }) => handlePoint({ x: x / size.width, y: y / size.height }));
  const pan = Gesture.Pan()
    .withTestId('crop-pan')
    .runOnJS(true)
    .enabled(isCropped && !isDisabled)
    .activeOffsetX([-PAN_ACTIVATION_POINTS, PAN_ACTIVATION_POINTS])
    .onChange(({ changeX }) => handlePan(changeX / (size.width * (1 - crop.width))));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View
          accessible
          role="img"
          aria-label={t('animate.preview')}
          accessibilityActions={rackStep ? [{ name: 'activate', label: t(rackStep.textKey) }] : []}
          style={StyleSheet.absoluteFill}
          onAccessibilityAction={() => rackStep && handlePoint(rackStep.defaultPoint)}
        />
        {isCropped && (
          <CropFrame
            crop={crop}
            pan={options.cropPan}
            pictureWidth={size.width}
            onPan={handlePan}
          />
        )}
        {points.map((point, index) => (
          <RackMarker key={index} point={point} number={index + 1} />
        ))}
        {hint && <Hint {...hint} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  hint: { alignSelf: 'center', gap: 6, margin: spacing.sm },
  hintText: { flexShrink: 1 },
});
