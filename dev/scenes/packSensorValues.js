function packTwelveBits(values) {
  const bytes = new Uint8Array((values.length * 3) / 2);
  for (let index = 0, offset = 0; index < values.length; index += 2, offset += 3) {
    bytes[offset] = values[index] >> 4;
    bytes[offset + 1] = ((values[index] & 15) << 4) | (values[index + 1] >> 8);
    bytes[offset + 2] = values[index + 1] & 255;
  }
  return bytes;
}

function packTenBits(values) {
  const bytes = new Uint8Array((values.length * 5) / 4);
  for (let index = 0, offset = 0; index < values.length; index += 4, offset += 5) {
    for (let position = 0; position < 4; position += 1) {
      bytes[offset + position] = values[index + position] >> 2;
      bytes[offset + 4] |= (values[index + position] & 3) << (2 * position);
    }
  }
  return bytes;
}

/** Packs row-major sensor values into the bytes of a `.RAW` file. */
export function packSensorValues({ width, height, bitsPerPixel }, values) {
  if (width % 4 !== 0) throw new RangeError(`width must be a multiple of 4; received ${width}`);
  if (values.length !== width * height) {
    throw new RangeError(`Expected ${width * height} sensor values; received ${values.length}`);
  }
  return bitsPerPixel === 12 ? packTwelveBits(values) : packTenBits(values);
}
