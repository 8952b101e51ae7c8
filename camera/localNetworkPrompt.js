import { AppError } from '../utils/AppError';
import { observeSuspension } from '../utils/observeSuspension';
import { waitMs } from './timing';

/**
 * Runs `attemptConnection`, and once more if iOS's Local Network prompt may have failed it. The
 * connection that triggers the prompt fails or stalls before the user answers, and the app is
 * inactive until then, so the time spent answering counts towards no timeout.
 */
export async function retryAfterPrompt({ appState, isPermissionError, timing }, attemptConnection) {
  const isDenied = (error) => Boolean(error.cause) && isPermissionError(error.cause);
  const { wasSuspended, unsubscribe } = observeSuspension(appState);
  try {
    return await attemptConnection();
  } catch (error) {
    if (error.code !== 'cameraTimeout' || !(wasSuspended() || isDenied(error))) throw error;
  } finally {
    unsubscribe();
  }

  // The failure can arrive before the prompt has appeared.
  await waitMs(timing.reconnectDelayMs);
  try {
    return await attemptConnection();
  } catch (error) {
    if (!isDenied(error)) throw error;
    throw new AppError('localNetworkDenied', error.cause.message, { cause: error.cause });
  }
}
