import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getSetting, setSetting } from '../database/settings';

const SETTING_KEY = 'hasSeenEditorHint';

// If the setting cannot be read or written, the hint is only skipped or shown once more.
const ignoreError = () => {};

/** Returns `[isVisible, dismissHint]` for the Editor's gesture hint. */
export function useFirstUseHint(isEnabled) {
  const { database } = useServices();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    async function showHintOnce() {
      if (await getSetting(database, SETTING_KEY)) return;
      setIsVisible(true);
      await setSetting(database, SETTING_KEY, true);
    }
    if (isEnabled) showHintOnce().catch(ignoreError);
  }, [database, isEnabled]);

  return [isVisible, () => setIsVisible(false)];
}
