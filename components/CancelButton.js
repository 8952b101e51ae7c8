import { useState } from 'react';

import { useLanguage } from '../contexts/LanguageContext';
import Button from './Button';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Replaces the button that started a job, so it ignores the second tap of a double tap. */
export default function CancelButton({ onPress }) {
  const { t } = useLanguage();
  const [mountTimeMs] = useState(Date.now);

  function handlePress() {
    if (Date.now() - mountTimeMs >= DOUBLE_TAP_INTERVAL_MS) onPress();
  }

  return <Button variant="secondary" label={t('common.cancel')} onPress={handlePress} />;
}
