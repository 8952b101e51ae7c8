import { useIsFocused } from '@react-navigation/native';
import { GLView } from 'expo-gl';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Thumbnail from './Thumbnail';

/** Reports each new context, and null when the view unmounts, for which GLView has no event. */
function ContextView({ onContextChange }) {
  // On iOS a blocking GL call during the native view's teardown deadlocks, so the renderer must
  // stop within the commit that removes the view. A passive effect would run too late.
  useLayoutEffect(() => () => onContextChange(null), [onContextChange]);
  return (
    <GLView msaaSamples={0} style={StyleSheet.absoluteFill} onContextCreate={onContextChange} />
  );
}

/**
 * Fills its parent with a photo: the thumbnail until the first frame is drawn, then the GL view.
 * The view unmounts behind another screen, where Android destroys its context and iOS would keep
 * its memory. Its props come from usePhotoRenderer.
 */
export default function PhotoSurface({ photo, contextKey, hasSize, onLayout, onContextChange }) {
  const isFocused = useIsFocused();
  return (
    <View testID="photo-surface" style={styles.surface} onLayout={onLayout}>
      <Thumbnail photo={photo} style={StyleSheet.absoluteFill} />
      {isFocused && hasSize && <ContextView key={contextKey} onContextChange={onContextChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
