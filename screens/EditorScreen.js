import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import EditorControls from '../components/editor/EditorControls';
import EditorHeaderActions from '../components/editor/EditorHeaderActions';
import EditorPicture from '../components/editor/EditorPicture';
import GestureHint from '../components/editor/GestureHint';
import InfoSheet from '../components/editor/InfoSheet';
import OriginalActions from '../components/editor/OriginalActions';
import FatalError from '../components/FatalError';
import FittedPicture from '../components/FittedPicture';
import ScreenFooter from '../components/ScreenFooter';
import { useLanguage } from '../contexts/LanguageContext';
import { usePhoto } from '../contexts/PhotosContext';
import { useEditorPreview } from '../hooks/useEditorPreview';
import { useEditorStore } from '../hooks/useEditorStore';
import { usePhotoExport } from '../hooks/usePhotoExport';
import { usePhotoRenderer } from '../hooks/usePhotoRenderer';
import { useStoreValue } from '../hooks/useStoreValue';
import { getCurrentEdit } from '../models/editorState';
import { isOnPhone } from '../models/photo';

function Editor({ photo }) {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const store = useEditorStore(photo.id);
  const photoRenderer = usePhotoRenderer(photo);
  const { errorCode, surfaceProps, waitForRenderer, reopenRenderer } = photoRenderer;
  const { exportEdit, isExporting, permissionDialog } = usePhotoExport(photo, waitForRenderer);
  const [isInfoVisible, setIsInfoVisible] = useState(false);
  useEditorPreview(store, photoRenderer);

  const isEditLoaded = useStoreValue(store, (state) => state.isEditLoaded);
  const renderer = isEditLoaded ? photoRenderer.renderer : null;
  const isReady = renderer !== null;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <EditorHeaderActions
          store={store}
          isReady={isReady}
          onShowInfo={() => setIsInfoVisible(true)}
        />
      ),
    });
  }, [navigation, store, isReady]);

  const handleExport = () => exportEdit(getCurrentEdit(store.getState()));
  const handleAnimate = () =>
    navigation.navigate('Animate', { photoId: photo.id, edit: getCurrentEdit(store.getState()) });

  return (
    <View style={styles.fill}>
      {errorCode ? (
        <FatalError code={errorCode} onRetry={reopenRenderer}>
          <OriginalActions photo={photo} />
        </FatalError>
      ) : (
        <>
          <View style={styles.fill}>
            <FittedPicture aspectRatio={photo.info.width / photo.info.height}>
              {(size) => (
                <EditorPicture
                  store={store}
                  renderer={renderer}
                  surfaceProps={surfaceProps}
                  size={size}
                />
              )}
            </FittedPicture>
            <GestureHint store={store} isEnabled={isReady} />
          </View>
          <EditorControls store={store} renderer={renderer} />
          <ScreenFooter>
            <ButtonRow>
              <Button
                variant="secondary"
                icon="download-outline"
                label={t('editor.exportPhoto')}
                isBusy={isExporting}
                isDisabled={!isReady}
                onPress={handleExport}
              />
              <Button
                icon="play"
                label={t('editor.animate')}
                isDisabled={!isReady || isExporting}
                onPress={handleAnimate}
              />
            </ButtonRow>
          </ScreenFooter>
        </>
      )}
      {isInfoVisible && <InfoSheet photo={photo} onClose={() => setIsInfoVisible(false)} />}
      {permissionDialog}
    </View>
  );
}

export default function EditorScreen({ navigation, route }) {
  const photo = usePhoto(route.params.photoId);
  const isDeleted = !photo || !isOnPhone(photo);

  useEffect(() => {
    if (isDeleted) navigation.popTo('Gallery');
  }, [navigation, isDeleted]);

  return isDeleted ? null : <Editor key={photo.id} photo={photo} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
