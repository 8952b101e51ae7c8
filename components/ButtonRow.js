import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Puts two buttons side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  // The minimum makes short labels equally wide and keeps a row to two buttons.
  cell: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});
