const textDecoder = new TextDecoder();

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function decodeText(bytes) {
  return textDecoder.decode(bytes);
}

/** Decodes the text before the first NUL in `byteLength` bytes at `offset`. */
export function readString(bytes, offset = 0, byteLength = bytes.length) {
  const field = bytes.subarray(offset, offset + byteLength);
  const nulIndex = field.indexOf(0);
  return decodeText(nulIndex === -1 ? field : field.subarray(0, nulIndex));
}

export function hasBytesAt(bytes, offset, expectedBytes) {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}
