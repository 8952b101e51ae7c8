import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

import { createFakeCamera } from '../../dev/fakeCamera';
import { computeSha1 } from '../../dev/scenes/container';
import { verifyBytes } from '../support/lytroFiles';
import { downloadBytes, setUpSimulatedCameras, waitForEvent } from '../support/simulatedCamera';
import { createSmallPhoto, loadSmallRoll } from '../support/smallRoll';

const simulatedCameras = setUpSimulatedCameras();

const CLIENTS = {
  fake(settings) {
    const camera = createFakeCamera({ loadRoll: loadSmallRoll, ...settings });
    return { camera, controls: camera.controls };
  },
  production: (settings) =>
    simulatedCameras.startCamera(
      { maxReadBytes: 8192, ...settings },
      { timing: { shutterTimeoutMs: 50 } },
    ),
};

function verifyDownload({ bytes, metadataBytes }) {
  return verifyBytes(bytes, metadataBytes);
}

describe.each([
  ['fake', 'gen1'],
  ['fake', 'gen2'],
  ['production', 'gen1'],
  ['production', 'gen2'],
])('the %s CameraClient with a %s camera', (clientName, model) => {
  const startCamera = (settings) => CLIENTS[clientName]({ model, ...settings });

  async function connectCamera(settings) {
    const { camera, controls } = await startCamera(settings);
    await camera.connect();
    const [{ id }] = await camera.listRoll();
    return { camera, controls, id };
  }

  test('identifies the camera', async () => {
    const { camera } = await startCamera();

    expect(await camera.connect()).toEqual({ model, serial: expect.stringMatching(/^[AB]\d+$/) });
  });

  test('has an identity only while connected', async () => {
    const { camera } = await connectCamera();
    expect(camera.getIdentity()).toMatchObject({ model });

    camera.disconnect();

    expect(camera.getIdentity()).toBeNull();
  });

  test('opens one connection for concurrent and repeated connect calls', async () => {
    const { camera } = await startCamera();
    const handleConnect = jest.fn();
    camera.onConnect(handleConnect);

    await Promise.all([camera.connect(), camera.connect()]);
    await camera.connect();

    expect(handleConnect).toHaveBeenCalledTimes(1);
  });

  test.each(['listRoll', 'getThumb', 'getFileSize', 'download', 'fireShutter', 'getBatteryLevel'])(
    'rejects %s before connect',
    async (methodName) => {
      const { camera } = await startCamera();

      await expect(camera[methodName]()).rejects.toMatchObject({ code: 'connectionLost' });
    },
  );

  test('lists the ID, name and capture time of each photo', async () => {
    const { camera } = await connectCamera();
    const roll = await loadSmallRoll(model);

    expect(await camera.listRoll()).toMatchObject(
      roll.map(({ id, name, capturedAt }) => ({ id, name, capturedAt })),
    );
  });

  test('serves a thumbnail in the format of its extension', async () => {
    const { camera, id } = await connectCamera();

    const { bytes, extension } = await camera.getThumb(id);

    const decodeImage = { png: PNG.sync.read, jpg: jpeg.decode }[extension];
    expect(decodeImage(Buffer.from(bytes)).width).toBeGreaterThan(0);
  });

  test('downloads the sensor data unchanged', async () => {
    const { camera, id } = await connectCamera();

    const { sensorSha1 } = await verifyDownload(await downloadBytes(camera, id));

    expect(sensorSha1).toBe(computeSha1(createSmallPhoto(model).rawBytes));
  });

  test('reports progress from zero to the file size', async () => {
    const { camera, id } = await connectCamera();
    const sizeBytes = await camera.getFileSize(id);
    const onProgress = jest.fn();

    expect(await downloadBytes(camera, id, { onProgress })).toMatchObject({ sizeBytes });

    expect(onProgress).toHaveBeenNthCalledWith(1, 0, sizeBytes);
    expect(onProgress).toHaveBeenLastCalledWith(sizeBytes, sizeBytes);
  });

  test('resumes from the offset of the sink after a reconnect', async () => {
    const { camera, id } = await connectCamera();
    const { bytes } = await downloadBytes(camera, id);
    camera.disconnect();
    await camera.connect();

    const resumed = await downloadBytes(camera, id, { offset: 12_345 });

    expect(computeSha1(resumed.bytes)).toBe(computeSha1(bytes.subarray(12_345)));
  });

  test('stays connected after a cancelled download', async () => {
    const { camera, id } = await connectCamera();
    const controller = new AbortController();
    const onProgress = (receivedBytes) => receivedBytes > 0 && controller.abort();

    const download = downloadBytes(camera, id, { onProgress, signal: controller.signal });

    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
    expect(await camera.getBatteryLevel()).toBe(64);
  });

  test('reports a link that drops during a download', async () => {
    const { camera, id } = await connectCamera({ dropAtFraction: 0.5 });
    const disconnectError = waitForEvent(camera.onDisconnect);

    await expect(downloadBytes(camera, id)).rejects.toMatchObject({ code: 'connectionLost' });

    expect(await disconnectError).toMatchObject({ code: 'connectionLost' });
  });

  test('reports a requested disconnect without an error', async () => {
    const { camera } = await connectCamera();
    const disconnectError = waitForEvent(camera.onDisconnect);

    camera.disconnect();

    expect(await disconnectError).toBeNull();
  });

  test('announces a photo that was deleted on the camera', async () => {
    const { camera, controls, id } = await connectCamera();
    const deletedId = waitForEvent(camera.onPhotoDeleted);

    await controls.deletePhoto(id);

    expect(await deletedId).toBe(id);
  });

  test('refuses to download a deleted photo', async () => {
    const { camera, controls, id } = await connectCamera();

    await controls.deletePhoto(id);

    await expect(downloadBytes(camera, id)).rejects.toMatchObject({ code: 'photoNotOnCamera' });
  });

  test('announces a photo taken with the shutter button of the camera', async () => {
    const { camera, controls } = await connectCamera();
    const newId = waitForEvent(camera.onNewPhoto);

    const { id } = await controls.pressShutter();

    expect(await newId).toBe(id);
  });

  test('resolves fireShutter to a sixth photo with new sensor data', async () => {
    const { camera } = await connectCamera();

    const { id } = await camera.fireShutter();

    const { sensorSha1 } = await verifyDownload(await downloadBytes(camera, id));
    expect(sensorSha1).toBe(computeSha1(createSmallPhoto(model, { index: 5 }).rawBytes));
  });

  test.each([
    [{ shutterRefusal: 'Card full' }, { code: 'shutterRefused', cameraMessage: 'Card full' }],
    [{ shutterTimesOut: true }, { code: 'shutterTimeout' }],
  ])('rejects fireShutter with %j as %j', async (settings, expectedError) => {
    const { camera } = await connectCamera(settings);

    await expect(camera.fireShutter()).rejects.toMatchObject(expectedError);
  });
});
