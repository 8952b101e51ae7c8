import { GifReader } from 'omggif';

const MS_PER_DELAY_UNIT = 10;

/**
 * Decodes a GIF with omggif, which shares no code with the app's encoder. Each frame is an RGBA
 * image, `{ width, height, data }`, with its `delayMs` and `hasLocalPalette`.
 */
export function decodeGif(bytes) {
  const reader = new GifReader(bytes);
  const { width, height } = reader;
  const frames = Array.from({ length: reader.numFrames() }, (_, index) => {
    const data = new Uint8Array(width * height * 4);
    reader.decodeAndBlitFrameRGBA(index, data);
    const { delay, has_local_palette: hasLocalPalette } = reader.frameInfo(index);
    return { width, height, data, delayMs: delay * MS_PER_DELAY_UNIT, hasLocalPalette };
  });
  return {
    width,
    height,
    frames,
    loopsForever: reader.loopCount() === 0,
    durationMs: frames.reduce((sum, { delayMs }) => sum + delayMs, 0),
  };
}

export function areFramesIdentical(first, second) {
  return Buffer.compare(first.data, second.data) === 0;
}
