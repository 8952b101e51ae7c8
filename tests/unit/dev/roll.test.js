import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import jpeg from 'jpeg-js';

import { createDirectoryRollLoader } from '../../../dev/roll/directoryRoll';
import { createRollResponse } from '../../../dev/roll/rollResponse';
import { createByteSource, readPictureInfo } from '../../../modules/light-field/formats';
import { getPixel } from '../../support/rendering/imageMetrics';
import { createSmallPhoto, loadSmallRoll, SMALL_SCENE } from '../../support/smallRoll';

describe('CAMERA_ROLL_DIRECTORY', () => {
  const gen1Photo = createSmallPhoto('gen1');
  const gen2Photo = createSmallPhoto('gen2', { preview: undefined });
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'refocal-roll-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function loadRollOfFiles(model, bytesByName) {
    for (const [name, bytes] of Object.entries(bytesByName)) {
      writeFileSync(path.join(directory, name), bytes);
    }
    return createDirectoryRollLoader(directory)(model);
  }

  test('lists only the files of the requested model, in any letter case', async () => {
    const files = { 'a.lfp': gen1Photo.containerBytes, 'B.LFR': gen2Photo.containerBytes };

    expect(await loadRollOfFiles('gen2', files)).toMatchObject([
      { name: 'B', id: gen2Photo.pictureId },
    ]);
  });

  test('serves a gzipped file decompressed', async () => {
    const [photo] = await loadRollOfFiles('gen1', {
      'a.lfr.gz': gzipSync(gen1Photo.containerBytes),
    });

    expect(Buffer.compare(await photo.readBytes(), gen1Photo.containerBytes)).toBe(0);
  });

  test('serves a raw and its metadata as one container', async () => {
    const files = { 'a.RAW': gen1Photo.rawBytes, 'a.TXT': gen1Photo.metadataBytes };

    const [photo] = await loadRollOfFiles('gen1', files);

    const info = await readPictureInfo(createByteSource(await photo.readBytes()));
    expect(info.pictureId).toBe(gen1Photo.pictureId);
  });

  test('lists a file that cannot be developed', async () => {
    const files = { 'truncated.lfp': gen1Photo.containerBytes.subarray(0, 1000) };

    expect(await loadRollOfFiles('gen1', files)).toMatchObject([{ sizeBytes: 1000 }]);
  });

  test.each([
    ['gen1', gen1Photo],
    ['gen2', gen2Photo],
  ])('develops a thumbnail for a %s file without a preview', async (model, { containerBytes }) => {
    const [photo] = await loadRollOfFiles(model, { 'a.lfr': containerBytes });

    const thumbnail = jpeg.decode((await photo.readThumb()).bytes);

    const [red, green, blue] = getPixel(thumbnail, SMALL_SCENE.subject.point);
    expect(red).toBeGreaterThan(green + 20);
    expect(green).toBeGreaterThan(blue + 20);
  });
});

test.each([
  'listing?model=gen3',
  'listing?model=gen1&shotCount=1e9',
  'file?model=gen1&index=5',
  'file?model=gen1&index=../package.json',
  'unknown?model=gen1&index=0',
])('the roll server answers %s with status 404', async (request) => {
  const url = new URL(`http://127.0.0.1/camera-roll/${request}`);

  expect(await createRollResponse(loadSmallRoll, url)).toMatchObject({ status: 404 });
});
