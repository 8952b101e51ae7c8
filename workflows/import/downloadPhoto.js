import { AppError } from '../../utils/AppError';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { observeSuspension } from '../../utils/observeSuspension';
import { assertNotCancelled, ensureFreeSpace } from './importChecks';

const RETRY_COUNT = 1;
const LINK_ERROR_CODES = ['connectionLost', 'cameraTimeout'];

async function reconnectCamera(camera, photo) {
  const { serial } = await camera.connect();
  if (serial !== photo.cameraSerial) {
    throw new AppError(
      'cameraUnavailable',
      `Photo ${photo.id} is on camera ${photo.cameraSerial}; camera ${serial} is connected`,
    );
  }
}

/** Makes one attempt, which continues after the bytes that `path` already holds. */
async function downloadRemainder(services, photo, path, { signal, onProgress }) {
  const { camera, files, lightField } = services;
  const offset = (await files.getSize(path)) ?? 0;
  if (offset === 0) {
    const sizeBytes = photo.listedSizeBytes ?? (await camera.getFileSize(photo.cameraFileId));
    lightField.assertWithinLimit('fileBytes', sizeBytes);
    await ensureFreeSpace(files, sizeBytes);
  }
  assertNotCancelled(signal);
  return camera.download(
    photo.cameraFileId,
    (receivedBytes, totalBytes) => onProgress({ status: 'downloading', receivedBytes, totalBytes }),
    signal,
    { offset, write: (bytes) => files.appendBytes(path, bytes) },
  );
}

/** Records the two causes of a lost link that are not the link's fault, until `unsubscribe()`. */
function observeInterruptions({ appState, camera }) {
  const suspension = observeSuspension(appState);
  let wasDisconnectedByUser = false;
  const unsubscribeFromCamera = camera.onDisconnect((error) => {
    wasDisconnectedByUser ||= !error;
  });
  return {
    wasSuspended: suspension.wasSuspended,
    wasDisconnectedByUser: () => wasDisconnectedByUser,
    unsubscribe: combineSubscriptions([suspension.unsubscribe, unsubscribeFromCamera]),
  };
}

/** Rejects with cameraUnavailable if the photo must wait for its camera's next connection. */
async function downloadWithRetry(services, photo, path, options) {
  let retriesLeft = RETRY_COUNT;
  let isResuming = false;
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    await services.appState.waitUntilActive();
    assertNotCancelled(options.signal);
    const { wasSuspended, wasDisconnectedByUser, unsubscribe } = observeInterruptions(services);
    try {
      if (attemptIndex > 0) await reconnectCamera(services.camera, photo);
      isResuming = false;
      return await downloadRemainder(services, photo, path, options);
    } catch (error) {
      if (wasDisconnectedByUser() || (isResuming && !wasSuspended())) {
        const message = `Camera ${photo.cameraSerial} is disconnected`;
        throw new AppError('cameraUnavailable', message, { cause: error });
      }
      // The system closes a suspended app's sockets, so that failure does not use the retry.
      isResuming = wasSuspended();
      if (!isResuming) retriesLeft -= 1;
      if (!LINK_ERROR_CODES.includes(error.code) || retriesLeft < 0) throw error;
      options.onProgress({ status: 'retrying' });
    } finally {
      unsubscribe();
    }
  }
}

/** Compares `actual` with each of `expectedValues` that the camera supplied. */
function assertMatches(name, actual, expectedValues) {
  const mismatch = expectedValues.find((expected) => (expected ?? actual) !== actual);
  if (mismatch !== undefined) {
    throw new AppError('corruptDownload', `${name} is ${actual}; the camera reported ${mismatch}`);
  }
}

/**
 * Downloads a photo to `path` and checks it against the size and hash that the camera supplies.
 * Resolves to `{ metadataBytes }`, which is present if the file is a bare raw.
 */
export async function downloadPhoto(services, photo, path, options) {
  const { crypto, files } = services;
  const result = await downloadWithRetry(services, photo, path, options);
  options.onProgress({ status: 'verifying' });
  assertMatches('sizeBytes', await files.getSize(path), [photo.listedSizeBytes, result.sizeBytes]);
  if (photo.listedSha1 || result.sha1) {
    const sha1 = await crypto.computeSha1(await files.readBytes(path));
    assertMatches('sha1', sha1, [photo.listedSha1, result.sha1]);
  }
  return { metadataBytes: result.metadataBytes };
}
