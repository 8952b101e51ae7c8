import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

/** A rounded surface with a divider between its children. */
export default function Card({ style, children }) {
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
});
