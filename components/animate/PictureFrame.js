import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import DirectionView from '../DirectionView';

/** Centres the largest box of `aspectRatio` that fits, and calls `children` with its size. */
export default function PictureFrame({ aspectRatio, style, children }) {
  const [bounds, setBounds] = useState(null);
  const width = bounds && Math.min(bounds.width, bounds.height * aspectRatio);
  const size = { width, height: width / aspectRatio };
  return (
    <View
      testID="pictureBounds"
      style={[styles.bounds, style]}
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <DirectionView direction="ltr" style={[styles.frame, size]}>
          {children(size)}
        </DirectionView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
