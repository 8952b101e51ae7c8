import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '../../theme';
import HeaderButton from '../HeaderButton';
import Text from '../Text';

export default function DayHeader({ photos, selectedIds, onTogglePhotos }) {
  const { t, format } = useLanguage();
  const areAllSelected = photos.every((photo) => selectedIds?.has(photo.id));
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        weight={600}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {format.day(photos[0].capturedAt)}
      </Text>
      {selectedIds && (
        <HeaderButton
          color="accent"
          label={t(areAllSelected ? 'gallery.deselectAll' : 'gallery.selectAll')}
          onPress={() => onTogglePhotos(photos.map((photo) => photo.id))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.screen,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
});
