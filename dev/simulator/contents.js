const RECORD_LENGTH = 128;
const RECORD_FIELD_OFFSETS = [0x00, 0x18, 0x1c, 0x20, 0x24, 0x28, 0x2c, 0x30, 0x60, 0x7c];

export function encodeUint32s(...values) {
  const buffer = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32LE(value, index * 4));
  return buffer;
}

export function encodeFloat(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeFloatLE(value);
  return buffer;
}

export function encodeTime(date) {
  const fields = date.toISOString().match(/\d+/g).map(Number);
  const buffer = Buffer.alloc(fields.length * 2);
  fields.forEach((field, index) => buffer.writeUInt16LE(field, index * 2));
  return buffer;
}

export function encodeHardwareInfo({ manufacturer, serial }) {
  const buffer = Buffer.alloc(0x284);
  buffer.write(manufacturer, 0x000);
  buffer.write(serial, 0x100);
  buffer.write('1.0a208', 0x180);
  buffer.write('v1.2.2', 0x200);
  return buffer;
}

function encodeRecord({ id, fileNumber, capturedAt, filePrefix = 'IMG_', orientation = 1 }) {
  const record = Buffer.alloc(RECORD_LENGTH);
  record.write('PHOTO', 0x00);
  record.write(filePrefix, 0x08, 8);
  record.writeUInt32LE(100, 0x10);
  record.writeUInt32LE(fileNumber, 0x14);
  record.write(id, 0x30, 48);
  record.write(capturedAt, 0x60, 28);
  record.writeUInt32LE(orientation, 0x7c);
  return record;
}

export function encodePictureList(pictures) {
  const fields = RECORD_FIELD_OFFSETS.flatMap((offset, index) => [index, offset]);
  const header = encodeUint32s(1, RECORD_LENGTH, RECORD_FIELD_OFFSETS.length, ...fields);
  return Buffer.concat([header, ...pictures.map(encodeRecord)]);
}

export function encodeEvent(name, argument) {
  return Buffer.from(`[${name}] ${argument}\r\n\0`);
}
