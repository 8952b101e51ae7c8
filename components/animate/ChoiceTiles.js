import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const TILE_HEIGHT = 62;

function Tile({ icon, label, isSelected, ...touchableProps }) {
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A SegmentedControl with icons: `options` is `[{ value, label, icon }]`. */
export default function ChoiceTiles({ label, options, value, isDisabled, onChange }) {
  return (
    <View style={styles.row} role="radiogroup" aria-label={label}>
      {options.map(({ value: tileValue, ...tile }) => (
        <Tile
          key={tileValue}
          {...tile}
          isSelected={tileValue === value}
          isDisabled={isDisabled}
          onPress={() => onChange(tileValue)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
