import { getExportPath } from '../models/paths';
import { assertExportAllowed } from './assertExportAllowed';
import { writeFileAtomically } from './fileOperations';

/** Renders a full-resolution JPEG, for saveToLibrary or shareOutput. */
export async function exportPhoto(services, { photo, edit, renderer }) {
  await assertExportAllowed(services, photo);
  const { bytes } = await renderer.renderJpeg(edit);
  const path = getExportPath(photo, services.crypto.createUuid(), 'jpg');
  await writeFileAtomically(services, path, bytes);
  return { path, mimeType: 'image/jpeg' };
}
