import { getDocumentAsync } from 'expo-document-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { saveToLibraryAsync } from 'expo-media-library/legacy';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createCrypto } from '../../../services/crypto';
import { createDocumentPicker } from '../../../services/documentPicker';
import { createFiles } from '../../../services/files';
import { createMediaLibrary } from '../../../services/mediaLibrary';
import { createSqlite } from '../../../services/sqlite';
import { fakeDisk } from '../../support/fakeExpoFileSystem';

jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  const digest = (algorithm, bytes) => subtle.digest(algorithm, bytes);
  return { CryptoDigestAlgorithm: { SHA1: 'SHA-1' }, digest, randomUUID };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../../support/fakeExpoFileSystem'));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-media-library/legacy', () => ({ saveToLibraryAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  jest.resetAllMocks();
  fakeDisk.reset();
});

test('computeSha1 keeps the leading zero of each byte', async () => {
  expect(await createCrypto().computeSha1(new TextEncoder().encode('abc'))).toBe(
    'a9993e364706816aba3e25717850c26c9cd0d89d',
  );
});

test("openDatabase does not share an earlier mount's connection", async () => {
  await createSqlite().openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('refocal.db', { useNewConnection: true });
});

test('quarantineDatabase keeps the damaged file and removes its journal', async () => {
  const files = createFiles();
  await files.writeBytes('SQLite/refocal.db', BYTES);
  await files.writeBytes('SQLite/refocal.db-journal', BYTES);

  await createSqlite().quarantineDatabase();

  expect(await files.list('SQLite')).toEqual(['refocal.db.corrupt']);
});

describe('the media library', () => {
  test.each([
    ['ios', '17.0'],
    ['android', 29],
  ])('requests write-only access on %s %s', async (OS, Version) => {
    Object.assign(Platform, { OS, Version });
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createMediaLibrary().requestAddPermission()).toBe(false);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test('needs no permission from Android API level 30', async () => {
    Object.assign(Platform, { OS: 'android', Version: 30 });

    expect(await createMediaLibrary().requestAddPermission()).toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['ios', 'image/gif', saveToLibraryAsync],
    ['ios', 'image/jpeg', Asset.create],
    ['android', 'image/gif', Asset.create],
  ])('on %s saves %s with the call that keeps its bytes', async (OS, mimeType, expectedCall) => {
    Platform.OS = OS;

    await createMediaLibrary().saveFile('file:///output', mimeType);

    expect(expectedCall).toHaveBeenCalledWith('file:///output');
  });
});

describe('the document picker', () => {
  const PICKED_URIS = { ios: 'file:///app/Caches/DocumentPicker/1', android: 'content://a/1' };

  async function pickFile(OS) {
    Platform.OS = OS;
    const uri = PICKED_URIS[OS];
    fakeDisk.bytesByUri.set(uri, BYTES);
    const assets = [{ uri, name: 'IMG_0001.LFR', size: BYTES.length }];
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    const [file] = await createDocumentPicker().pickFiles();
    return file;
  }

  test('resolves to no files when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createDocumentPicker().pickFiles()).toEqual([]);
  });

  test.each(['ios', 'android'])('reads a range of a picked file on %s', async (OS) => {
    const file = await pickFile(OS);

    expect(await file.readRange(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  test.each([
    ['ios', []],
    ['android', [PICKED_URIS.android]],
  ])("on %s removes only the app's copy on release", async (OS, expectedUris) => {
    const file = await pickFile(OS);
    await file.readRange(0, 1);

    await file.release();

    expect([...fakeDisk.bytesByUri.keys()]).toEqual(expectedUris);
  });

  test('copies nothing on Android until a file is read', async () => {
    await pickFile('android');

    expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
    expect(fakeDisk.bytesByUri.size).toBe(1);
  });

  test('copies an Android document again after a failed copy', async () => {
    const file = await pickFile('android');
    fakeDisk.freeBytes = 0;
    await expect(file.readRange(0, 3)).rejects.toMatchObject({ code: 'notEnoughStorage' });

    fakeDisk.freeBytes = Infinity;

    expect(await file.readRange(0, 3)).toEqual(BYTES);
  });

  test('rejects an Android document whose copy is incomplete', async () => {
    const file = await pickFile('android');
    fakeDisk.bytesByUri.set(PICKED_URIS.android, new Uint8Array());

    await expect(file.readRange(0, 3)).rejects.toMatchObject({ code: 'fileUnreadable' });
  });
});
