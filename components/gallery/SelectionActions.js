import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraSession } from '../../contexts/CameraSessionContext';
import { useImports } from '../../contexts/ImportsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { isOnPhone } from '../../models/photo';
import { sizes } from '../../theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import DeletePhotosDialog from '../DeletePhotosDialog';
import Text from '../Text';

/** Imports the selected photos that are on the camera, and deletes those that are on the phone. */
export default function SelectionActions({ photos, onDone }) {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const { enqueuePhotos } = useImports();
  const session = useCameraSession();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const phonePhotos = photos.filter(isOnPhone);
  const cameraPhotos = photos.filter((photo) => !isOnPhone(photo));

  function handleImport() {
    enqueuePhotos(cameraPhotos);
    onDone();
    if (session.state !== 'connected') navigation.navigate('Connect');
  }

  return (
    <>
      {photos.length === 0 ? (
        <View style={styles.hint}>
          <Text variant="footnote" color="secondaryText" isCentered>
            {t('gallery.selectionHint')}
          </Text>
        </View>
      ) : (
        <ButtonRow>
          {phonePhotos.length > 0 && (
            <Button
              variant="secondaryDanger"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
          {cameraPhotos.length > 0 && (
            <Button
              icon="download-outline"
              label={t('gallery.importSelected', { count: cameraPhotos.length })}
              onPress={handleImport}
            />
          )}
        </ButtonRow>
      )}
      {isConfirmingDeletion && (
        <DeletePhotosDialog
          photos={phonePhotos}
          onDeleted={onDone}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: sizes.button, justifyContent: 'center' },
});
