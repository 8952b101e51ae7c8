import { createLytroFiles, readEditedPicture, readPictureBytes } from '../../support/lytroFiles';

function readGeneratedPicture(model, options) {
  return readPictureBytes(createLytroFiles(model, options).containerBytes);
}

describe('frame', () => {
  test('normalises the gen1 layout', async () => {
    const { frame } = await readGeneratedPicture('gen1', { exposureStops: 0.5 });

    expect(frame).toMatchObject({
      model: 'gen1',
      bytesPerRow: 144,
      bayerPattern: 'BGGR',
      blackLevel: [168, 168, 168, 168],
      whiteLevel: 4095,
      wbGains: [1.1, 1, 1.25],
      colorMatrix: [2.9, -1.75, -0.15, -0.35, 1.62, -0.27, 0.07, -1.1, 2.03],
      exposureStops: expect.closeTo(0.5),
      captureLambda: null,
    });
  });

  test('normalises the gen2 layout', async () => {
    const { frame } = await readGeneratedPicture('gen2', { exposureStops: 0.5 });

    expect(frame).toMatchObject({
      model: 'gen2',
      bytesPerRow: 120,
      bayerPattern: 'GRBG',
      blackLevel: [64, 64, 64, 64],
      whiteLevel: 1023,
      wbGains: [1.35, 1, 1.18],
      colorMatrix: [2.2, -1.03, -0.17, -0.42, 1.75, -0.33, -0.2, -0.73, 1.93],
      exposureStops: expect.closeTo(0.5),
      captureLambda: -4,
    });
  });

  test('orders black levels by channel, not by key order', async () => {
    const black = { b: 4, gb: 3, r: 1, gr: 2 };

    const { frame } = await readEditedPicture('gen2', 'image.pixelFormat.black', black);

    expect(frame.blackLevel).toEqual([1, 2, 3, 4]);
  });

  test('offsets the lenslet origin from the centre of the sensor', async () => {
    const { frame } = await readGeneratedPicture('gen1');

    expect(frame.grid.origin).toEqual({
      x: expect.closeTo(47.5 + 1.6),
      y: expect.closeTo(31.5 - 2.3),
    });
  });

  test('magnifies the pitch by the lenslet gap over the exit pupil distance', async () => {
    const { frame } = await readEditedPicture('gen1', 'devices.lens.exitPupilOffset.z', 0.025);

    expect(frame.grid.pitch).toBeCloseTo(10.01, 6);
  });

  test('reads the point at which the camera was tapped to focus', async () => {
    const regionOfInterestArray = [
      { type: 'exposure', x: 0.1, y: 0.2 },
      { type: 'creative', x: 0.3, y: 0.4 },
    ];

    const { frame } = await readEditedPicture('gen1', 'modes', { regionOfInterestArray });

    expect(frame.focusPoint).toEqual({ x: 0.3, y: 0.4 });
  });

  test.each(['ILLUM', 'Illum', 'Lytro Illum', 'B01', 'unknown', undefined])(
    'identifies 10-bit data from camera model %s as gen2',
    async (name) => {
      expect((await readEditedPicture('gen2', 'camera.model', name)).frame.model).toBe('gen2');
    },
  );

  test.each([
    ['image.orientation', { orientation: 1 }],
    ['image.modulationExposureBias', { exposureStops: 0 }],
    ['image.mosaic', { bayerPattern: 'GRBG' }],
    ['image.color', { wbGains: [1.34, 1, 1.28] }],
    ['devices.lens', { infinityLambda: null, grid: { pitch: expect.closeTo(20 / 1.4, 6) } }],
    ['devices.mla.scaleFactor', { grid: { scale: { x: 1, y: 1 } } }],
    ['devices.mla.sensorOffset', { grid: { origin: { x: 47.5, y: 31.5 } } }],
    ['settings', { captureLambda: null }],
  ])('uses a default where %s is absent', async (path, expected) => {
    expect((await readEditedPicture('gen2', path, undefined)).frame).toMatchObject(expected);
  });

  test.each([
    ['image', undefined, 'invalidMetadata'],
    ['image.width', -96, 'invalidMetadata'],
    ['image.height', 64.5, 'invalidMetadata'],
    ['image.pixelFormat.black.r', 1023, 'invalidMetadata'],
    ['image.pixelFormat.white.b', 64, 'invalidMetadata'],
    ['image.pixelFormat.white.b', 4095, 'invalidMetadata'],
    ['image.color.whiteBalanceGain.r', 0, 'invalidMetadata'],
    ['image.color.ccm', [1, 0, 0], 'invalidMetadata'],
    ['image.color.ccm', Array(9).fill(0), 'invalidMetadata'],
    ['image.modulationExposureBias', 1e9, 'invalidMetadata'],
    ['devices.mla', undefined, 'invalidMetadata'],
    ['devices.mla.lensPitch', 0, 'invalidMetadata'],
    ['devices.mla.lensPitch', 1, 'invalidMetadata'],
    ['devices.mla.rotation', 1, 'invalidMetadata'],
    ['devices.mla.scaleFactor.y', 1e-9, 'invalidMetadata'],
    ['devices.mla.sensorOffset.x', 1e30, 'invalidMetadata'],
    ['devices.sensor.pixelPitch', 0, 'invalidMetadata'],
    ['devices.lens.exitPupilOffset.z', 0, 'invalidMetadata'],
    ['image.width', 97, 'unsupportedSensor'],
    ['image.width', 32, 'unsupportedSensor'],
    ['image.pixelPacking.bitsPerPixel', 16, 'unsupportedSensor'],
    ['image.pixelPacking.endianness', 'big', 'unsupportedSensor'],
    ['image.pixelFormat.rightShift', 2, 'unsupportedSensor'],
    ['image.mosaic.tile', 'monochrome', 'unsupportedSensor'],
    ['image.mosaic.upperLeftPixel', 'constructor', 'unsupportedSensor'],
    ['camera.model', 'F01', 'unsupportedSensor'],
    ['image.width', 100_000, 'limitExceeded'],
    ['image.height', 8194, 'limitExceeded'],
  ])('refuses %s = %j with %s', async (path, value, code) => {
    await expect(readEditedPicture('gen2', path, value)).rejects.toMatchObject({ code });
  });

  test('names the key and the value that it refuses', async () => {
    await expect(readEditedPicture('gen2', 'image.color.whiteBalanceGain.r', 99)).rejects.toThrow(
      /image\.color\.whiteBalanceGain\.r.*99/,
    );
  });
});

describe('picture info', () => {
  test.each(['gen1', 'gen2'])('holds the capture settings of %s', async (model) => {
    const settings = { capturedAt: '2015-05-17T13:31:37.412Z', iso: 400, shutterSeconds: 0.01 };

    const { info } = await readGeneratedPicture(model, { ...settings, serial: 'X1', fNumber: 2.2 });

    expect(info).toMatchObject({
      ...settings,
      cameraSerial: 'X1',
      fNumber: 2.2,
      focalLengthMm: 18,
    });
  });

  test.each([
    ['45142500380', '45142500380'],
    [45142500380, '45142500380'],
    ['', null],
    [null, null],
  ])('reads serial %j as %j', async (serial, expected) => {
    expect((await readGeneratedPicture('gen2', { serial })).info.cameraSerial).toBe(expected);
  });

  test.each([
    ['sha1-52B44308', 'sha1-52b44308'],
    ['', null],
  ])('reads picture ID %j as %j', async (pictureId, expected) => {
    expect((await readGeneratedPicture('gen1', { pictureId })).info.pictureId).toBe(expected);
  });

  test.each([
    [{ zuluTime: '2014-09-06T10_41_51' }],
    [{ zuluTime: '2015-02-30T10:00:00.000Z' }],
    [{ zuluTime: '0000-00-00T00:00:00.000Z' }],
    [{ zuluTime: '2015-05-17T13:31:37.412Z', isTimeValid: false }],
    [undefined],
  ])('has no capture time for clock %j', async (clock) => {
    expect((await readEditedPicture('gen2', 'devices.clock', clock)).info.capturedAt).toBeNull();
  });

  test('has no ISO where the value is invalid', async () => {
    expect((await readEditedPicture('gen2', 'image.iso', 'auto')).info.iso).toBeNull();
  });

  test.each([
    [1, { width: 26, height: 18 }],
    [3, { width: 26, height: 18 }],
    [6, { width: 18, height: 26 }],
    [8, { width: 18, height: 26 }],
  ])('gives the upright export size for orientation %d', async (orientation, expected) => {
    expect((await readGeneratedPicture('gen2', { orientation })).info).toMatchObject(expected);
  });
});
