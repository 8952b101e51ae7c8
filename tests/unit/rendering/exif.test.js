import jpeg from 'jpeg-js';
import piexif from 'piexifjs';

import { addExif } from '../../../modules/light-field/rendering/exif';

const INFO = {
  model: 'gen2',
  cameraSerial: 'B5500000002',
  capturedAt: new Date(2027, 0, 3, 14, 5, 9).toISOString(),
};
const JPEG_BYTES = jpeg.encode({ width: 8, height: 8, data: Buffer.alloc(8 * 8 * 4, 90) }).data;

const toBinaryString = (bytes) => Buffer.from(bytes).toString('latin1');
const readExif = (bytes) => piexif.load(toBinaryString(bytes));

test('writes the capture time in local time', () => {
  const { Exif } = readExif(addExif(JPEG_BYTES, INFO));

  expect(Exif[piexif.ExifIFD.DateTimeOriginal]).toBe('2027:01:03 14:05:09');
});

test('writes the camera model', () => {
  expect(readExif(addExif(JPEG_BYTES, INFO))['0th'][piexif.ImageIFD.Model]).toBe('Lytro Illum');
});

test('writes no serial number', () => {
  expect(toBinaryString(addExif(JPEG_BYTES, INFO))).not.toContain(INFO.cameraSerial);
});

test('writes no capture time if the picture has none', () => {
  const { Exif } = readExif(addExif(JPEG_BYTES, { ...INFO, capturedAt: null }));

  expect(Exif[piexif.ExifIFD.DateTimeOriginal]).toBeUndefined();
});

test('replaces an EXIF segment that the encoder wrote', () => {
  const encoderOutput = addExif(JPEG_BYTES, { model: 'gen1' });

  expect(addExif(encoderOutput, INFO)).toEqual(addExif(JPEG_BYTES, INFO));
});

test('leaves the picture unchanged', () => {
  expect(jpeg.decode(addExif(JPEG_BYTES, INFO)).data).toEqual(jpeg.decode(JPEG_BYTES).data);
});
