import { useRef, useState } from 'react';

import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { showErrorToast } from '../utils/toast';
import { exportPhoto } from '../workflows/exportPhoto';
import { useOutputActions } from './useOutputActions';
import { usePaywall } from './usePaywall';

/** Exports an edit to the photo library, by way of the Paywall where the quota requires it. */
export function usePhotoExport(photo, waitForRenderer) {
  const { t } = useLanguage();
  const services = useServices();
  const requestPro = usePaywall();
  const { saveOutput, permissionDialog } = useOutputActions();
  const [isExporting, setIsExporting] = useState(false);
  const isRunning = useRef(false);

  async function renderAndSave(edit) {
    try {
      const output = await exportPhoto(services, {
        photo,
        edit,
        renderer: await waitForRenderer(),
      });
      await saveOutput(output, { offersShare: true });
    } catch (error) {
      if (error.code !== 'proRequired') showErrorToast(t, toExportError(error));
      else if (await requestPro('export')) await renderAndSave(edit);
    }
  }

  async function exportEdit(edit) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsExporting(true);
    await renderAndSave(edit);
    isRunning.current = false;
    setIsExporting(false);
  }

  return { exportEdit, isExporting, permissionDialog };
}

/** Leaving the Editor closes its renderer, which ends a running export. */
function toExportError(error) {
  return ['cancelled', 'contextLost'].includes(error.code) ? { code: 'exportInterrupted' } : error;
}
