import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** A text action in a header. */
export default function HeaderButton({ label, color, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Text weight={500} color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
