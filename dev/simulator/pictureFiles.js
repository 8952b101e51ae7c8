import jpeg from 'jpeg-js';

const THUMBNAIL_SIDE = 128;
const FILE_HEADER_LENGTH = 16;
const SECTION_HEADER_LENGTH = 96;
const SECTION_ALIGNMENT = 16;

/** Returns a container's payloads by reference, and its table of contents. */
function readSections(container) {
  const payloads = {};
  let table = null;
  let offset = FILE_HEADER_LENGTH;
  while (offset + SECTION_HEADER_LENGTH <= container.length) {
    const start = offset + SECTION_HEADER_LENGTH;
    const payload = container.subarray(start, start + container.readUInt32BE(offset + 12));
    payloads[container.toString('latin1', offset + 16, offset + 61)] = payload;
    if (container.toString('latin1', offset + 1, offset + 4) === 'LFM') table = JSON.parse(payload);
    offset = start + Math.ceil(payload.length / SECTION_ALIGNMENT) * SECTION_ALIGNMENT;
  }
  return { payloads, table };
}

/** Splits a container into the two files that a gen1 camera stores. */
function splitContainer(container, pictureId) {
  const { payloads, table } = readSections(container);
  const references = (table.frames ?? table.picture.frameArray)[0].frame;
  const frame = {
    metadata: JSON.parse(payloads[references.metadataRef]),
    privateMetadata: JSON.parse(payloads[references.privateMetadataRef] ?? '{}'),
    imageRef: 'unknown',
  };
  const master = { picture: { frameArray: [{ frame }], derivationArray: [pictureId] } };
  return { RAW: payloads[references.imageRef], TXT: Buffer.from(JSON.stringify({ master })) };
}

function encodeYuy2Thumbnail(jpegBytes) {
  const { data, width, height } = jpeg.decode(jpegBytes);
  const yuy2 = new Uint8ClampedArray(THUMBNAIL_SIDE * THUMBNAIL_SIDE * 2);
  for (let index = 0; index < THUMBNAIL_SIDE * THUMBNAIL_SIDE; index += 1) {
    const column = Math.floor(((index % THUMBNAIL_SIDE) * width) / THUMBNAIL_SIDE);
    const row = Math.floor((Math.floor(index / THUMBNAIL_SIDE) * height) / THUMBNAIL_SIDE);
    const offset = (row * width + column) * 4;
    const [red, green, blue] = [data[offset], data[offset + 1], data[offset + 2]];
    const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    yuy2[index * 2] = luma;
    yuy2[index * 2 + 1] = 128 + (index % 2 === 0 ? (blue - luma) / 1.772 : (red - luma) / 1.402);
  }
  return Buffer.from(yuy2);
}

async function readOriginalFiles(model, picture) {
  const container = Buffer.from(await picture.readBytes());
  return model === 'gen1' ? splitContainer(container, picture.id) : { LFR: container };
}

/** Reads a roll entry's file by its extension. Resolves to undefined if `model` has no such file. */
export async function readPictureFile(model, picture, extension) {
  if (extension !== '128') return (await readOriginalFiles(model, picture))[extension];
  const { bytes } = await picture.readThumb();
  return model === 'gen1' ? encodeYuy2Thumbnail(bytes) : Buffer.from(bytes);
}
