import { createLightField } from '../modules/light-field';
import { createNativeAdapters } from '../modules/light-field/native';
import { createAppState } from './appState';
import { createCrypto } from './crypto';
import { createDocumentPicker } from './documentPicker';
import { createFiles } from './files';
import { createMediaLibrary } from './mediaLibrary';
import { createNetwork } from './network';
import { createSharing } from './sharing';
import { createSqlite } from './sqlite';
import { createSystemSettings } from './systemSettings';

/** Creates every service that needs only the phone. An entry point adds the camera and the store. */
export function createPhoneServices() {
  const appState = createAppState();
  const crypto = createCrypto();
  return {
    appState,
    crypto,
    documentPicker: createDocumentPicker(),
    files: createFiles(),
    lightField: createLightField({
      ...createNativeAdapters(),
      appState,
      computeSha1: crypto.computeSha1,
    }),
    mediaLibrary: createMediaLibrary(),
    network: createNetwork(),
    sharing: createSharing(),
    sqlite: createSqlite(),
    systemSettings: createSystemSettings(),
  };
}
