import { areFramesIdentical, decodeGif } from '../support/decodeGif';
import { setUpScenarios } from '../support/glHost';

const runScenario = setUpScenarios(require.resolve('./encoding.scenarios'));

describe('NV12 conversion', () => {
  const WHITE = [255, 255, 255];
  const BLACK = [0, 0, 0];

  /** Returns the bytes of an image as rows of NV12. */
  async function convertImage({ width, height, getColor, rotationDegrees = 0 }) {
    const pixels = Array.from({ length: width * height }, (_, index) => [
      ...getColor(index % width, Math.floor(index / width)),
      255,
    ]);
    const storedSize = rotationDegrees ? { width: height, height: width } : { width, height };
    const bytes = await runScenario('convertToNv12', {
      image: { width, height, data: new Uint8Array(pixels.flat()) },
      settings: { ...storedSize, rotationDegrees },
    });
    return Array.from({ length: bytes.length / storedSize.width }, (_, row) => [
      ...bytes.subarray(row * storedSize.width, (row + 1) * storedSize.width),
    ]);
  }

  // The 8-bit values of 100 % colour bars in BT.709.
  test.each([
    ['white', WHITE, [235, 128, 128]],
    ['black', BLACK, [16, 128, 128]],
    ['red', [255, 0, 0], [63, 102, 240]],
    ['green', [0, 255, 0], [173, 42, 26]],
    ['blue', [0, 0, 255], [32, 240, 118]],
  ])('encodes %s in limited-range BT.709', async (_, color, [y, cb, cr]) => {
    const rows = await convertImage({ width: 4, height: 2, getColor: () => color });

    expect(rows).toEqual([
      [y, y, y, y],
      [y, y, y, y],
      [cb, cr, cb, cr],
    ]);
  });

  test('keeps the top left corner first in both planes', async () => {
    const getColor = (x, y) => (x < 2 && y < 2 ? [255, 0, 0] : BLACK);

    expect(await convertImage({ width: 4, height: 4, getColor })).toEqual([
      [63, 63, 16, 16],
      [63, 63, 16, 16],
      [16, 16, 16, 16],
      [16, 16, 16, 16],
      [102, 240, 128, 128],
      [128, 128, 128, 128],
    ]);
  });

  test('stores a rotated frame anticlockwise, for the player to turn clockwise', async () => {
    const getColor = (x, y) => (x === 0 && y === 0 ? WHITE : BLACK);

    expect(await convertImage({ width: 2, height: 4, getColor, rotationDegrees: 90 })).toEqual([
      [16, 16, 16, 16],
      [235, 16, 16, 16],
      [128, 128, 128, 128],
    ]);
  });
});

describe('a 2 s video', () => {
  let video;
  beforeAll(async () => {
    video = await runScenario('recordVideoCalls', {});
  });

  test('appends 60 frames, finishes the file and releases the encoder', () => {
    expect(video.calls).toEqual([...Array(60).fill('appendFrame'), 'finish', 'release']);
  });

  test('streams every frame through one buffer', () => {
    expect(video.bufferCount).toBe(1);
  });

  test('reports the size that the encoder accepted', () => {
    expect(video.size).toEqual({ width: 1040, height: 720 });
  });

  test('frees its textures', () => {
    expect(video.leakedTextureBytes).toBe(0);
  });
});

describe('a video that cannot be encoded as asked', () => {
  test('is stored on its side when the encoder allows less height than width', async () => {
    const { settings } = await runScenario('recordVideoCalls', {
      options: { orientation: 'vertical' },
      maxHeight: 1088,
      frameLimit: 1,
      interruption: 'cancel',
    });

    expect(settings).toMatchObject({ width: 1920, height: 1080, rotationDegrees: 90 });
  });

  test('fails with videoUnsupported when the encoder accepts no size', async () => {
    const { errorCode } = await runScenario('recordVideoCalls', { maxHeight: 480 });

    expect(errorCode).toBe('videoUnsupported');
  });

  test.each([
    ['cancel', 'cancelled'],
    ['failure', 'videoEncodingFailed'],
  ])('stops at once after a %s and frees everything', async (interruption, errorCode) => {
    expect(await runScenario('recordVideoCalls', { frameLimit: 2, interruption })).toMatchObject({
      errorCode,
      calls: ['appendFrame', 'appendFrame', 'release'],
      leakedTextureBytes: 0,
    });
  });
});

describe('a 2 s GIF with fixed focus', () => {
  const BLOCK_PIXELS = 6;
  const GRADIENT_ROW_COUNT = 312;
  let chunks;
  let firstFrame;
  let gif;
  beforeAll(async () => {
    ({ chunks, firstFrame } = await runScenario('renderGif'));
    gif = decodeGif(Buffer.concat(chunks));
  });

  /** The RMS error of block means, in 8-bit levels. Dithering averages out, but a band does not. */
  function measureBanding({ width, data }, expected) {
    const columnCount = width / BLOCK_PIXELS;
    const errors = new Float64Array((columnCount * GRADIENT_ROW_COUNT * 3) / BLOCK_PIXELS);
    for (let pixel = 0; pixel < width * GRADIENT_ROW_COUNT; pixel++) {
      const row = Math.floor(pixel / width / BLOCK_PIXELS);
      const block = row * columnCount + Math.floor((pixel % width) / BLOCK_PIXELS);
      for (let channel = 0; channel < 3; channel++) {
        const offset = pixel * 4 + channel;
        errors[block * 3 + channel] += (data[offset] - expected.data[offset]) / BLOCK_PIXELS ** 2;
      }
    }
    return Math.sqrt(errors.reduce((sum, error) => sum + error ** 2, 0) / errors.length);
  }

  test('is 480 pixels wide', () => {
    expect(gif.width).toBe(480);
  });

  test('loops forever', () => {
    expect(gif.loopsForever).toBe(true);
  });

  test('lasts exactly 2 s', () => {
    expect(gif.durationMs).toBe(2000);
  });

  test('has identical first and last frames', () => {
    expect(areFramesIdentical(gif.frames[0], gif.frames.at(-1))).toBe(true);
  });

  test('has one palette', () => {
    expect(gif.frames.some(({ hasLocalPalette }) => hasLocalPalette)).toBe(false);
  });

  test('reproduces a colour that appears only in the middle of the move', () => {
    const [red, green, blue] = gif.frames[15].data.subarray(-4);

    expect(Math.hypot(255 - red, green, blue)).toBeLessThan(8);
  });

  test('shows no banding in a smooth gradient', () => {
    // Without dithering this is 2.5.
    expect(measureBanding(gif.frames[0], firstFrame)).toBeLessThan(1);
  });

  test('does not flicker where the picture is still', () => {
    const gradients = gif.frames.map(({ width, data }) => ({
      data: data.subarray(0, width * GRADIENT_ROW_COUNT * 4),
    }));

    expect(gradients.every((gradient) => areFramesIdentical(gradient, gradients[0]))).toBe(true);
  });

  test('is written frame by frame, followed by the trailer', () => {
    expect(chunks).toHaveLength(gif.frames.length + 1);
  });
});
