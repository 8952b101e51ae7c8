import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

const INSET = 3;

/** `options` is `[{ value, label }]`; `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, isDisabled, onChange }) {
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
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="footnote"
                weight={isSelected ? 600 : 500}
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={1.5}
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
  target: { flex: 1, minHeight: sizes.touchTarget, padding: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - INSET,
  },
  selectedSegment: { backgroundColor: colors.track },
});
