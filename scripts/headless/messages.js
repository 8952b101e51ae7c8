// The wire format between Node and the page: the byte length of a JSON text as a little-endian
// u32, that text, and then the contents of its typed arrays.

const HEADER_BYTE_COUNT = 4;

/** Encodes JSON with typed arrays at any depth as a list of chunks, without copying the arrays. */
export function encodeMessage(message) {
  const chunks = [];
  let byteOffset = 0;

  // Not a JSON.stringify replacer: that would run after Buffer's toJSON has listed every byte.
  function extractArrays(value) {
    if (ArrayBuffer.isView(value)) {
      const start = byteOffset;
      chunks.push(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
      byteOffset += value.byteLength;
      return { typedArrayName: value[Symbol.toStringTag], start, end: byteOffset };
    }
    if (typeof value === 'number' && !Number.isFinite(value)) return { nonFinite: String(value) };
    if (value === null || typeof value !== 'object') return value;
    if (Array.isArray(value)) return value.map(extractArrays);
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, extractArrays(item)]),
    );
  }

  const jsonBytes = new TextEncoder().encode(JSON.stringify(extractArrays(message)));
  return [new Uint8Array(Uint32Array.of(jsonBytes.length).buffer), jsonBytes, ...chunks];
}

export function decodeMessage(arrayBuffer) {
  const jsonByteCount = new DataView(arrayBuffer).getUint32(0, true);
  const jsonBytes = new Uint8Array(arrayBuffer, HEADER_BYTE_COUNT, jsonByteCount);
  const payloadOffset = HEADER_BYTE_COUNT + jsonByteCount;
  return JSON.parse(new TextDecoder().decode(jsonBytes), (key, value) => {
    if (value?.nonFinite) return Number(value.nonFinite);
    if (!value?.typedArrayName) return value;
    const bytes = new Uint8Array(arrayBuffer, payloadOffset + value.start, value.end - value.start);
    if (value.typedArrayName === 'Uint8Array') return bytes;
    // Wider elements need an aligned buffer.
    return new globalThis[value.typedArrayName](bytes.slice().buffer);
  });
}
