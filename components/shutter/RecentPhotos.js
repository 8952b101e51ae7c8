import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePhotos } from '../../contexts/PhotosContext';
import { spacing } from '../../theme';
import PhotoPreview from './PhotoPreview';
import PhotoStrip from './PhotoStrip';

const RECENT_PHOTO_COUNT = 4;
const PREVIEW_HEIGHT_FRACTION = 1 / 3;

// A camera's clock resets with an empty battery, so capture times alone may not rank new shots first.
function selectRecentPhotos(photos, serial, takenFileIds) {
  const getShotIndex = (photo) => takenFileIds.indexOf(photo.cameraFileId);
  return photos
    .filter((photo) => photo.isOnRoll && (serial === null || photo.cameraSerial === serial))
    .sort((first, second) => getShotIndex(second) - getShotIndex(first))
    .slice(0, RECENT_PHOTO_COUNT);
}

/** The newest photos of camera `serial`. `takenFileIds` lists this screen's shots, oldest first. */
export default function RecentPhotos({ serial, takenFileIds, showsStrip, onOpenPhoto }) {
  const { height } = useWindowDimensions();
  const { photos, requestThumbnails, failedThumbnailIds } = usePhotos();
  const [selectedId, setSelectedId] = useState(null);
  const recentPhotos = useMemo(
    () => selectRecentPhotos(photos, serial, takenFileIds),
    [photos, serial, takenFileIds],
  );

  useEffect(() => {
    requestThumbnails(recentPhotos.map((photo) => photo.id));
  }, [recentPhotos, requestThumbnails]);

  const selectedPhoto = recentPhotos.find((photo) => photo.id === selectedId) ?? recentPhotos[0];
  return (
    <View style={styles.container}>
      <PhotoPreview
        photo={selectedPhoto}
        size={Math.round(height * PREVIEW_HEIGHT_FRACTION)}
        isLatest={selectedPhoto === recentPhotos[0]}
        hasFailed={failedThumbnailIds.has(selectedPhoto?.id)}
        onPress={() => onOpenPhoto(selectedPhoto)}
      />
      {showsStrip && (
        <PhotoStrip
          photos={recentPhotos}
          selectedPhoto={selectedPhoto}
          failedThumbnailIds={failedThumbnailIds}
          onSelect={(photo) => setSelectedId(photo.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md },
});
