import { GLView } from 'expo-gl';

import { createLightField } from '../../modules/light-field';
import { createAppState } from '../../services/appState';
import { createCrypto } from '../../services/crypto';
import { createSqlite } from '../../services/sqlite';
import { encodeJpegInBrowser } from '../browserJpegEncoder';
import { createFakes } from '../createFakes';
import { describeFakeControls } from '../fakeControls';
import { showControlPanel } from './controlPanel';
import { createElement } from './createElement';
import { createDevice, describeDeviceControls } from './device';
import { createBrowserDocumentPicker } from './documentPicker';
import { createBrowserFiles } from './files';

/** Creates the two fakes and stand-ins for what a browser lacks, and shows their controls. */
export function setUpServices() {
  const device = createDevice();
  const services = { ...createFakes(window.location.origin), ...createBrowserServices(device) };
  showControlPanel({ ...describeFakeControls(services), Phone: describeDeviceControls(device) });

  // For Playwright and the browser's console. The event precedes the app's first render.
  window.refocal = { services, device };
  window.dispatchEvent(new Event('refocalready'));
  return services;
}

/** Loads the encoder on demand, because its MP4 library would be a fifth of the bundle. */
async function createVideoEncoder(output, settings) {
  const { createWebCodecsVideoEncoder } = await import('../webCodecsVideoEncoder');
  return createWebCodecsVideoEncoder(output, settings);
}

function createBrowserServices(device) {
  const appState = createAppState();
  const crypto = createCrypto();
  const sqlite = createSqlite();
  const { files, restoreFiles, findPath } = createBrowserFiles(device);

  // The app opens the database before it uses any file.
  async function openDatabase() {
    await restoreFiles();
    return sqlite.openDatabase();
  }

  async function downloadFile(uri) {
    createElement('a', { href: uri, download: findPath(uri).split('/').at(-1) }).click();
  }

  return {
    appState,
    crypto,
    files,
    sqlite: { ...sqlite, openDatabase },
    network: { isOnWifi: async () => device.isOnWifi },
    mediaLibrary: {
      requestAddPermission: async () => device.allowsPhotoLibrary,
      saveFile: downloadFile,
    },
    sharing: { shareFile: downloadFile },
    systemSettings: {
      openAppSettings: () => window.alert('A phone opens the settings of Refocal here.'),
      openNetworkSettings: () => window.alert('A phone opens its network settings here.'),
    },
    documentPicker: createBrowserDocumentPicker(),
    lightField: createLightField({
      appState,
      computeSha1: crypto.computeSha1,
      headlessContexts: { create: GLView.createContextAsync, destroy: GLView.destroyContextAsync },
      encodeJpeg: encodeJpegInBrowser,
      createVideoEncoder,
    }),
  };
}
