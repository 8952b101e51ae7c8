import {
  computeSha1,
  createSection,
  encodeJson,
  getPaddedLength,
  writeContainer,
} from './container';
import { createFrameMetadata } from './frameMetadata';
import { packSensorValues } from './packSensorValues';

const DEFAULT_OPTIONS = {
  capturedAt: '2027-01-03T15:04:05.000Z',
  orientation: 1,
  iso: 160,
  shutterSeconds: 1 / 125,
  focalLengthMm: 18,
  fNumber: 2,
  exposureStops: 0,
  infinityLambda: 12,
  captureLambda: -4,
  editMetadata: () => {},
};

export const SERIALS = { gen1: 'A500000001', gen2: 'B5500000002' };

const MODEL_OPTIONS = {
  gen1: {
    serial: SERIALS.gen1,
    tableVersion: 1,
    sectionOrder: ['table', 'sensor', 'metadata', 'privateMetadata', 'preview'],
  },
  gen2: {
    serial: SERIALS.gen2,
    tableVersion: 2,
    sectionOrder: ['metadata', 'privateMetadata', 'preview', 'sensor', 'table'],
  },
};

const FRAME_FLAGS = { darkFrame: false, modulationFrame: false };

function createVersion1Table(frame, pictureId) {
  return {
    picture: {
      frameArray: [{ frame, parameters: { vendorContent: { 'com.lytro.tags': FRAME_FLAGS } } }],
      viewArray: [],
      accelerationArray: [],
      derivationArray: [pictureId],
    },
    thumbnailArray: [],
    version: { major: 1, minor: 0 },
  };
}

function createVersion2Table(frame, pictureId, thumbnails) {
  return {
    schema: 'http://schema.lytro.com/lfp/picture/2.1.4/picture_schema.json',
    derivations: [pictureId],
    frames: [{ frame, assignedProperties: FRAME_FLAGS, accelerations: [] }],
    thumbnails,
    views: [],
  };
}

/**
 * Encodes row-major sensor `values` as the files that a camera writes.
 *
 * `options` replaces any default above, and may add `pictureId` and `preview`
 * (`{ bytes, width, height }` of a JPEG). `exposureStops` is the gain that development must apply.
 * `editMetadata(metadata)` may change the frame metadata in place before it is written.
 *
 * Returns `rawBytes` (the `.RAW`), `metadataBytes` (the `.TXT`), `containerBytes` (the `.lfp` or
 * `.lfr`), the frame `metadata` and `pictureId`.
 */
export function writeLytroFile(sensor, values, options = {}) {
  return writeFiles(sensor, packSensorValues(sensor, values), options);
}

/** Returns the length of the container that `writeLytroFile` writes for any sensor values. */
export function getContainerSize(sensor, options) {
  const rawLength = (sensor.width * sensor.height * sensor.bitsPerPixel) / 8;
  const { containerBytes } = writeFiles(sensor, new Uint8Array(0), options);
  return containerBytes.length + getPaddedLength(rawLength);
}

function writeFiles(sensor, rawBytes, options) {
  const capture = { ...DEFAULT_OPTIONS, ...MODEL_OPTIONS[sensor.model], ...options };
  const { preview, serial, capturedAt } = capture;
  const metadata = createFrameMetadata(sensor, capture);
  capture.editMetadata(metadata);
  const privateMetadata = { camera: { serialNumber: serial } };

  const sections = {
    sensor: createSection(rawBytes),
    metadata: createSection(encodeJson(metadata)),
    privateMetadata: createSection(encodeJson(privateMetadata)),
    preview: preview && createSection(preview.bytes),
  };
  // As on a camera, the picture ID has the form of a hash but is not the hash of any section.
  const pictureId = capture.pictureId ?? `sha1-${computeSha1(sections.sensor.ref + capturedAt)}`;
  const frame = {
    imageRef: sections.sensor.ref,
    metadataRef: sections.metadata.ref,
    privateMetadataRef: sections.privateMetadata.ref,
  };
  const thumbnails = preview ? [describePreview(preview, sections.preview.ref)] : [];
  const createTable = capture.tableVersion === 1 ? createVersion1Table : createVersion2Table;
  sections.table = createSection(encodeJson(createTable(frame, pictureId, thumbnails)), 'LFM');

  const inlineFrame = { metadata, privateMetadata, imageRef: 'unknown' };
  return {
    rawBytes,
    metadataBytes: encodeJson({ master: createVersion1Table(inlineFrame, pictureId) }),
    containerBytes: writeContainer(capture.sectionOrder.flatMap((name) => sections[name] ?? [])),
    metadata,
    pictureId,
  };
}

function describePreview({ width, height }, imageRef) {
  return { imageRef, width, height, representation: 'jpeg', colorSpace: 'sRGB' };
}
