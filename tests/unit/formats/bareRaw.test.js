import { computeSha1, encodeJson } from '../../../dev/scenes/container';
import {
  createByteSource,
  identifyFile,
  readMetadataSummary,
} from '../../../modules/light-field/formats';
import { createLytroFiles, encodeText, verifyBytes } from '../../support/lytroFiles';

const { containerBytes, rawBytes, metadataBytes, metadata, pictureId } = createLytroFiles('gen1');
const metadataText = JSON.stringify(JSON.parse(Buffer.from(metadataBytes).toString()), null, '\t');

const METADATA_VARIANTS = [
  ['a byte-order mark', `\ufeff${metadataText}`],
  ['CRLF line endings', metadataText.replaceAll('\n', '\r\n')],
  ['leading blank lines', `\n\n${metadataText}`],
  ['trailing NULs', `${metadataText}\0\0\0`],
  ['a trailing checksum', `${metadataText}\nsha1-${'0'.repeat(40)}`],
];

describe.each(['gen1', 'gen2'])('a bare %s raw', (model) => {
  const files = createLytroFiles(model);

  test('with its .TXT has the same identity as its container', async () => {
    const { info, sensorSha1 } = await verifyBytes(files.rawBytes, files.metadataBytes);

    expect(await verifyBytes(files.containerBytes)).toMatchObject({ info, sensorSha1 });
  });

  test.each([
    ['.TXT', files.metadataBytes],
    ['splitter .json', encodeJson(files.metadata)],
  ])('with its %s is assembled into a container that imports again', async (_, bytes) => {
    const { info, sensorSha1, containerChunks } = await verifyBytes(files.rawBytes, bytes);

    expect(await verifyBytes(Buffer.concat(containerChunks))).toEqual({
      info,
      sensorSha1,
      containerChunks: null,
    });
  });
});

test('a splitter .json gives no serial and no picture ID', async () => {
  const { info } = await verifyBytes(rawBytes, encodeJson(metadata));

  expect(info).toMatchObject({ cameraSerial: null, pictureId: null });
});

test.each(METADATA_VARIANTS)('reads metadata with %s', async (_, text) => {
  const { info } = await verifyBytes(rawBytes, encodeText(text));

  expect(info).toEqual((await verifyBytes(containerBytes)).info);
});

test('ignores a metadata file that accompanies a container', async () => {
  const result = await verifyBytes(containerBytes, createLytroFiles('gen2').metadataBytes);

  expect(result).toMatchObject({ info: { model: 'gen1' }, containerChunks: null });
});

test.each([
  ['shorter than its metadata describes', 'truncatedFile', rawBytes.subarray(1), metadataText],
  ['longer than its metadata describes', 'invalidMetadata', new Uint8Array(20_000), metadataText],
  ['with truncated metadata', 'invalidMetadata', rawBytes, metadataText.slice(0, 900)],
  ['with empty metadata', 'invalidMetadata', rawBytes, ''],
  ['with unrelated JSON', 'invalidMetadata', rawBytes, '{ "name": "notes" }'],
  [
    'whose metadata declares another hash',
    'alteredFile',
    rawBytes,
    metadataText.replace('unknown', `sha1-${computeSha1('other')}`),
  ],
])('refuses a raw %s with %s', async (_, code, bytes, text) => {
  await expect(verifyBytes(bytes, encodeText(text))).rejects.toMatchObject({ code });
});

test('readMetadataSummary gives the picture ID', () => {
  expect(readMetadataSummary(metadataBytes)).toEqual({ pictureId });
});

test('readMetadataSummary refuses a picture that cannot be developed', () => {
  const bytes = encodeText(metadataText.replace('"mla"', '"other"'));

  expect(() => readMetadataSummary(bytes)).toThrow(/devices\.mla/);
});

describe('identifyFile', () => {
  test.each([
    ['a container', 'container', containerBytes],
    ['a .TXT', 'metadata', metadataBytes],
    ['a splitter .json', 'metadata', encodeJson(metadata)],
    ['a raw', 'other', rawBytes],
    ['a raw that starts with a brace', 'other', Uint8Array.of(0x7b, 0x22, ...rawBytes)],
    ['an empty file', 'other', new Uint8Array()],
  ])('classifies %s as %s', async (_, expected, bytes) => {
    expect(await identifyFile(createByteSource(bytes))).toBe(expected);
  });

  test.each(METADATA_VARIANTS)('recognises metadata with %s', async (_, text) => {
    expect(await identifyFile(createByteSource(encodeText(text)))).toBe('metadata');
  });
});
