import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import FittedPicture from '../FittedPicture';

/** A FittedPicture with rounded corners, inside the screen's margins. */
export default function PictureFrame({ aspectRatio, children }) {
  return (
    <View style={styles.bounds}>
      <FittedPicture aspectRatio={aspectRatio}>
        {(size) => <View style={styles.frame}>{children(size)}</View>}
      </FittedPicture>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a short screen the options scroll instead of taking more of the picture's height.
  bounds: { flex: 1, minHeight: '34%', marginHorizontal: spacing.screen },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
