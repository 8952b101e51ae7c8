import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { colors } from '../theme';
import { clearMissingThumbnails } from '../workflows/library/clearMissingThumbnails';
import Icon from './Icon';

const FADE_MS = 150;

/** A photo's stored thumbnail over a placeholder. `style` gives the size. */
export default function Thumbnail({
  photo,
  hasFailed = false,
  style,
  onLoad,
  children,
  ...viewProps
}) {
  const services = useServices();
  const [failedPath, setFailedPath] = useState();
  const showsFailure = hasFailed || failedPath === photo.thumbPath;

  function handleError() {
    setFailedPath(photo.thumbPath);
    // If this fails, the next attempt to show the thumbnail repeats it.
    clearMissingThumbnails(services, photo.id).catch(() => {});
  }

  return (
    <View style={[styles.frame, style]} {...viewProps}>
      <Icon
        name={showsFailure ? 'eye-off-outline' : 'aperture-outline'}
        size={28}
        color={showsFailure ? 'secondaryText' : 'track'}
      />
      {photo.thumbPath && (
        <Image
          source={{ uri: services.files.getUri(photo.thumbPath) }}
          recyclingKey={photo.id}
          cachePolicy="memory"
          transition={FADE_MS}
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
          onError={handleError}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
