import { AppError } from '../utils/AppError';

/** Opens the camera session if the phone has joined a Wi-Fi network. Resolves to `{ serial, model }`. */
export async function connectCamera({ camera, network }) {
  if (!(await network.isOnWifi())) {
    throw new AppError('notOnWifi', 'The Wi-Fi interface has no IP address');
  }
  return camera.connect();
}
