import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { usePaywall } from './usePaywall';

/**
 * Opens the Paywall when the quota blocks an import while this screen is in front. After a
 * purchase the queue resumes by itself; otherwise the optional `onDeclined` is called.
 */
export function useImportPaywall(isBlocked, onDeclined) {
  const navigation = useNavigation();
  const requestPro = usePaywall();
  const wasBlocked = useRef(isBlocked);

  const handleBlocked = useEffectEvent(async () => {
    if (navigation.isFocused() && !(await requestPro('import'))) onDeclined?.();
  });

  useEffect(() => {
    if (isBlocked && !wasBlocked.current) handleBlocked();
    wasBlocked.current = isBlocked;
  }, [isBlocked]);
}
