/** Encodes a linear intensity as an sRGB byte, clipping it to [0, 1]. */
function encodeSrgb(linear) {
  const clipped = Math.min(1, Math.max(0, linear));
  const encoded = clipped <= 0.0031308 ? 12.92 * clipped : 1.055 * clipped ** (1 / 2.4) - 0.055;
  return Math.round(255 * encoded);
}

/** Builds an RGBA image from `getColor(x, y)`, which returns linear sRGB. */
export function createSrgbImage(width, height, getColor) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let index = 0; index < width * height; index += 1) {
    const color = getColor(index % width, Math.floor(index / width));
    for (let channel = 0; channel < 3; channel += 1) {
      data[index * 4 + channel] = encodeSrgb(color[channel]);
    }
  }
  return { width, height, data };
}
