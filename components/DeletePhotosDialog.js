import { useState } from 'react';

import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { isOnlyCopy } from '../models/photo';
import { showErrorToast, showToast } from '../utils/toast';
import { deletePhotos } from '../workflows/deletePhotos';
import Button from './Button';
import Dialog from './Dialog';
import Text from './Text';

/** Asks, then deletes `photos` from the phone. Mount it to show it; it ends with `onClose`. */
export default function DeletePhotosDialog({ photos, onClose, onDeleted }) {
  const { t } = useLanguage();
  const services = useServices();
  // The user confirms the photos that were counted, even if an import finishes meanwhile.
  const [confirmedPhotos] = useState(photos);
  const [isDeleting, setIsDeleting] = useState(false);
  const count = confirmedPhotos.length;
  const onlyCopyCount = confirmedPhotos.filter(isOnlyCopy).length;

  async function handleDelete() {
    setIsDeleting(true);
    try {
      await deletePhotos(services, confirmedPhotos);
      showToast(t('deletion.done', { count }));
      onDeleted?.();
    } catch (error) {
      showErrorToast(t, error);
    }
    onClose();
  }

  return (
    <Dialog
      title={t('deletion.title', { count })}
      message={t(onlyCopyCount > 0 ? 'deletion.permanent' : 'deletion.stillOnCamera')}
      actions={[
        <Button
          key="cancel"
          variant="raised"
          label={t('common.cancel')}
          isDisabled={isDeleting}
          onPress={onClose}
        />,
        <Button
          key="delete"
          variant="danger"
          label={t('common.delete')}
          isBusy={isDeleting}
          onPress={handleDelete}
        />,
      ]}
      onDismiss={onClose}
    >
      {onlyCopyCount > 0 && <Text>{t('deletion.onlyCopies', { count: onlyCopyCount })}</Text>}
    </Dialog>
  );
}
