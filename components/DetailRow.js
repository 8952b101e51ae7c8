import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import Text from './Text';

export default function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      <Text>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
