import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { createCameraSession, INITIAL_SESSION } from '../workflows/cameraSession';
import { useServices } from './ServicesContext';

const CameraSessionContext = createContext(null);

export function CameraSessionProvider({ children }) {
  const services = useServices();
  const [session, setSession] = useState(INITIAL_SESSION);
  const controller = useMemo(() => createCameraSession(services, setSession), [services]);

  useEffect(() => controller.observeCamera(), [controller]);

  const value = useMemo(() => ({ ...session, ...controller.actions }), [session, controller]);
  return <CameraSessionContext.Provider value={value}>{children}</CameraSessionContext.Provider>;
}

/**
 * Returns `{ state, serial, model, lastError, batteryLevel, isSyncing }` and the actions `connect`,
 * `disconnect` and `takePhoto` of workflows/cameraSession.js.
 */
export function useCameraSession() {
  return useContext(CameraSessionContext);
}
