import { getEntitlement } from '../database/entitlement';
import { canExportPhoto } from '../models/quota';
import { AppError } from '../utils/AppError';

/** Rejects with proRequired unless the photo may be exported, as a JPEG or as an animation. */
export async function assertExportAllowed({ database }, photo) {
  if (!canExportPhoto(await getEntitlement(database), photo, Date.now())) {
    throw new AppError('proRequired', `Photo ${photo.id} is not a free import and Pro is inactive`);
  }
}
