// Importing this file replaces the native code below the services of the root index.js.
import { render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { Asset } from 'expo-media-library';
import { openDatabaseAsync } from 'expo-sqlite';
import { encode as encodeJpeg } from 'jpeg-js';
import { randomUUID } from 'node:crypto';
import { AppRegistry, NativeModules } from 'react-native';

import { createAppState } from '../../../services/appState';
import { fakeDisk, File, Paths } from '../fakeExpoFileSystem';
import { createNativeStore } from '../nativeStore';
import { createFakePhoneGl } from '../rendering/fakePhoneGl';
import { createSqlJsSqlite } from '../sqlJsSqlite';
import { createTcpSockets } from './tcpSockets';

jest.mock('expo-file-system', () => require('../fakeExpoFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-media-library/legacy', () => ({ saveToLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-crypto', () => {
  const { webcrypto, randomUUID: createUuid } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA1: 'SHA-1' },
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    randomUUID: createUuid,
  };
});
// The check compares pixels, and the mock GL contexts draw none.
jest.mock('../../../modules/light-field/rendering/gpuCheck');

/** Stores a file as native code does, without the app's `files` service. Returns its URI. */
export function writeNativeFile(file, bytes) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  fakeDisk.bytesByUri.set(file.uri, Uint8Array.from(bytes));
  return file.uri;
}

async function takeSnapshotAsync(gl, { rect: { width, height } }) {
  const { data } = encodeJpeg({ width, height, data: new Uint8Array(width * height * 4) });
  return { uri: writeNativeFile(new File(Paths.cache, 'GLView', `${randomUUID()}.jpeg`), data) };
}

/** Its video file is the JSON of the settings and of each frame's byte count. */
function createLightFieldModule() {
  let outputFile;
  let video;
  return {
    async startVideo(outputUri, settings) {
      outputFile = new File(outputUri);
      video = { settings, frameByteCounts: [] };
      return true;
    },
    appendVideoFrame: async (nv12Bytes) => video.frameByteCounts.push(nv12Bytes.length),
    finishVideo: async () => writeNativeFile(outputFile, Buffer.from(JSON.stringify(video))),
    async releaseVideo() {},
    releaseNetworkBinding() {},
  };
}

// As on iOS, the state has no isInternetReachable, so NetInfo polls a URL unless that is turned off.
const NET_INFO_MODULE = {
  getCurrentState: async () => ({
    type: 'wifi',
    isConnected: true,
    details: { ipAddress: '192.0.2.100' },
  }),
  configure() {},
  addListener() {},
  removeListeners() {},
};

export const nativeStore = createNativeStore();
export const tcpSockets = createTcpSockets();
/** The `{ uri, bytes }` of each file added to the photo library. */
export const savedFiles = [];

Object.assign(globalThis.expo.modules, {
  LightField: createLightFieldModule(),
  StoreBilling: nativeStore,
});
Object.defineProperties(NativeModules, {
  RNCNetInfo: { value: NET_INFO_MODULE },
  TcpSockets: { value: tcpSockets },
});
Object.assign(GLView, {
  createContext: () => createFakePhoneGl(createAppState()),
  createContextAsync: async () => GLView.createContext(),
  destroyContextAsync: async () => true,
  takeSnapshotAsync,
});
Asset.create.mockImplementation(async (uri) => {
  savedFiles.push({ uri, bytes: await new File(uri).bytes() });
});

let RootComponent;

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  require('../../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

/** Mounts the component that index.js registers, as a fresh install, and waits for Gallery. */
export async function launchEntryPoint() {
  fakeDisk.reset();
  savedFiles.length = 0;
  openDatabaseAsync.mockImplementation((await createSqlJsSqlite()).openDatabase);
  RootComponent ??= loadRootComponent();
  render(<RootComponent />);
  await screen.findByTestId('gallery');
}
