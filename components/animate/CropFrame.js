import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors } from '../../theme';

/** The preview has the same radius, so that it does not clip the outline at either edge. */
export const CROP_CORNER_RADIUS = 6;

const PAN_STEPS = { increment: 0.1, decrement: -0.1 };
const ACCESSIBILITY_ACTIONS = Object.keys(PAN_STEPS).map((name) => ({ name }));

/** Outlines `crop` and dims the rest. A screen reader moves it through `onPan(change)`. */
export default function CropFrame({ crop, pan, pictureWidth, onPan }) {
  const { t, format } = useLanguage();
  const start = crop.x * pictureWidth;
  const width = crop.width * pictureWidth;
  return (
    <>
      <View style={[styles.scrim, { start: start - pictureWidth }]} />
      <View style={[styles.scrim, { start: start + width }]} />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('animate.crop')}
        aria-valuetext={format.percent(pan)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={[styles.outline, { start, width }]}
        onAccessibilityAction={({ nativeEvent }) => onPan(PAN_STEPS[nativeEvent.actionName])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.scrim },
  outline: {
    position: 'absolute',
    height: '100%',
    borderWidth: 2,
    borderRadius: CROP_CORNER_RADIUS,
    borderColor: colors.text,
  },
});
