import { useState } from 'react';

import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { showErrorToast } from '../../utils/toast';
import { shareOriginal } from '../../workflows/shareOriginal';
import Button from '../Button';
import DeletePhotosDialog from '../DeletePhotosDialog';
import PhotoDetails from '../PhotoDetails';
import Sheet from '../Sheet';

export default function InfoSheet({ photo, onClose }) {
  const { t } = useLanguage();
  const services = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function handleShare() {
    setIsSharing(true);
    await shareOriginal(services, photo).catch((error) => showErrorToast(t, error));
    setIsSharing(false);
  }

  if (isConfirmingDeletion) return <DeletePhotosDialog photos={[photo]} onClose={onClose} />;

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('photoInfo.shareOriginal')}
        isBusy={isSharing}
        onPress={handleShare}
      />
      <Button
        variant="secondaryDanger"
        icon="trash-outline"
        label={t('photoInfo.deleteFromPhone')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </>
  );
  return (
    <Sheet title={photo.name} footer={footer} onClose={onClose}>
      <PhotoDetails photo={photo} />
    </Sheet>
  );
}
