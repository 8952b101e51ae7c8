import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../hooks/useLayoutSize';
import DirectionView from './DirectionView';

function fitSize(bounds, aspectRatio) {
  const width = Math.floor(Math.min(bounds.width, bounds.height * aspectRatio));
  return { width, height: Math.round(width / aspectRatio) };
}

/**
 * Centres the largest left-to-right box of `aspectRatio` that fits the available space.
 * `children` is a function of that box's `{ width, height }`.
 */
export default function FittedPicture({ aspectRatio, children }) {
  const [bounds, handleLayout] = useLayoutSize();
  const size = bounds && fitSize(bounds, aspectRatio);
  return (
    <View testID="picture-bounds" style={styles.bounds} onLayout={handleLayout}>
      {size && (
        <DirectionView direction="ltr" style={[styles.picture, size]}>
          {children(size)}
        </DirectionView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute' },
});
