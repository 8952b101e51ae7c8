import { AppError } from '../utils/AppError';
import { requireFileSize } from './fileOperations';

/** Adds an exported photo or animation to the phone's photo library. */
export async function saveToLibrary({ files, mediaLibrary }, { path, mimeType }) {
  if (!(await mediaLibrary.requestAddPermission())) {
    throw new AppError('permissionDenied', 'Add-only access to the photo library was denied');
  }
  // iOS reports success for a GIF whose file does not exist.
  await requireFileSize(files, path);
  await mediaLibrary.saveFile(files.getUri(path), mimeType);
}
