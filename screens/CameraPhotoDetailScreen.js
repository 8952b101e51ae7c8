import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import CameraPreview from '../components/photoDetail/CameraPreview';
import ImportActions from '../components/photoDetail/ImportActions';
import PhotoDetails from '../components/PhotoDetails';
import ScreenFooter from '../components/ScreenFooter';
import ScreenLayout from '../components/ScreenLayout';
import { useCameraSession } from '../contexts/CameraSessionContext';
import { useImportJob, useImports } from '../contexts/ImportsContext';
import { useLanguage } from '../contexts/LanguageContext';
import { usePhoto } from '../contexts/PhotosContext';
import { useCameraFileSize } from '../hooks/useCameraFileSize';
import { hasJobSucceeded } from '../models/importJob';

export default function CameraPhotoDetailScreen({ navigation, route }) {
  const { t } = useLanguage();
  const isFocused = useIsFocused();
  const photo = usePhoto(route.params.photoId);
  const job = useImportJob(route.params.photoId);
  const { removeJob } = useImports();
  const session = useCameraSession();
  const isCameraConnected = session.state === 'connected' && session.serial === photo?.cameraSerial;
  const sizeBytes = useCameraFileSize(photo ?? {}, isCameraConnected);
  const isImported = job !== undefined && hasJobSucceeded(job);
  const name = photo?.name;

  useLayoutEffect(() => {
    if (name) navigation.setOptions({ title: name });
  }, [navigation, name]);

  useEffect(() => {
    if (!isImported || !isFocused) return;
    navigation.replace('Editor', { photoId: job.photoId });
    // The Editor is the result, so Gallery has nothing to report for this job.
    removeJob(job.id);
  }, [navigation, isImported, isFocused, job, removeJob]);

  if (!photo) {
    return (
      <>
        <EmptyState
          icon="image-outline"
          title={t('photoDetail.goneTitle')}
          message={t('photoDetail.goneMessage')}
        />
        <ScreenFooter>
          <Button label={t('photoDetail.backToPhotos')} onPress={() => navigation.goBack()} />
        </ScreenFooter>
      </>
    );
  }

  return (
    <ScreenLayout footer={<ImportActions photo={photo} isCameraConnected={isCameraConnected} />}>
      <CameraPreview photo={photo} />
      <PhotoDetails photo={photo} sizeBytes={sizeBytes} />
    </ScreenLayout>
  );
}
