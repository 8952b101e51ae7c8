import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors, radii } from '../../theme';
import Thumbnail from '../Thumbnail';
import Touchable from '../Touchable';

export default function PhotoStrip({ photos, selectedPhoto, failedThumbnailIds, onSelect }) {
  const { t, format } = useLanguage();
  return (
    <View role="radiogroup" style={styles.strip}>
      {photos.map((photo) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-checked={photo === selectedPhoto}
          aria-label={t('shutter.photoLabel', { time: format.dateTime(photo.capturedAt) })}
          onPress={() => onSelect(photo)}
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
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  option: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.card },
  selectedOption: { borderColor: colors.accent },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});
