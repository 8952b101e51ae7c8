import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Puts two equally wide buttons side by side, and stacks them when a label does not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.md / 2,
  },
  // Two exact halves could exceed the row by a rounding error, and wrap.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', paddingHorizontal: spacing.md / 2 },
});
