import { useEffect, useState } from 'react';

import { useLanguage } from '../../contexts/LanguageContext';
import { usePhotos } from '../../contexts/PhotosContext';
import { useServices } from '../../contexts/ServicesContext';
import { isOnPhone } from '../../models/photo';
import { getStorageUsage } from '../../workflows/getStorageUsage';
import DeletePhotosDialog from '../DeletePhotosDialog';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

/** Measures again when `photoCount` changes. Returns null while the size is unknown. */
function useStorageBytes(photoCount) {
  const services = useServices();
  const [usage, setUsage] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    getStorageUsage(services)
      .catch(() => null)
      .then((nextUsage) => isCurrent && setUsage(nextUsage));
    return () => {
      isCurrent = false;
    };
  }, [services, photoCount]);
  return usage?.sizeBytes ?? null;
}

export default function StorageSection() {
  const { t, format } = useLanguage();
  const localPhotos = usePhotos().photos.filter(isOnPhone);
  const photoCount = localPhotos.length;
  const sizeBytes = useStorageBytes(photoCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const usage =
    photoCount > 0 && sizeBytes
      ? t('settings.storageUsage', { photoCount, size: format.bytes(sizeBytes) })
      : format.number(photoCount);

  return (
    <>
      <SettingsSection title={t('settings.storage')}>
        <SettingsRow icon="images-outline" title={t('settings.photosOnPhone')} value={usage} />
        <SettingsRow
          icon="trash-outline"
          color="danger"
          title={t('settings.deleteAll')}
          isDisabled={photoCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </SettingsSection>
      {isConfirming && (
        <DeletePhotosDialog photos={localPhotos} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
