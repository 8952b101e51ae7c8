import { useRef, useState } from 'react';

import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { getRenderErrorCode } from '../utils/errorCodes';
import { showErrorToast } from '../utils/toast';
import { exportPhoto } from '../workflows/exportPhoto';
import { useExportGate } from './useExportGate';
import { useOutputActions } from './useOutputActions';

/** Exports an edit to the photo library, by way of the Paywall where the quota requires it. */
export function usePhotoExport(photo, waitForRenderer) {
  const { t } = useLanguage();
  const services = useServices();
  const requestExport = useExportGate(photo);
  const { saveOutput, permissionDialog } = useOutputActions();
  const [isExporting, setIsExporting] = useState(false);
  const isRunning = useRef(false);

  async function renderAndSave(edit) {
    try {
      if (!(await requestExport())) return;
      const output = await exportPhoto(services, {
        photo,
        edit,
        renderer: await waitForRenderer(),
      });
      await saveOutput(output, { offersShare: true });
    } catch (error) {
      showErrorToast(t, { code: getRenderErrorCode(error, 'exportInterrupted') });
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
