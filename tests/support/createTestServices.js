import { randomUUID } from 'node:crypto';

import { createFakeCamera } from '../../dev/fakeCamera';
import { createFakeEntitlements } from '../../dev/fakeEntitlements';
import { computeSha1 } from '../../dev/scenes/container';
import * as formats from '../../modules/light-field/formats';
import { openLibrary } from '../../workflows/openLibrary';
import { createFakeAppState } from './fakeAppState';
import { createFakeRendererFactory } from './fakeRenderer';
import { createMemoryFiles } from './memoryFiles';
import { loadSmallRoll } from './smallRoll';
import { createSqlJsSqlite } from './sqlJsSqlite';

/** A file as `documentPicker.pickFiles` returns it. It cannot be read once `isReleased`. */
export function createPickedFile(name, bytes) {
  const file = {
    name,
    sizeBytes: bytes.length,
    isReleased: false,
    async readRange(offset, length) {
      if (file.isReleased) throw new Error(`Picked file ${name} was read after its release`);
      return bytes.slice(offset, offset + length);
    },
    async release() {
      file.isReleased = true;
    },
  };
  return file;
}

/** The photo library, the share sheet, the file picker and the Settings app. */
function createSystemSheets(files) {
  async function readUri(uri, mimeType) {
    return { uri, mimeType, bytes: await files.readBytes(uri.replace(files.getUri(''), '')) };
  }

  const mediaLibrary = {
    isPermissionGranted: true,
    savedFiles: [],
    requestAddPermission: async () => mediaLibrary.isPermissionGranted,
    saveFile: async (...args) => mediaLibrary.savedFiles.push(await readUri(...args)),
  };
  const sharing = {
    sharedFiles: [],
    shareFile: async (...args) => sharing.sharedFiles.push(await readUri(...args)),
  };
  const documentPicker = {
    nextFiles: [],
    pickFiles: async () => documentPicker.nextFiles.splice(0),
  };
  const systemSettings = {
    openedPages: [],
    openAppSettings: async () => systemSettings.openedPages.push('app'),
    openNetworkSettings: async () => systemSettings.openedPages.push('network'),
  };
  return { mediaLibrary, sharing, documentPicker, systemSettings };
}

/**
 * The services that an entry point passes to App, with real SQLite and real file formats. Tests
 * control them through `camera.controls`, `entitlements.controls`, `lightField.controls`,
 * `appState.setActive`, `files.disk`, `sqlite.file`, `mediaLibrary.isPermissionGranted` and
 * `documentPicker.nextFiles`, and inspect `mediaLibrary.savedFiles`, `sharing.sharedFiles` and
 * `systemSettings.openedPages`.
 */
export async function createUnopenedServices(overrides = {}) {
  const files = createMemoryFiles();
  const crypto = { computeSha1: async (bytes) => computeSha1(bytes), createUuid: randomUUID };
  return {
    appState: createFakeAppState(),
    camera: createFakeCamera({ loadRoll: loadSmallRoll }),
    crypto,
    entitlements: createFakeEntitlements(),
    files,
    lightField: {
      ...formats,
      verifyOriginal: (source, options) =>
        formats.verifyOriginal(source, { ...options, ...crypto }),
      ...createFakeRendererFactory(),
    },
    network: { isOnWifi: async () => true },
    sqlite: await createSqlJsSqlite(),
    ...createSystemSheets(files),
    ...overrides,
  };
}

/** Opens the library again on the same files and database. The old `database` stops working. */
export async function relaunchApp({ database, ...services }) {
  return { ...services, database: await openLibrary(services) };
}

/** The services with an open `database`, as workflows take them. */
export async function createTestServices(overrides) {
  return relaunchApp(await createUnopenedServices(overrides));
}
