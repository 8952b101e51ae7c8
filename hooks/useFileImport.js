import { useState } from 'react';

import { useImports } from '../contexts/ImportsContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { showErrorToast } from '../utils/toast';

/** Opens the system's file picker and queues what the user picks. */
export function useFileImport() {
  const { t } = useLanguage();
  const { documentPicker } = useServices();
  const { enqueueFiles } = useImports();
  const [isPicking, setIsPicking] = useState(false);

  async function importFiles() {
    setIsPicking(true);
    try {
      enqueueFiles(await documentPicker.pickFiles());
    } catch (error) {
      showErrorToast(t, error);
    }
    setIsPicking(false);
  }

  return { importFiles, isPicking };
}
