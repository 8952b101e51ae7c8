import { AppError } from '../utils/AppError';
import { createDataView, readString } from './bytes';

export const MAX_ROLL_LENGTH = 50_000;

const FIXED_HEADER_BYTES = 12;
const FIELD_ENTRY_BYTES = 8;
const FIELDS = {
  path: { index: 0, byteLength: 24 },
  pictureId: { index: 7, byteLength: 48 },
  capturedAt: { index: 8, byteLength: 28 },
  orientation: { index: 9, byteLength: 4 },
};
const PATH_OFFSETS = { directorySuffix: 0, filePrefix: 8, directoryNumber: 16, fileNumber: 20 };
const NAME_BYTES = 8;
const NAME_PATTERN = /^\w+$/;
const PICTURE_ID_PATTERN = /^[\w-]*$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?/;

function assertValid(isValid, message) {
  if (!isValid) throw new AppError('incompleteRoll', `Invalid picture list: ${message}`);
}

/** Returns the offset within a record of each field of FIELDS that the header declares. */
function readFieldOffsets(view, headerBytes, recordBytes) {
  const fieldOffsets = {};
  for (let offset = FIXED_HEADER_BYTES; offset < headerBytes; offset += FIELD_ENTRY_BYTES) {
    const fieldIndex = view.getUint32(offset, true);
    const name = Object.keys(FIELDS).find((key) => FIELDS[key].index === fieldIndex);
    if (!name) continue;
    fieldOffsets[name] = view.getUint32(offset + 4, true);
    assertValid(
      fieldOffsets[name] + FIELDS[name].byteLength <= recordBytes,
      `field ${name} at offset ${fieldOffsets[name]} exceeds the ${recordBytes}-byte record`,
    );
  }
  assertValid('path' in fieldOffsets, 'the header declares no path field');
  return fieldOffsets;
}

function parseHeader(bytes) {
  assertValid(bytes.length >= FIXED_HEADER_BYTES, `${bytes.length} bytes hold no header`);
  const view = createDataView(bytes);
  const recordBytes = view.getUint32(4, true);
  const headerBytes = FIXED_HEADER_BYTES + FIELD_ENTRY_BYTES * view.getUint32(8, true);
  const recordCount = (bytes.length - headerBytes) / recordBytes;
  assertValid(
    Number.isInteger(recordCount) && recordCount >= 0,
    `${bytes.length} bytes are not a ${headerBytes}-byte header and ${recordBytes}-byte records`,
  );
  if (recordCount > MAX_ROLL_LENGTH) {
    throw new AppError('rollTooLong', `${recordCount} pictures exceed ${MAX_ROLL_LENGTH}`);
  }
  const fieldOffsets = readFieldOffsets(view, headerBytes, recordBytes);
  return { headerBytes, recordBytes, fieldOffsets };
}

function parsePath(field) {
  const readName = (offset) => {
    const name = readString(field, offset, NAME_BYTES);
    assertValid(NAME_PATTERN.test(name), `name ${JSON.stringify(name)} is not alphanumeric`);
    return name;
  };
  const readNumber = (offset, digitCount) =>
    String(createDataView(field).getUint32(offset, true)).padStart(digitCount, '0');

  return {
    directory: readNumber(PATH_OFFSETS.directoryNumber, 3) + readName(PATH_OFFSETS.directorySuffix),
    name: readName(PATH_OFFSETS.filePrefix) + readNumber(PATH_OFFSETS.fileNumber, 4),
  };
}

/** The camera's clock is in UTC. A missing or invalid time becomes the Unix epoch. */
function parseTimestamp(text) {
  const match = TIMESTAMP_PATTERN.exec(text);
  return new Date((match && Date.parse(`${match[0]}Z`)) || 0).toISOString();
}

function parseRecord(record, fieldOffsets) {
  // A field that this firmware lacks reads as zeros.
  const getField = (name) =>
    name in fieldOffsets
      ? record.subarray(fieldOffsets[name], fieldOffsets[name] + FIELDS[name].byteLength)
      : new Uint8Array(FIELDS[name].byteLength);

  const { directory, name } = parsePath(getField('path'));
  const capturedAt = parseTimestamp(readString(getField('capturedAt')));
  const pictureId = readString(getField('pictureId'));
  assertValid(PICTURE_ID_PATTERN.test(pictureId), `picture ID is ${JSON.stringify(pictureId)}`);
  return {
    // File numbers repeat across cards, so a picture without an ID is also keyed by its time.
    id: pictureId || `${directory}-${name}-${Date.parse(capturedAt)}`,
    pictureId,
    directory,
    name,
    capturedAt,
    orientation: createDataView(getField('orientation')).getUint32(0, true),
  };
}

/** Parses a complete picture list into a Map by ID. Throws incompleteRoll or rollTooLong. */
export function parsePictureList(bytes) {
  const { headerBytes, recordBytes, fieldOffsets } = parseHeader(bytes);
  const pictures = new Map();
  for (let offset = headerBytes; offset < bytes.length; offset += recordBytes) {
    const picture = parseRecord(bytes.subarray(offset, offset + recordBytes), fieldOffsets);
    pictures.set(picture.id, picture);
  }
  return pictures;
}
