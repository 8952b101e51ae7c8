import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import FittedPicture from '../FittedPicture';

/** A FittedPicture with rounded corners, inside the screen's margins. */
export default function PictureFrame({ aspectRatio, borderRadius, children }) {
  return (
    <View style={styles.bounds}>
      <FittedPicture aspectRatio={aspectRatio}>
        {(size) => <View style={[styles.frame, { borderRadius }]}>{children(size)}</View>}
      </FittedPicture>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a short screen the options scroll instead of taking more of the picture's height.
  bounds: { flex: 1, minHeight: 164, marginHorizontal: spacing.screen },
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
