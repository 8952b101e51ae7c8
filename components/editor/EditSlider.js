import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLanguage } from '../../contexts/LanguageContext';
import { MAX_CONTROL_FONT_SCALE, opacities, sizes, spacing } from '../../theme';
import { clamp } from '../../utils/clamp';
import Text from '../Text';
import SliderTrack from './SliderTrack';

const SCREEN_READER_STEP = 0.05;

/**
 * A labelled slider over `range`, filled from the value `origin` if one is given. A double tap on
 * the label resets it. `children` are drawn above the track, in `headroom` points of extra space.
 * `isInline` puts the label, the track and the value on one line.
 */
export default function EditSlider({
  name,
  value,
  valueText,
  spokenValue = valueText,
  range: { min, max },
  origin,
  headroom = 0,
  isInline = false,
  isDisabled,
  onChange,
  onReset,
  children,
}) {
  const { t } = useLanguage();
  const label = t(`editor.${name}`);
  const toFraction = (rangeValue) => clamp((rangeValue - min) / (max - min), 0, 1);
  const fraction = toFraction(value);
  const handleChange = (newFraction) => onChange(min + clamp(newFraction, 0, 1) * (max - min));

  const actions = {
    increment: () => handleChange(fraction + SCREEN_READER_STEP),
    decrement: () => handleChange(fraction - SCREEN_READER_STEP),
    reset: onReset,
  };

  function handleAccessibilityAction({ nativeEvent }) {
    if (!isDisabled) actions[nativeEvent.actionName]();
  }

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .enabled(!isDisabled)
    .withTestId(`${name}-label`)
    .onStart(onReset);

  const valueLabel = (
    <Text
      variant="footnote"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      isTabular
    >
      {valueText}
    </Text>
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={spokenValue}
      accessibilityActions={[
        { name: 'increment' },
        { name: 'decrement' },
        { name: 'reset', label: t('editor.reset') },
      ]}
      style={[isInline && styles.inline, isDisabled && styles.disabled]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <GestureDetector gesture={doubleTap}>
        <View style={isInline ? styles.inlineLabel : [styles.labels, { paddingBottom: headroom }]}>
          <Text variant="footnote" weight={500} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {label}
          </Text>
          {!isInline && valueLabel}
        </View>
      </GestureDetector>
      <SliderTrack
        testID={`${name}-slider`}
        fraction={fraction}
        originFraction={origin === undefined ? undefined : toFraction(origin)}
        isDisabled={isDisabled}
        style={isInline && styles.inlineTrack}
        onChange={handleChange}
      >
        {children}
      </SliderTrack>
      {isInline && <View style={styles.inlineValue}>{valueLabel}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
  // The slider's touch target is taller than its thumb, so the labels can overlap it.
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
    zIndex: 1,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineLabel: { width: 108, height: sizes.touchTarget, justifyContent: 'center' },
  inlineTrack: { flex: 1 },
  inlineValue: { width: 40, alignItems: 'flex-end' },
});
