import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors, radii } from '../../theme';
import Icon from '../Icon';
import StateBadge from '../StateBadge';
import Thumbnail from '../Thumbnail';
import Touchable from '../Touchable';
import TileProgress from './TileProgress';

/** `isSelected` is undefined outside selection mode, which a long press starts. */
function PhotoTile({ photo, size, isSelected, hasFailedThumbnail, onPress, onTogglePhotos }) {
  const { t, format } = useLanguage();
  const isSelecting = isSelected !== undefined;
  const handleToggle = () => onTogglePhotos([photo.id]);

  return (
    <Touchable
      testID="photo-tile"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={t('gallery.tile', {
        name: photo.name,
        date: format.dateTime(photo.capturedAt),
        badge: t(`gallery.badges.${photo.state}`),
      })}
      onPress={isSelecting ? handleToggle : () => onPress(photo)}
      onLongPress={handleToggle}
    >
      <Thumbnail photo={photo} hasFailed={hasFailedThumbnail} style={{ width: size, height: size }}>
        <TileProgress photoId={photo.id} />
        <StateBadge state={photo.state} />
        {isSelecting && (
          <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
            {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
          </View>
        )}
      </Thumbnail>
    </Touchable>
  );
}

export default memo(PhotoTile);

const styles = StyleSheet.create({
  checkbox: {
    position: 'absolute',
    top: 6,
    end: 6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.round,
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
    boxShadow: `0 0 3px ${colors.scrim}`,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
