import { createHash } from 'node:crypto';

const FILE_HEADER_BYTES = 16;
const SECTION_HEADER_BYTES = 96;
const ALIGNMENT_BYTES = 16;

export function computeSha1(bytes) {
  return createHash('sha1').update(bytes).digest('hex');
}

export function encodeJson(value) {
  return Uint8Array.from(Buffer.from(JSON.stringify(value)));
}

/** Creates a section of `type` LFC (data) or LFM (table of contents); `ref` is its hash. */
export function createSection(payload, type = 'LFC') {
  return { type, payload, ref: `sha1-${computeSha1(payload)}` };
}

export function getPaddedLength(byteLength) {
  return Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

function createHeader(type, byteLength) {
  const header = Buffer.alloc(byteLength);
  header.write(`\x89${type}\r\n\x1a\n`, 'latin1');
  return header;
}

function encodeSection({ type, payload, ref }) {
  const header = createHeader(type, SECTION_HEADER_BYTES);
  header.writeUInt32BE(payload.length, 12);
  header.write(ref, 16, 'latin1');
  return [header, payload, Buffer.alloc(getPaddedLength(payload.length) - payload.length)];
}

/** Concatenates `sections`, in order, to the bytes of an `.lfp` or `.lfr` file. */
export function writeContainer(sections) {
  const fileHeader = createHeader('LFP', FILE_HEADER_BYTES);
  fileHeader.writeUInt32BE(1, 8);
  const file = Buffer.concat([fileHeader, ...sections.flatMap(encodeSection)]);
  return new Uint8Array(file);
}
