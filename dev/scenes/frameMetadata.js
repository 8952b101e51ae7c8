// A gen1 picture needs this much gain beyond the bias that it records.
const GEN1_BASELINE_STOPS = 1.3;

function createChannelValues([r, g, b]) {
  return { r, gr: g, gb: g, b };
}

function describeRawLayout({ blackLevel, whiteLevel, endianness, bitsPerPixel, bayerTile }) {
  return {
    pixelFormat: {
      rightShift: 0,
      black: createChannelValues(Array(3).fill(blackLevel)),
      white: createChannelValues(Array(3).fill(whiteLevel)),
    },
    pixelPacking: { endianness, bitsPerPixel },
    mosaic: { tile: 'r,gr:gb,b', upperLeftPixel: bayerTile[0] },
  };
}

function describeOptics({ grid, pixelPitchMetres }, capture) {
  return {
    lens: {
      infinityLambda: capture.infinityLambda,
      focalLength: capture.focalLengthMm / 1000,
      fNumber: capture.fNumber,
      zoomStep: 640,
      focusStep: 820,
      exitPupilOffset: { z: grid.exitPupilMetres },
    },
    shutter: {
      frameExposureDuration: capture.shutterSeconds,
      pixelExposureDuration: capture.shutterSeconds,
    },
    mla: {
      tiling: 'hexUniformRowMajor',
      lensPitch: grid.lensPitchMetres,
      rotation: grid.rotation,
      scaleFactor: { ...grid.scale },
      sensorOffset: {
        x: grid.offsetPixels.x * pixelPitchMetres,
        y: grid.offsetPixels.y * pixelPitchMetres,
        z: grid.lensletGapMetres,
      },
    },
  };
}

function describeImage({ width, height }, { orientation }) {
  return { width, height, orientation, limitExposureBias: 0 };
}

function createGen1Metadata(sensor, capture) {
  return {
    type: 'lightField',
    image: {
      ...describeImage(sensor, capture),
      representation: 'rawPacked',
      rawDetails: describeRawLayout(sensor),
      color: {
        ccmRgbToSrgbArray: [...sensor.colorMatrix],
        gamma: 1 / 2.4,
        applied: {},
        whiteBalanceGain: createChannelValues(sensor.wbGains),
      },
      modulationExposureBias: capture.exposureStops - GEN1_BASELINE_STOPS,
    },
    devices: {
      clock: { zuluTime: capture.capturedAt },
      sensor: {
        bitsPerPixel: sensor.bitsPerPixel,
        iso: capture.iso,
        pixelPitch: sensor.pixelPitchMetres,
      },
      accelerometer: { sampleArray: [{ x: 0, y: 1, z: 0, time: 0 }] },
      ...describeOptics(sensor, capture),
    },
    camera: { make: 'Lytro, Inc.', model: 'F01', firmware: 'v1.0a208, vv1.2.2, mods=0, ofw=0' },
  };
}

function createGen2Metadata(sensor, capture) {
  return {
    image: {
      ...describeImage(sensor, capture),
      ...describeRawLayout(sensor),
      iso: capture.iso,
      color: {
        ccm: [...sensor.colorMatrix],
        whiteBalanceGain: createChannelValues(sensor.wbGains),
      },
      modulationExposureBias: capture.exposureStops,
    },
    devices: {
      clock: { zuluTime: capture.capturedAt, isTimeValid: true },
      sensor: { bitsPerPixel: sensor.bitsPerPixel, pixelPitch: sensor.pixelPitchMetres },
      accelerometer: { samples: [{ x: 0, y: 9.81, z: 0, time: 0 }] },
      ...describeOptics(sensor, capture),
    },
    settings: { focus: { captureLambda: capture.captureLambda } },
    camera: { make: 'Lytro, Inc.', model: 'ILLUM', firmware: '2.0.0 (42)' },
  };
}

/** Builds frame metadata in the layout that the camera of `sensor.model` writes. */
export function createFrameMetadata(sensor, capture) {
  const createMetadata = sensor.model === 'gen1' ? createGen1Metadata : createGen2Metadata;
  return createMetadata(sensor, capture);
}
