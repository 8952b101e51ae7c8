import { requireFileSize } from './fileOperations';

/** Opens the system share sheet. It needs neither a permission nor Pro. */
export async function shareOutput({ files, sharing }, { path, mimeType }) {
  await requireFileSize(files, path);
  await sharing.shareFile(files.getUri(path), mimeType);
}
