import { File } from 'expo-file-system';
import { GLView } from 'expo-gl';

import { CAMERA_MODELS } from '../../../modules/light-field/cameraModels';
import { encodeJpeg } from '../../../modules/light-field/native/jpegEncoder';
import { getJpegSize } from '../../../modules/light-field/rendering/jpegSize';

jest.mock('expo-gl', () => ({ GLView: { takeSnapshotAsync: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const COMPLETE_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const GL = { contextId: 3 };
const GPU = { prepareSnapshot: () => ({ gl: GL, framebuffer: { id: 7 } }) };
const TEXTURE = { width: 2160, height: 1500 };

function mockSnapshotFile(bytes) {
  const file = { exists: true, bytes: async () => bytes, delete: jest.fn() };
  GLView.takeSnapshotAsync.mockResolvedValue({ uri: 'file:///cache/GLView/snapshot.jpeg' });
  File.mockImplementation(() => file);
  return file;
}

test('takes a top-down JPEG snapshot of the whole texture', async () => {
  mockSnapshotFile(COMPLETE_JPEG);

  expect(await encodeJpeg(GPU, TEXTURE, 0.9)).toEqual(COMPLETE_JPEG);
  expect(GLView.takeSnapshotAsync).toHaveBeenLastCalledWith(GL, {
    framebuffer: { id: 7 },
    rect: { x: 0, y: 0, ...TEXTURE },
    flip: true,
    format: 'jpeg',
    compress: 0.9,
  });
});

test('removes the snapshot file', async () => {
  const file = mockSnapshotFile(COMPLETE_JPEG);

  await encodeJpeg(GPU, TEXTURE, 0.9);

  expect(file.delete).toHaveBeenCalled();
});

test('rejects a snapshot that a full disk cut short', async () => {
  mockSnapshotFile(COMPLETE_JPEG.subarray(0, 3));

  await expect(encodeJpeg(GPU, TEXTURE, 0.9)).rejects.toMatchObject({ code: 'notEnoughStorage' });
});

describe.each(Object.entries(CAMERA_MODELS))('a %s JPEG', (_, { exportSize }) => {
  test.each([undefined, 480, 401])('with shortEdgePixels %s has a size that iOS keeps', (edge) => {
    const { width, height } = getJpegSize(exportSize, edge);

    expect([width % 6, height % 6]).toEqual([0, 0]);
  });
});
