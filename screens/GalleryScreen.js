import { useIsFocused } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import GalleryHeader from '../components/gallery/GalleryHeader';
import ImportQueueStatus from '../components/gallery/ImportQueueStatus';
import PhotoGrid from '../components/gallery/PhotoGrid';
import SelectionActions from '../components/gallery/SelectionActions';
import StatusRow from '../components/gallery/StatusRow';
import HeaderButton from '../components/HeaderButton';
import IconButton from '../components/IconButton';
import ScreenFooter from '../components/ScreenFooter';
import { useCameraSession } from '../contexts/CameraSessionContext';
import { useLanguage } from '../contexts/LanguageContext';
import { usePhotos } from '../contexts/PhotosContext';
import { useBackgroundDevelopment } from '../hooks/useBackgroundDevelopment';
import { useFileImport } from '../hooks/useFileImport';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useOpenPhoto } from '../hooks/useOpenPhoto';
import { useSelection } from '../hooks/useSelection';
import { colors } from '../theme';

export default function GalleryScreen({ navigation }) {
  const { t } = useLanguage();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const { photos, isLoading } = usePhotos();
  const openPhoto = useOpenPhoto();
  const session = useCameraSession();
  const { importFiles, isPicking } = useFileImport();
  const { selectedIds, isSelecting, togglePhotos, startSelection, endSelection } = useSelection();
  useBackgroundDevelopment(useIsFocused());

  const isConnected = session.state === 'connected';
  const hasPhotos = photos.length > 0;
  const isEmpty = !isLoading && !hasPhotos;
  const selectedPhotos = isSelecting ? photos.filter((photo) => selectedIds.has(photo.id)) : [];

  const cameraButton = isConnected ? (
    <Button
      icon="radio-button-on"
      label={t('gallery.shutter')}
      onPress={() => navigation.navigate('RemoteShutter')}
    />
  ) : (
    <Button
      icon="wifi"
      label={t('gallery.connect')}
      isBusy={session.state === 'connecting'}
      onPress={() => navigation.navigate('Connect')}
    />
  );

  return (
    <View
      testID="gallery"
      style={[styles.fill, { paddingTop: insets.top }]}
      onLayout={handleLayout}
    >
      {isSelecting ? (
        <GalleryHeader title={t('gallery.selected', { count: selectedPhotos.length })}>
          <HeaderButton label={t('common.done')} onPress={endSelection} />
        </GalleryHeader>
      ) : (
        <GalleryHeader title={t('gallery.title')}>
          {hasPhotos && (
            <IconButton
              icon="checkmark-circle-outline"
              label={t('gallery.select')}
              onPress={startSelection}
            />
          )}
          <IconButton
            icon="folder-outline"
            label={t('gallery.importFromFiles')}
            isDisabled={isPicking}
            onPress={importFiles}
          />
          <IconButton
            icon="settings-outline"
            label={t('titles.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </GalleryHeader>
      )}
      <StatusRow />

      {isLoading && (
        <ActivityIndicator
          aria-label={t('gallery.loading')}
          color={colors.secondaryText}
          style={styles.fill}
        />
      )}
      {isEmpty && (
        <EmptyState
          title={t('gallery.emptyTitle')}
          message={t(isConnected ? 'gallery.emptyRollMessage' : 'gallery.emptyMessage')}
        />
      )}
      {hasPhotos && (
        <PhotoGrid
          width={(layoutSize ?? windowSize).width}
          selectedIds={selectedIds}
          onPressPhoto={openPhoto}
          onTogglePhotos={togglePhotos}
        />
      )}

      <ScreenFooter>
        <ImportQueueStatus />
        {isSelecting ? (
          <SelectionActions photos={selectedPhotos} onDone={endSelection} />
        ) : (
          cameraButton
        )}
        {isEmpty && (
          <Button
            variant="plain"
            label={t('gallery.importFromFiles')}
            isBusy={isPicking}
            onPress={importFiles}
          />
        )}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
