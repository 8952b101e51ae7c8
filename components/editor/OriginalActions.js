import { useState } from 'react';

import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { showErrorToast } from '../../utils/toast';
import { shareOriginal } from '../../workflows/shareOriginal';
import Button from '../Button';
import DeletePhotosDialog from '../DeletePhotosDialog';

/** Share original and Delete from phone. Neither needs the photo to open. */
export default function OriginalActions({ photo }) {
  const { t } = useLanguage();
  const services = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function handleShare() {
    setIsSharing(true);
    await shareOriginal(services, photo).catch((error) => showErrorToast(t, error));
    setIsSharing(false);
  }

  return (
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
      {isConfirmingDeletion && (
        <DeletePhotosDialog photos={[photo]} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </>
  );
}
