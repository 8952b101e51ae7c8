import Slider from '@react-native-community/slider';
import { useLocales } from 'expo-localization';
import { Platform, StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { SYSTEM_LANGUAGE, resolveLanguage } from '../../locales/languages';
import { colors, sizes } from '../../theme';
import DirectionView from '../DirectionView';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
// The native thumb's centre travels between these insets; on Android they are SeekBar's padding.
const TRACK_INSET = Platform.select({ android: 16, default: THUMB_SIZE / 2 });

/** UISlider follows the app's language in the system settings, not the view's direction. */
function useIsMirroredByUiKit() {
  const preferredTags = useLocales().map(({ languageTag }) => languageTag);
  return (
    Platform.OS === 'ios' && resolveLanguage(SYSTEM_LANGUAGE, preferredTags).direction === 'rtl'
  );
}

function getFillStyle(fraction, originFraction) {
  return {
    marginStart: `${Math.min(fraction, originFraction) * 100}%`,
    width: `${Math.abs(fraction - originFraction) * 100}%`,
  };
}

/**
 * The native slider's thumb over our own track, which can fill from `originFraction` and carry
 * `children` above it. `fraction` runs from 0 at the start edge to 1.
 */
export default function SliderTrack({
  testID,
  fraction,
  originFraction,
  isDisabled,
  style,
  onChange,
  children,
}) {
  const isRtl = useLanguage().direction === 'rtl';
  const isInverted = useIsMirroredByUiKit() !== isRtl;
  const orientFraction = (value) => (isInverted ? 1 - value : value);
  return (
    <DirectionView aria-hidden direction="ltr" style={[styles.container, style]}>
      <View style={[styles.trackArea, isRtl && styles.mirrored]}>
        {children}
        <View style={styles.track}>
          {originFraction !== undefined && (
            <View style={[styles.track, styles.fill, getFillStyle(fraction, originFraction)]} />
          )}
        </View>
      </View>
      <Slider
        testID={testID}
        value={orientFraction(fraction)}
        // Without a step, Android divides the range into only 128 positions.
        step={0.001}
        disabled={isDisabled}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={colors.text}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        style={styles.slider}
        onValueChange={(value) => onChange(orientFraction(value))}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -TRACK_INSET },
  trackArea: {
    position: 'absolute',
    start: TRACK_INSET,
    end: TRACK_INSET,
    bottom: (sizes.touchTarget - TRACK_HEIGHT) / 2,
    gap: TRACK_HEIGHT,
    pointerEvents: 'none',
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.track },
  fill: { backgroundColor: colors.accent },
  slider: { height: sizes.touchTarget },
});
