import { getPhoto } from '../../database/photos';
import { importPhoto } from '../../workflows/importPhoto';
import { createTestServices } from '../support/createTestServices';
import { flushPromises } from '../support/flushPromises';
import { connectAndSync, getFreeImportsUsed, readCameraFile } from '../support/library';
import { createSmallPhoto } from '../support/smallRoll';

let services;
let photo;
let downloadSpy;

beforeEach(async () => {
  services = await createTestServices();
  [photo] = await connectAndSync(services);
  downloadSpy = jest.spyOn(services.camera, 'download');
});

const configureCamera = (settings) => services.camera.controls.configure(settings);
const getDownloadOffsets = () => downloadSpy.mock.calls.map(([, , , sink]) => sink.offset);

/** Starts an import and resolves once its download waits at 50 %. */
async function startHeldImport(signal) {
  configureCamera({ holdAtFraction: 0.5 });
  const importing = importPhoto(services, photo, { signal });
  await flushPromises();
  return { importing };
}

async function expectFailureWithoutTrace(importing, code) {
  await expect(importing).rejects.toMatchObject({ code });
  expect(services.files.listAllPaths()).toEqual([]);
  expect(await getFreeImportsUsed(services)).toBe(0);
  expect(await getPhoto(services.database, photo.id)).toEqual(photo);
}

describe('a successful import', () => {
  test("stores the camera's bytes under the photo's ID", async () => {
    await importPhoto(services, photo);

    const storedBytes = await services.files.readBytes(`originals/${photo.id}.lfp`);
    expect(Buffer.compare(storedBytes, await readCameraFile(services, photo))).toBe(0);
  });

  test('records the photo as on the phone, with its develop parameters', async () => {
    await importPhoto(services, photo);

    expect(await getPhoto(services.database, photo.id)).toMatchObject({
      state: 'onPhone',
      importedAt: expect.any(String),
      sensorSha1: expect.stringMatching(/^[0-9a-f]{40}$/),
      info: { model: 'gen1', developParams: { whiteLevel: 4095 } },
    });
  });

  test('reports progress up to the whole file, then verification', async () => {
    const onProgress = jest.fn();

    await importPhoto(services, photo, { onProgress });

    expect(onProgress.mock.calls.flat().slice(-2)).toEqual([
      { status: 'downloading', receivedBytes: photo.sizeBytes, totalBytes: photo.sizeBytes },
      { status: 'verifying' },
    ]);
  });

  test('leaves no temporary file', async () => {
    await importPhoto(services, photo);

    expect(services.files.listAllPaths('cache/')).toEqual([]);
  });

  test('assembles a bare raw and its metadata into a container', async () => {
    const { rawBytes, metadataBytes, pictureId, name, capturedAt } = createSmallPhoto('gen1');
    jest
      .spyOn(services.camera, 'listRoll')
      .mockResolvedValue([{ id: pictureId, name, capturedAt }]);
    jest.spyOn(services.camera, 'getFileSize').mockResolvedValue(rawBytes.length);
    downloadSpy.mockImplementation(async (id, onProgress, signal, sink) => {
      await sink.write(rawBytes);
      return { sizeBytes: rawBytes.length, metadataBytes };
    });
    [photo] = await connectAndSync(services);

    const result = await importPhoto(services, photo);

    const header = await services.files.readRange(result.photo.lfPath, 1, 3);
    expect(Buffer.from(header).toString()).toBe('LFP');
  });
});

describe('a lost link', () => {
  test('is retried from the last offset', async () => {
    configureCamera({ dropAtFraction: 0.5, dropCount: 1 });

    await importPhoto(services, photo);

    expect(getDownloadOffsets().map((offset) => offset / photo.sizeBytes)).toEqual([
      0,
      expect.closeTo(0.5),
    ]);
  });

  test('fails the import when it is lost again', async () => {
    configureCamera({ dropAtFraction: 0.5 });

    await expectFailureWithoutTrace(importPhoto(services, photo), 'connectionLost');
    expect(downloadSpy).toHaveBeenCalledTimes(2);
  });

  test('fails the import when the camera does not answer the reconnection', async () => {
    configureCamera({ dropAtFraction: 0.5, connectErrorCode: 'cameraTimeout' });

    await expectFailureWithoutTrace(importPhoto(services, photo), 'cameraTimeout');
  });

  test('is not resumed from another camera', async () => {
    const { importing } = await startHeldImport();

    services.camera.controls.dropConnection();
    configureCamera({ serial: 'A999999999', holdAtFraction: null });

    await expectFailureWithoutTrace(importing, 'cameraUnavailable');
  });
});

describe('a suspension', () => {
  async function suspendMidDownload() {
    const started = await startHeldImport();
    services.appState.setActive(false);
    services.camera.controls.dropConnection();
    await flushPromises();
    return started;
  }

  test('pauses the import until the app is active', async () => {
    await suspendMidDownload();

    expect(downloadSpy).toHaveBeenCalledTimes(1);
  });

  test('does not use the retry', async () => {
    const { importing } = await suspendMidDownload();

    configureCamera({ holdAtFraction: null, dropAtFraction: 0.8, dropCount: 1 });
    services.appState.setActive(true);

    await expect(importing).resolves.toMatchObject({ photo: { state: 'onPhone' } });
    expect(downloadSpy).toHaveBeenCalledTimes(3);
  });
});

test('a cancelled import is not retried', async () => {
  const controller = new AbortController();
  const { importing } = await startHeldImport(controller.signal);

  controller.abort();

  await expectFailureWithoutTrace(importing, 'cancelled');
  expect(downloadSpy).toHaveBeenCalledTimes(1);
});

test("refuses a download whose hash differs from the listing's", async () => {
  configureCamera({ corruptsDownload: true });

  await expectFailureWithoutTrace(importPhoto(services, photo), 'corruptDownload');
});

test('refuses a download that is shorter than listed', async () => {
  downloadSpy.mockImplementation(async (id, onProgress, signal, sink) => {
    await sink.write(new Uint8Array(10));
    return { sizeBytes: 10 };
  });

  await expectFailureWithoutTrace(importPhoto(services, photo), 'corruptDownload');
});

test('reports a photo that was deleted on the camera since the last sync', async () => {
  await services.camera.controls.deletePhoto(photo.cameraFileId);

  await expectFailureWithoutTrace(importPhoto(services, photo), 'photoNotOnCamera');
});

test('refuses a file above the size limit without downloading it', async () => {
  const entry = { id: photo.cameraFileId, sizeBytes: 2 ** 30 };
  jest.spyOn(services.camera, 'listRoll').mockResolvedValue([entry]);
  [photo] = await connectAndSync(services);

  await expectFailureWithoutTrace(importPhoto(services, photo), 'limitExceeded');
  expect(downloadSpy).not.toHaveBeenCalled();
});

describe('the storage check', () => {
  test('blocks the download when less than twice the file size is free', async () => {
    services.files.disk.capacityBytes = 2 * photo.sizeBytes - 1;

    await expectFailureWithoutTrace(importPhoto(services, photo), 'notEnoughStorage');
    expect(downloadSpy).not.toHaveBeenCalled();
  });

  test('passes when exactly twice the file size is free', async () => {
    services.files.disk.capacityBytes = 2 * photo.sizeBytes;

    await expect(importPhoto(services, photo)).resolves.toMatchObject({ isDuplicate: false });
  });

  test('evicts the render cache to make room', async () => {
    services.files.disk.capacityBytes = 2 * photo.sizeBytes;
    await services.files.writeBytes('cache/render/other/views', new Uint8Array(100));

    await importPhoto(services, photo);

    expect(services.files.listAllPaths('cache/')).toEqual([]);
  });
});
