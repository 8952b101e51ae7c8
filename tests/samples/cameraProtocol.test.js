import { createEventParser } from '../../camera/eventMessages';
import { parsePictureList } from '../../camera/pictureList';
import { computeSha1 } from '../../dev/scenes/container';
import { encodeEvent, encodePictureList } from '../../dev/simulator/contents';
import {
  createByteSource,
  readMetadataSummary,
  readPicture,
  verifyOriginal,
} from '../../modules/light-field/formats';
import { readSample } from '../support/samples';
import { downloadBytes, setUpSimulatedCameras } from '../support/simulatedCamera';

const { connectCamera } = setUpSimulatedCameras();

function readCapturedIds() {
  return Buffer.from(readSample('protocol/gen1-new-picture-ids.txt')).toString().trim().split('\n');
}

test('parses the 8 records of a captured picture list', () => {
  const pictures = [...parsePictureList(readSample('protocol/gen1-picture-list.bin')).values()];

  expect(pictures).toHaveLength(8);
  expect(pictures[0]).toMatchObject({
    id: expect.stringMatching(/^sha1-66b7b07d[0-9a-f]{32}$/),
    directory: '100PHOTO',
    name: 'IMG_0001',
    capturedAt: '2026-01-30T16:57:15.000Z',
    orientation: 1,
  });
});

test('the simulator writes the header of the captured picture list', () => {
  const capturedHeader = readSample('protocol/gen1-picture-list.bin').subarray(0, 92);

  expect(encodePictureList([])).toEqual(Buffer.from(capturedHeader));
});

test('parses events with each of the 63 captured picture IDs', () => {
  const ids = readCapturedIds();
  const stream = Buffer.concat(ids.map((id) => encodeEvent('NewPictureAvailable', id)));

  expect(ids).toHaveLength(63);
  expect(createEventParser()(stream).map(({ argument }) => argument)).toEqual(ids);
});

test('finds the announced picture ID in the captured .TXT file', () => {
  const { pictureId } = readMetadataSummary(readSample('protocol/gen1-picture-metadata.json'));

  expect(pictureId).toBe(readCapturedIds()[0]);
});

test.each([
  ['gen1-tea.lfr', 'gen1'],
  ['gen1-road.lfr', 'gen1'],
  ['gen2-dinosaurs.lfr.gz', 'gen2'],
])('the sensor bytes of %s arrive identical over TCP', async (fileName, model) => {
  const fileBytes = readSample(`camera/raw/${fileName}`);
  const { sensor } = await readPicture(createByteSource(fileBytes));
  const photo = { id: `sha1-${'a'.repeat(40)}`, capturedAt: '', readBytes: async () => fileBytes };
  const { camera } = await connectCamera({ model, loadRoll: async () => [photo] });

  const { bytes, metadataBytes } = await downloadBytes(camera, photo.id);

  expect(
    await verifyOriginal(createByteSource(bytes), { metadataBytes, computeSha1 }),
  ).toHaveProperty('sensorSha1', computeSha1(await sensor.readRange(0, sensor.sizeBytes)));
});
