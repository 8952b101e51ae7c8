import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getEntitlement } from '../database/entitlement';
import { isProActive } from '../models/quota';

async function hasPro(database) {
  return isProActive(await getEntitlement(database), Date.now());
}

/** Opens the Paywall, and resolves once it has left the stack. */
function presentPaywall(navigation, reason) {
  navigation.navigate('Paywall', { reason });
  return new Promise((resolve) => {
    const unsubscribe = navigation.addListener('state', () => {
      if (navigation.getState().routes.some(({ name }) => name === 'Paywall')) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Returns `requestPro(reason)`, where `reason` is 'import', 'export' or 'settings'. It resolves to
 * whether the caller may go on with the blocked action. A repeated call, while the first is
 * unresolved, resolves to false, so that a double tap resumes the action once.
 */
export function usePaywall() {
  const navigation = useNavigation();
  const { database } = useServices();
  const isRequesting = useRef(false);

  return useCallback(
    async (reason) => {
      if (isRequesting.current) return false;
      isRequesting.current = true;
      try {
        if (!(await hasPro(database))) await presentPaywall(navigation, reason);
        return await hasPro(database);
      } finally {
        isRequesting.current = false;
      }
    },
    [navigation, database],
  );
}
