// A raw picture is `{ frame, rawBytes }`: what the scenarios in this directory develop.

import { createByteSource, readPicture } from '../../../modules/light-field/formats';
import { readAllBytes } from '../../../modules/light-field/formats/byteSource';
import { parseFrame } from '../../../modules/light-field/formats/frame';
import { generateLightField } from '../lightFields';

export async function readRawPicture(containerBytes) {
  const { frame, sensor } = await readPicture(createByteSource(containerBytes));
  return { frame, rawBytes: await readAllBytes(sensor) };
}

/** Also has the true `sensor` and its `values`. */
export function generateRawPicture(options) {
  const { metadata, rawBytes, sensor, values } = generateLightField(options);
  return { frame: parseFrame(metadata), rawBytes, sensor, values };
}
