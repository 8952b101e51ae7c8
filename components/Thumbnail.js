import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { colors } from '../theme';
import Icon from './Icon';

const FADE_MS = 150;

/** A photo's stored thumbnail over a placeholder. `style` gives the size. */
export default function Thumbnail({ photo, hasFailed = false, style, onError, children }) {
  const { files } = useServices();
  return (
    <View style={[styles.frame, style]}>
      <Icon
        name={hasFailed ? 'eye-off-outline' : 'aperture-outline'}
        size={28}
        color={hasFailed ? 'secondaryText' : 'track'}
      />
      {photo.thumbPath && (
        <Image
          source={{ uri: files.getUri(photo.thumbPath) }}
          recyclingKey={photo.id}
          cachePolicy="memory"
          transition={FADE_MS}
          style={StyleSheet.absoluteFill}
          onError={onError}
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
