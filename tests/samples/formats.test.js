import { computeSha1 } from '../../dev/scenes/container';
import { readPictureBytes, verifyBytes } from '../support/lytroFiles';
import { readSample } from '../support/samples';

const { closeTo } = expect;

const SENSOR_BYTES = { gen1: 16_137_600, gen2: 51_854_880 };
const RAW_SAMPLES = [
  {
    name: 'gen1-tea.lfr',
    sensorOffset: 4480,
    info: {
      model: 'gen1',
      cameraSerial: 'A103176458',
      capturedAt: '2019-06-30T17:35:44.000Z',
      iso: 200,
      focalLengthMm: closeTo(12.17),
      width: 1080,
      height: 1080,
    },
    frame: {
      bayerPattern: 'BGGR',
      blackLevel: [168, 168, 168, 168],
      whiteLevel: 4095,
      wbGains: [closeTo(1.02734, 4), 1, closeTo(1.25391, 4)],
      grid: { origin: { x: closeTo(1642.351), y: closeTo(1634.421) }, pitch: closeTo(10.00474, 4) },
      infinityLambda: closeTo(9.08),
    },
  },
  {
    name: 'gen2-dinosaurs.lfr.gz',
    sensorOffset: 3_705_328,
    info: {
      model: 'gen2',
      cameraSerial: 'B5143909630',
      capturedAt: '2015-05-17T13:31:37.412Z',
      iso: 80,
      focalLengthMm: closeTo(24.2),
      width: 2160,
      height: 1500,
    },
    frame: {
      bayerPattern: 'GRBG',
      blackLevel: [64, 64, 64, 64],
      whiteLevel: 1023,
      wbGains: [closeTo(1.37886, 4), 1, closeTo(1.14847, 4)],
      grid: { origin: { x: closeTo(3869.516), y: closeTo(2682.818) }, pitch: closeTo(14.29115, 4) },
      captureLambda: -4,
    },
  },
];

describe.each(RAW_SAMPLES)('$name', ({ name, sensorOffset, info, frame }) => {
  const bytes = readSample(`camera/raw/${name}`);

  test('verifies, with the hash of its sensor data', async () => {
    const sensorBytes = bytes.subarray(sensorOffset, sensorOffset + SENSOR_BYTES[info.model]);

    expect((await verifyBytes(bytes)).sensorSha1).toBe(computeSha1(sensorBytes));
  });

  test('has its known metadata', async () => {
    expect(await readPictureBytes(bytes)).toMatchObject({ info, frame });
  });

  test('is refused as truncated without its second half', async () => {
    await expect(verifyBytes(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      code: 'truncatedFile',
    });
  });

  test('is refused as altered with one changed bit', async () => {
    const alteredBytes = bytes.slice();
    alteredBytes[sensorOffset] ^= 1;

    await expect(verifyBytes(alteredBytes)).rejects.toMatchObject({ code: 'alteredFile' });
  });
});

test('finds the preview that an Illum embeds', async () => {
  const { previewJpeg } = await readPictureBytes(readSample('camera/raw/gen2-dinosaurs.lfr.gz'));

  expect(previewJpeg.sizeBytes).toBe(50_941);
});

test.each([
  'gen1-newspaper-dm.lfp',
  'gen1-newspaper-stk.lfp',
  'gen1-no-sensor-data.lfp',
  'gen2-camera-stack.lfp',
  'gen2-desktop-export.lfp',
])('refuses %s as having no light-field data', async (name) => {
  await expect(verifyBytes(readSample(`camera/processed/${name}`))).rejects.toMatchObject({
    code: 'noLightFieldData',
  });
});

test.each([
  [
    'metadata/gen1-fw1.0.2-frame.json',
    { info: { model: 'gen1' }, frame: { wbGains: [1, closeTo(1.28906, 4), closeTo(2.08203, 4)] } },
  ],
  [
    'metadata/gen1-fw1.2.2-camera.txt',
    {
      info: { model: 'gen1', cameraSerial: 'A102381403' },
      frame: { grid: { rotation: closeTo(-0.00651292, 7) } },
    },
  ],
  [
    'crops/gen2-white.txt',
    { info: { model: 'gen2', cameraSerial: 'B5143909630', capturedAt: null } },
  ],
])('imports a bare raw described by %s', async (name, expected) => {
  const metadataBytes = readSample(`camera/${name}`);
  const rawBytes = new Uint8Array(SENSOR_BYTES[expected.info.model]);

  const { containerChunks } = await verifyBytes(rawBytes, metadataBytes);

  expect(await readPictureBytes(Buffer.concat(containerChunks))).toMatchObject(expected);
});
