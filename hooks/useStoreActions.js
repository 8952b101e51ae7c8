import { useCallback, useRef, useState } from 'react';

import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { translateError } from '../utils/translateError';
import { purchasePro, restorePro } from '../workflows/subscription';

const WORKFLOWS = { purchase: purchasePro, restore: restorePro };
const ERROR_OUTCOMES = ['unreachable', 'unavailable', 'refused', 'suspended'];

/** Returns the props of the Notice that explains a store outcome. */
export function describeOutcome(t, outcome) {
  return {
    tone: ERROR_OUTCOMES.includes(outcome) ? 'error' : 'info',
    title: t(`subscription.outcomes.${outcome}.title`),
    message: t(`subscription.outcomes.${outcome}.message`),
  };
}

/**
 * `runAction('purchase' | 'restore')` is ignored while `runningAction` is set. `result` describes
 * the last action as `{ outcome, tone, title, message }`.
 */
export function useStoreActions() {
  const { t } = useLanguage();
  const services = useServices();
  const [runningAction, setRunningAction] = useState(null);
  const [result, setResult] = useState(null);
  // Both taps of a double tap can arrive before the next render.
  const isRunning = useRef(false);

  const runAction = useCallback(
    async (action) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setRunningAction(action);
      setResult(null);
      try {
        const outcome = await WORKFLOWS[action](services);
        const isSignInCancelled = action === 'restore' && outcome === 'cancelled';
        if (!isSignInCancelled) setResult({ outcome, ...describeOutcome(t, outcome) });
      } catch (error) {
        setResult({ outcome: 'failed', tone: 'error', ...translateError(t, error.code) });
      }
      isRunning.current = false;
      setRunningAction(null);
    },
    [services, t],
  );

  return { runAction, runningAction, result, clearResult: () => setResult(null) };
}
