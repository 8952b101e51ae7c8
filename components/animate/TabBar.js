import { StyleSheet, View } from 'react-native';

import { colors, MAX_CONTROL_FONT_SCALE, sizes } from '../../theme';
import Text from '../Text';
import Touchable from '../Touchable';

function Tab({ label, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={onPress}
    >
      <Text
        variant="footnote"
        weight={600}
        color={isSelected ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** `tabs` is `[{ name, label }]`. */
export default function TabBar({ tabs, selectedName, onSelect }) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ name, label }) => (
        <Tab
          key={name}
          label={label}
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  selectedTab: { borderBottomColor: colors.accent },
});
