import { useState } from 'react';

import PermissionDialog from '../components/PermissionDialog';
import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { showErrorToast, showToast } from '../utils/toast';
import { saveToLibrary } from '../workflows/saveToLibrary';
import { shareOutput as shareOutputFile } from '../workflows/shareOutput';

/** Saves and shares a finished `{ path, mimeType }`. Render `permissionDialog` in the screen. */
export function useOutputActions() {
  const { t } = useLanguage();
  const services = useServices();
  const [deniedOutput, setDeniedOutput] = useState(null);

  async function shareOutput(output) {
    setDeniedOutput(null);
    await shareOutputFile(services, output).catch((error) => showErrorToast(t, error));
  }

  /** `offersShare` adds Share to the confirmation, for a screen without its own Share button. */
  async function saveOutput(output, { offersShare = false } = {}) {
    try {
      await saveToLibrary(services, output);
      const shareAction = { label: t('common.share'), onPress: () => shareOutput(output) };
      showToast(t('output.saved'), offersShare ? shareAction : undefined);
    } catch (error) {
      if (error.code === 'permissionDenied') setDeniedOutput(output);
      else showErrorToast(t, error);
    }
  }

  const permissionDialog = deniedOutput && (
    <PermissionDialog
      onShare={() => shareOutput(deniedOutput)}
      onClose={() => setDeniedOutput(null)}
    />
  );

  return { saveOutput, shareOutput, permissionDialog };
}
