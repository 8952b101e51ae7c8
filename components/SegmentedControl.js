import { StyleSheet, View } from 'react-native';

import { colors, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

const INSET = 3;

/**
 * `options` is `[{ value, label }]`; `label` names the group for screen readers. `isProportional`
 * sizes each segment by its label, so that a long word fits a narrow control.
 */
export default function SegmentedControl({
  label,
  options,
  value,
  isProportional,
  isDisabled,
  onChange,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            style={[styles.target, isProportional ? styles.proportional : styles.equal]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="footnote"
                weight={600}
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.surface },
  equal: { flex: 1 },
  proportional: { flexGrow: 1, flexShrink: 1 },
  target: { minHeight: sizes.touchTarget, padding: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - INSET,
  },
  selectedSegment: { backgroundColor: colors.track },
});
