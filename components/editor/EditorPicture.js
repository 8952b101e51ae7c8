import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLanguage } from '../../contexts/LanguageContext';
import { useEditorMotion } from '../../hooks/useEditorMotion';
import { toPicturePoint } from '../../models/viewport';
import { playLightHaptic } from '../../utils/haptics';
import PhotoSurface from '../PhotoSurface';
import { createPictureGesture } from './createPictureGesture';
import FocusRing from './FocusRing';
import PictureOverlays from './PictureOverlays';

/** The live picture and its gestures. `renderer` is null until the photo can be edited. */
export default function EditorPicture({ store, renderer, surfaceProps, size }) {
  const { t } = useLanguage();
  const motion = useEditorMotion(store);
  const [tapPosition, setTapPosition] = useState(null);
  const isReady = renderer !== null;

  function handleTap(position) {
    playLightHaptic();
    setTapPosition(position);
    motion.easeFocus(renderer.getFocusAt(toPicturePoint(store.getState().crop, position)));
  }

  const gesture = createPictureGesture({
    store,
    motion,
    size,
    isEnabled: isReady,
    onTap: handleTap,
  });

  return (
    <View style={styles.picture}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('editor.picture')}
          aria-busy={!isReady}
          accessibilityHint={t('editor.pictureHint')}
          style={styles.picture}
        >
          <PhotoSurface {...surfaceProps} />
        </View>
      </GestureDetector>
      {tapPosition && <FocusRing position={tapPosition} size={size} />}
      <PictureOverlays store={store} isReady={isReady} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden' },
});
