import { syncRoll } from './syncRoll';

/**
 * Fires the shutter once and adds the new picture to the library.
 * @param identity The connected camera's `{ serial, model }`.
 * @returns {Promise<string>} The new photo's `cameraFileId`.
 */
export async function takePhoto(services, identity) {
  const { id } = await services.camera.fireShutter();
  await syncRoll(services, identity);
  return id;
}
