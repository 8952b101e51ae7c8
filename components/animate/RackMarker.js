import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors, radii } from '../../theme';
import Text from '../Text';

const DIAMETER = 30;

/** Marks a rack point, given in fractions of the picture, with its number. */
export default function RackMarker({ point, number }) {
  const { format } = useLanguage();
  return (
    <View
      aria-hidden
      style={[styles.marker, { start: `${point.x * 100}%`, top: `${point.y * 100}%` }]}
    >
      <Text variant="caption" weight={700} color="accent" allowFontScaling={false}>
        {format.number(number)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    margin: -DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
});
