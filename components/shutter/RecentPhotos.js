import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { usePhotos } from '../../contexts/PhotosContext';
import { colors, radii, spacing } from '../../theme';
import Thumbnail from '../Thumbnail';
import Touchable from '../Touchable';
import PhotoPreview from './PhotoPreview';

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
export default function RecentPhotos({ serial, takenFileIds, onOpenPhoto }) {
  const { t, format } = useLanguage();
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
      <View role="radiogroup" style={styles.strip}>
        {recentPhotos.map((photo) => (
          <Touchable
            key={photo.id}
            role="radio"
            aria-checked={photo === selectedPhoto}
            aria-label={t('shutter.photoLabel', { time: format.dateTime(photo.capturedAt) })}
            onPress={() => setSelectedId(photo.id)}
            style={[styles.option, photo === selectedPhoto && styles.selectedOption]}
          >
            <Thumbnail
              photo={photo}
              hasFailed={failedThumbnailIds.has(photo.id)}
              style={styles.thumbnail}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md },
  strip: { flexDirection: 'row' },
  option: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.card },
  selectedOption: { borderColor: colors.accent },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});
