import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Text from '../Text';

/** The large title, followed by the actions in `children`. */
export default function GalleryHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.screen,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
});
