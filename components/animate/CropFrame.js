import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors } from '../../theme';

const PAN_STEPS = { increment: 0.1, decrement: -0.1 };
const ACCESSIBILITY_ACTIONS = Object.keys(PAN_STEPS).map((name) => ({ name }));

/** Outlines `crop` and dims the rest. A screen reader moves it through `onPan(change)`. */
export default function CropFrame({ crop, pan, onPan }) {
  const { t, format } = useLanguage();
  return (
    <View style={styles.row}>
      <View style={[styles.scrim, { flex: crop.x }]} />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('animate.crop')}
        aria-valuetext={format.percent(pan)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={{ flex: crop.width }}
        onAccessibilityAction={({ nativeEvent }) => onPan(PAN_STEPS[nativeEvent.actionName])}
      >
        <View style={styles.outline} />
      </View>
      <View style={[styles.scrim, { flex: Math.max(0, 1 - crop.x - crop.width) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', width: '100%', height: '100%', flexDirection: 'row' },
  scrim: { backgroundColor: colors.scrim },
  outline: { flex: 1, margin: -2, borderWidth: 2.5, borderRadius: 6, borderColor: colors.text },
});
