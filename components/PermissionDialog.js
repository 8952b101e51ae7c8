import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import Button from './Button';
import Dialog from './Dialog';

export default function PermissionDialog({ onShare, onClose }) {
  const { t } = useLanguage();
  const { systemSettings } = useServices();

  function handleOpenSettings() {
    onClose();
    systemSettings.openAppSettings();
  }

  return (
    <Dialog
      title={t('output.permissionTitle')}
      message={t('output.permissionMessage')}
      actions={[
        <Button key="share" variant="raised" label={t('common.share')} onPress={onShare} />,
        <Button key="settings" label={t('common.openSettings')} onPress={handleOpenSettings} />,
        <Button key="cancel" variant="plain" label={t('common.cancel')} onPress={onClose} />,
      ]}
      onDismiss={onClose}
    />
  );
}
