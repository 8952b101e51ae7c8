import jpeg from 'jpeg-js';

const JPEG_QUALITY = 88;

/** Encodes an RGBA image as the `preview` option of `writeLytroFile`. */
export function encodePreview(image) {
  const bytes = new Uint8Array(jpeg.encode(image, JPEG_QUALITY).data);
  return { bytes, width: image.width, height: image.height };
}
