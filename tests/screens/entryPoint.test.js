import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { decode as decodeJpeg } from 'jpeg-js';

import { fakeDisk, File, Paths } from '../support/fakeExpoFileSystem';
import {
  launchEntryPoint,
  nativeStore,
  savedFiles,
  tcpSockets,
  writeNativeFile,
} from '../support/nativeBoundary';
import { connectCamera, layOutPicture, openEditor, pressControl } from '../support/renderApp';
import { createSmallPhoto } from '../support/smallRoll';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const INTERNET_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const { containerBytes } = createSmallPhoto('gen1', { sensor: { width: 96, height: 96 } });
const requestInternet = jest.fn();

async function importPickedFile() {
  const uri = writeNativeFile(new File(Paths.cache, 'DocumentPicker', 'a.lfp'), containerBytes);
  const asset = { uri, name: 'IMG_0001.lfp', size: containerBytes.length };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  await pressControl('Import from Files');
  await screen.findByText('1 photo imported');
}

function listOriginals() {
  return [...fakeDisk.bytesByUri]
    .filter(([uri]) => uri.startsWith(Paths.document.uri) && uri.endsWith('.lfp'))
    .map(([, bytes]) => bytes);
}

async function waitForSavedFile() {
  await waitFor(() => expect(savedFiles).toHaveLength(1));
  return savedFiles[0];
}

beforeAll(() => {
  for (const name of INTERNET_APIS) globalThis[name] = requestInternet;
});

beforeEach(launchEntryPoint);

afterEach(async () => {
  await act(async () => tcpSockets.reset());
  const { calls } = requestInternet.mock;
  if (calls.length > 0) throw new Error(`Internet requests: ${JSON.stringify(calls)}`);
});

test('imports a roll, buying Pro on the way, and contacts only the camera', async () => {
  await connectCamera();
  await pressControl('Select photos');
  await pressControl('Select all');
  await pressControl('Import 5 photos');
  await pressControl('Subscribe');

  expect(await screen.findByText('5 photos imported')).toBeOnTheScreen();
  expect(listOriginals()).toHaveLength(5);
  expect(nativeStore.purchaseSubscription.mock.calls).toEqual([['refocal_pro_yearly']]);
  expect(nativeStore.acknowledgePurchase).toHaveBeenCalledTimes(1);
  expect(tcpSockets.destinations).toEqual(['10.100.1.1:5678', '10.100.1.1:5677']);
  expect(requestInternet).not.toHaveBeenCalled();
});

test('imports a picked file unchanged', async () => {
  await importPickedFile();

  expect(listOriginals()).toEqual([containerBytes]);
  expect(fakeDisk.openHandleCount).toBe(0);
});

test('exports a JPEG with EXIF to the photo library', async () => {
  await importPickedFile();
  await openEditor();

  await pressControl('Export Photo');

  const { uri, bytes } = await waitForSavedFile();
  expect(uri).toMatch(/^file:.*\.jpg$/);
  expect(Buffer.from(decodeJpeg(bytes).exifBuffer).toString()).toContain('Lytro');
});

test('renders a video through the native encoder and saves it', async () => {
  await importPickedFile();
  await openEditor();
  await pressControl('Animate');
  await pressControl('Output', 'tab');
  await layOutPicture();
  await pressControl('2 s', 'radio');

  await pressControl('Render');
  await pressControl('Save to library');

  const { uri, bytes } = await waitForSavedFile();
  const { settings, frameByteCounts } = JSON.parse(Buffer.from(bytes));
  const nv12ByteCount = settings.width * settings.height * 1.5;
  expect(uri).toMatch(/^file:.*\.mp4$/);
  expect(frameByteCounts).toEqual(Array(2 * settings.framesPerSecond).fill(nv12ByteCount));
  // Swift and Kotlin declare every setting as Int.
  expect(Object.values(settings).filter((value) => !Number.isInteger(value))).toEqual([]);
});
