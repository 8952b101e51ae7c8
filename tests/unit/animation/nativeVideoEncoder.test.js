import { requireNativeModule } from 'expo';

import { createVideoEncoder } from '../../../modules/light-field/native/videoEncoder';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const OUTPUT = { uri: 'file:///cache/tmp/video.mp4' };
const SETTINGS = { width: 1080, height: 1920 };

function mockNativeModule(overrides) {
  const nativeModule = {
    startVideo: jest.fn(async () => true),
    appendVideoFrame: jest.fn(async () => {}),
    finishVideo: jest.fn(async () => {}),
    ...overrides,
  };
  requireNativeModule.mockReturnValue(nativeModule);
  return nativeModule;
}

async function encodeOneFrame() {
  const encoder = await createVideoEncoder(OUTPUT, SETTINGS);
  await encoder.appendFrame(new Uint8Array(6));
  await encoder.finish();
}

test("starts the native encoder on the output's URI", async () => {
  const { startVideo } = mockNativeModule();

  await encodeOneFrame();

  expect(startVideo).toHaveBeenCalledWith(OUTPUT.uri, SETTINGS);
});

test('resolves to null when the device refuses the settings', async () => {
  mockNativeModule({ startVideo: async () => false });

  expect(await createVideoEncoder(OUTPUT, SETTINGS)).toBeNull();
});

test.each(['startVideo', 'appendVideoFrame', 'finishVideo'])(
  'reports a failure of %s as videoEncodingFailed',
  async (name) => {
    mockNativeModule({ [name]: () => Promise.reject(new Error('The codec was reclaimed')) });

    await expect(encodeOneFrame()).rejects.toMatchObject({ code: 'videoEncodingFailed' });
  },
);
