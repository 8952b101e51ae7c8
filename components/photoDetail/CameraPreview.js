import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CAMERA_MODELS } from '../../modules/light-field/cameraModels';
import { radii, sizes, spacing } from '../../theme';
import StateBadge from '../StateBadge';
import Thumbnail from '../Thumbnail';

const MIN_HEIGHT = 196;

/** The camera's thumbnail, uncropped, as large as the space left in a ScreenLayout allows. */
export default function CameraPreview({ photo }) {
  // Before an import, only the thumbnail tells how the camera was held.
  const [isPortrait, setIsPortrait] = useState(false);
  const { width, height } = CAMERA_MODELS[photo.model].exportSize;
  const aspectRatio = isPortrait ? height / width : width / height;
  const maxWidth =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.screen;
  return (
    <Thumbnail
      testID="camera-preview"
      photo={photo}
      style={[styles.preview, { aspectRatio, maxHeight: maxWidth / aspectRatio }]}
      onLoad={({ source }) => setIsPortrait(source.height > source.width)}
    >
      <StateBadge state={photo.state} inset={spacing.md} />
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, height: MIN_HEIGHT, alignSelf: 'center', borderRadius: radii.card },
});
