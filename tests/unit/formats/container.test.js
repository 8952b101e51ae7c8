import {
  computeSha1,
  createSection,
  encodeJson,
  writeContainer,
} from '../../../dev/scenes/container';
import {
  createByteSource,
  readPictureInfo,
  verifyOriginal,
} from '../../../modules/light-field/formats';
import { LIMITS } from '../../../modules/light-field/formats/limits';
import {
  createContainer,
  createLytroFiles,
  encodeText,
  readPictureBytes,
  verifyBytes,
} from '../../support/lytroFiles';

const FIRST_SECTION_OFFSET = 16;
const { containerBytes, rawBytes, metadata, pictureId } = createLytroFiles('gen1');
const sensorSection = createSection(rawBytes);

function invertByte(bytes, offset) {
  return bytes.map((byte, index) => (index === offset ? byte ^ 0xff : byte));
}

describe('an intact container', () => {
  test.each([
    ['gen1', 1],
    ['gen1', 2],
    ['gen2', 1],
    ['gen2', 2],
  ])('of %s with a version %d table yields its sensor data', async (model, tableVersion) => {
    const files = createLytroFiles(model, { tableVersion });

    expect(await verifyBytes(files.containerBytes)).toMatchObject({
      info: { model, pictureId: files.pictureId },
      sensorSha1: computeSha1(files.rawBytes),
      containerChunks: null,
    });
  });

  test.each([
    [['sensor', 'privateMetadata', 'metadata', 'table']],
    [['metadata', 'table', 'sensor', 'privateMetadata']],
  ])('may order its sections as %j', async (sectionOrder) => {
    const files = createLytroFiles('gen1', { sectionOrder });

    expect(await verifyBytes(files.containerBytes)).toEqual(await verifyBytes(containerBytes));
  });

  test('may hold its metadata inline', async () => {
    const privateMetadata = { camera: { serialNumber: 'A1' } };
    const frame = { metadata, privateMetadata, imageRef: sensorSection.ref };

    const { info } = await verifyBytes(createContainer(frame, [sensorSection]));

    expect(info).toMatchObject({ model: 'gen1', cameraSerial: 'A1' });
  });

  test('may hold an extra section that resembles frame metadata', async () => {
    const extraSection = createSection(encodeJson(createLytroFiles('gen2').metadata));
    const metadataSection = createSection(encodeJson(metadata));
    const frame = { metadataRef: metadataSection.ref, imageRef: sensorSection.ref };

    const { info } = await verifyBytes(
      createContainer(frame, [extraSection, sensorSection, metadataSection, extraSection]),
    );

    expect(info.model).toBe('gen1');
  });

  test('may lack its private metadata', async () => {
    const files = createLytroFiles('gen1', { sectionOrder: ['table', 'sensor', 'metadata'] });

    expect((await verifyBytes(files.containerBytes)).info.cameraSerial).toBeNull();
  });

  test('may lack the padding of its last section', async () => {
    const unpaddedLength = containerBytes.findLastIndex((byte) => byte !== 0) + 1;

    const { info } = await verifyBytes(containerBytes.subarray(0, unpaddedLength));

    expect(info.pictureId).toBe(pictureId);
  });

  test('may be followed by zero bytes', async () => {
    const { info } = await verifyBytes(Buffer.concat([containerBytes, Buffer.alloc(500)]));

    expect(info.pictureId).toBe(pictureId);
  });

  test('exposes its embedded preview', async () => {
    const preview = { bytes: encodeText('JPEG data'), width: 3, height: 2 };
    const files = createLytroFiles('gen2', { preview });

    const { previewJpeg } = await readPictureBytes(files.containerBytes);

    expect([...(await previewJpeg.readRange(0, previewJpeg.sizeBytes))]).toEqual([
      ...preview.bytes,
    ]);
  });

  test('has its sensor data hashed once', async () => {
    const hash = jest.fn(computeSha1);

    await verifyOriginal(createByteSource(containerBytes), { computeSha1: hash });

    expect(hash.mock.calls.filter(([bytes]) => bytes.length >= rawBytes.length)).toHaveLength(1);
  });

  test('yields its picture info without a read of the sensor data', async () => {
    const source = createByteSource(containerBytes);
    const readRange = jest.spyOn(source, 'readRange');

    await readPictureInfo(source);

    const readByteCount = readRange.mock.calls.reduce((sum, [, length]) => sum + length, 0);
    expect(readByteCount).toBeLessThanOrEqual(containerBytes.length - rawBytes.length);
  });
});

describe('a refused file', () => {
  test.each([
    ['is empty', 'notLytroFile', new Uint8Array()],
    ['is a JPEG', 'notLytroFile', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, ...new Uint8Array(200))],
    ['is a raw without metadata', 'notLytroFile', rawBytes],
    ['ends inside the file header', 'truncatedFile', containerBytes.subarray(0, 10)],
    ['ends inside a section header', 'truncatedFile', containerBytes.subarray(0, 50)],
    ['ends inside the sensor data', 'truncatedFile', containerBytes.subarray(0, 5000)],
    ['ends before its table', 'truncatedFile', writeContainer([sensorSection])],
    ['has a changed sensor byte', 'alteredFile', invertByte(containerBytes, 5000)],
    ['has a changed table byte', 'alteredFile', invertByte(containerBytes, 112)],
    ['has a changed signature', 'alteredFile', invertByte(containerBytes, FIRST_SECTION_OFFSET)],
    [
      'has a changed sensor hash',
      'alteredFile',
      invertByte(containerBytes, Buffer.from(containerBytes).lastIndexOf(sensorSection.ref) + 10),
    ],
    [
      'has a table that is not JSON',
      'invalidMetadata',
      writeContainer([createSection(encodeText('{ frames }'), 'LFM')]),
    ],
    [
      'lacks the metadata of its sensor data',
      'invalidMetadata',
      createContainer({ imageRef: sensorSection.ref }, [sensorSection]),
    ],
    ['references no sensor data', 'noLightFieldData', createContainer({ metadata }, [])],
  ])('that %s gets %s', async (_, code, bytes) => {
    await expect(verifyBytes(bytes)).rejects.toMatchObject({ name: 'LightFieldError', code });
  });

  test('that keeps the reference of absent sensor data gets noLightFieldData', async () => {
    const files = createLytroFiles('gen1', { sectionOrder: ['table', 'metadata'] });

    await expect(verifyBytes(files.containerBytes)).rejects.toMatchObject({
      code: 'noLightFieldData',
    });
  });

  test('whose sensor data has another size than its metadata gets invalidMetadata', async () => {
    const shortSection = createSection(rawBytes.subarray(3));
    const bytes = createContainer({ metadata, imageRef: shortSection.ref }, [shortSection]);

    await expect(verifyBytes(bytes)).rejects.toMatchObject({ code: 'invalidMetadata' });
  });
});

describe('limits', () => {
  test('an oversized file is refused after a read of its signature', async () => {
    const source = { ...createByteSource(containerBytes), sizeBytes: LIMITS.fileBytes + 1 };
    const readRange = jest.spyOn(source, 'readRange');

    await expect(verifyOriginal(source, { computeSha1 })).rejects.toMatchObject({
      code: 'limitExceeded',
    });

    expect(readRange.mock.calls).toEqual([[0, 8]]);
  });

  test('too many sections are refused', async () => {
    const sections = Array(LIMITS.sectionCount + 1).fill(createSection(new Uint8Array()));

    await expect(verifyBytes(writeContainer(sections))).rejects.toMatchObject({
      code: 'limitExceeded',
    });
  });

  test('an oversized table is refused', async () => {
    const bytes = createContainer({ comment: 'x'.repeat(LIMITS.metadataBytes) }, []);

    await expect(verifyBytes(bytes)).rejects.toMatchObject({ code: 'limitExceeded' });
  });
});
