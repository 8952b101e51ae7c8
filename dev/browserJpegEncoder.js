/** Stands in for the phone's `encodeJpeg`: expo-gl's web snapshot ignores framebuffer and format. */
export async function encodeJpegInBrowser(gpu, texture, quality) {
  const { width, height } = texture;
  const pixels = new Uint8ClampedArray((await gpu.download(texture)).buffer);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.putImageData(new ImageData(pixels, width, height), 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}
