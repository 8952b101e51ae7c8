import { computeSha1, createSection, encodeJson, writeContainer } from '../../dev/scenes/container';
import { createSensor } from '../../dev/scenes/sensor';
import { writeLytroFile } from '../../dev/scenes/writeLytroFile';
import { createByteSource, readPicture, verifyOriginal } from '../../modules/light-field/formats';

/** The files of a 96 x 64 sensor that holds a ramp: enough for parsers, and instant to write. */
export function createLytroFiles(model, options) {
  const sensor = createSensor(model, { width: 96, height: 64 });
  const values = new Uint16Array(sensor.width * sensor.height).map((_, index) => index % 1021);
  return writeLytroFile(sensor, values, options);
}

/** A container of `sections` whose version 2 table has one `frame`. */
export function createContainer(frame, sections) {
  return writeContainer([createSection(encodeJson({ frames: [{ frame }] }), 'LFM'), ...sections]);
}

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

export function verifyBytes(bytes, metadataBytes) {
  return verifyOriginal(createByteSource(bytes), { metadataBytes, computeSha1 });
}

export function readPictureBytes(bytes) {
  return readPicture(createByteSource(bytes));
}

/** Assigns `value` at a list of keys. JSON omits a key whose value is undefined. */
export function setAtPath(object, keys, value) {
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], object);
  parent[keys.at(-1)] = value;
}

/** Reads a picture whose metadata has `value` at the dotted `path`. */
export function readEditedPicture(model, path, value) {
  const editMetadata = (metadata) => setAtPath(metadata, path.split('.'), value);
  return readPictureBytes(createLytroFiles(model, { editMetadata }).containerBytes);
}
