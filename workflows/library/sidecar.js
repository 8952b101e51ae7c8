import * as v from 'valibot';

import { getSidecarPath } from '../../models/paths';
import { writeFileAtomically } from '../fileOperations';

// The fields of a Photo that its original does not hold, or that would take a hash to recompute.
// Parsing drops all others, such as `isOnRoll`, which only a sync can confirm.
const SidecarSchema = v.object({
  cameraSerial: v.nullable(v.string()),
  cameraFileId: v.nullable(v.string()),
  name: v.string(),
  capturedAt: v.string(),
  importedAt: v.string(),
  sensorSha1: v.string(),
  wasOnRoll: v.boolean(),
  isFreeImport: v.boolean(),
});

/** Stores what is needed to index the photo again if the database is lost. */
export function writeSidecar(services, photo) {
  const json = JSON.stringify(v.parse(SidecarSchema, photo));
  return writeFileAtomically(services, getSidecarPath(photo.id), new TextEncoder().encode(json));
}

/** Resolves to the stored fields, or null if the sidecar is missing or damaged. */
export async function readSidecar({ files }, photoId) {
  try {
    const json = new TextDecoder().decode(await files.readBytes(getSidecarPath(photoId)));
    return v.parse(SidecarSchema, JSON.parse(json));
  } catch {
    return null;
  }
}
