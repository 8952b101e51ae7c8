import { useCameraSession } from '../contexts/CameraSessionContext';
import { useLanguage } from '../contexts/LanguageContext';
import { translateError } from '../utils/translateError';

/** Returns the text that tells why a queued ImportJob's camera is unavailable, or null. */
export function useCameraWaitMessage(job) {
  const { t } = useLanguage();
  const { state, serial, lastError } = useCameraSession();
  if (job?.source !== 'camera' || job.status !== 'queued') return null;
  if (state !== 'connected') return t('queue.pausedMessage');
  if (serial !== job.cameraSerial) return t('queue.otherCameraMessage');
  return lastError && translateError(t, lastError).title;
}
