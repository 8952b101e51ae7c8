import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { usePhotos } from '../../contexts/PhotosContext';
import { createGalleryRows } from '../../models/galleryRows';
import { sizes, spacing } from '../../theme';
import DayHeader from './DayHeader';
import PhotoTile from './PhotoTile';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 180;
/** The list keeps this many screen heights of rows mounted. */
const WINDOW_SIZE = 5;

function getRowLayout(rows, index) {
  return { index, offset: rows[index].offset, length: rows[index].height };
}

/** The virtualised grid of every photo, grouped by day. `selectedIds` is null unless selecting. */
export default function PhotoGrid({ width, selectedIds, onPressPhoto, onTogglePhotos }) {
  const { photos, failedThumbnailIds, requestThumbnails } = usePhotos();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_TILE_SIZE));
  const tileRowHeight = (width + spacing.gridGap) / columnCount;
  const rows = useMemo(
    () =>
      createGalleryRows(photos, { columnCount, tileRowHeight, dayRowHeight: sizes.touchTarget }),
    [photos, columnCount, tileRowHeight],
  );

  const handleViewableRowsChange = useCallback(
    ({ viewableItems }) => {
      const tileRows = viewableItems.filter(({ item }) => item.type === 'tiles');
      requestThumbnails(tileRows.flatMap(({ item }) => item.photos.map((photo) => photo.id)));
    },
    [requestThumbnails],
  );

  function renderRow({ item: row }) {
    if (row.type === 'day') {
      return (
        <DayHeader photos={row.photos} selectedIds={selectedIds} onTogglePhotos={onTogglePhotos} />
      );
    }
    return (
      <View style={[styles.tiles, { height: row.height }]}>
        {row.photos.map((photo) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            size={row.height - spacing.gridGap}
            isSelected={selectedIds?.has(photo.id)}
            hasFailedThumbnail={failedThumbnailIds.has(photo.id)}
            onPress={onPressPhoto}
            onTogglePhotos={onTogglePhotos}
          />
        ))}
      </View>
    );
  }

  return (
    <FlatList
      testID="photo-grid"
      data={rows}
      renderItem={renderRow}
      getItemLayout={getRowLayout}
      windowSize={WINDOW_SIZE}
      onViewableItemsChanged={handleViewableRowsChange}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.gridGap },
});
