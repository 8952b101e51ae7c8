import { computeSha1 } from '../../dev/scenes/container';
import {
  createEditedRollLoader,
  downloadBytes,
  setUpSimulatedCameras,
  waitForEvent,
} from '../support/simulatedCamera';
import { createSmallPhoto, loadSmallRoll } from '../support/smallRoll';

const { connectCamera } = setUpSimulatedCameras();

const FIRST_RAW_SHA1 = computeSha1(createSmallPhoto('gen1').rawBytes);

/** Returns an `onProgress` that calls `action` once, after the first chunk. */
function callAfterFirstChunk(action) {
  return jest.fn().mockImplementationOnce(jest.fn()).mockImplementationOnce(action);
}

describe('the picture list', () => {
  test.each([1, 7, 29])('is reassembled from %i-byte segments', async (segmentBytes) => {
    const { camera, photos } = await connectCamera({ segmentBytes });

    expect(await camera.listRoll()).toMatchObject(photos.map(({ id }) => ({ id })));
  });

  test('is an empty roll if it has a header and no records', async () => {
    const { camera } = await connectCamera({ loadRoll: async () => [] });

    expect(await camera.listRoll()).toEqual([]);
  });

  test('is requested twice before no content counts as ambiguous', async () => {
    const { camera, getRequests } = await connectCamera({ listFault: 'empty' });

    await expect(camera.listRoll()).rejects.toMatchObject({ code: 'ambiguousRoll' });
    expect(getRequests('loadPictureList')).toHaveLength(2);
  });

  test.each([
    ['the roll is erased', (controls) => controls.eraseRoll()],
    ['the last picture is deleted', (controls) => controls.deletePhoto(controls.getRoll()[0].id)],
  ])('is an empty roll if it has no content after %s', async (_, deletePictures) => {
    const loadRoll = async (model) => (await loadSmallRoll(model)).slice(0, 1);
    const { camera, controls } = await connectCamera({ loadRoll });
    await camera.listRoll();
    controls.configure({ listFault: 'empty' });

    deletePictures(controls);
    await waitForEvent(camera.onPhotoDeleted);

    expect(await camera.listRoll()).toEqual([]);
  });

  test('is not requested again for each picture after a failure', async () => {
    const { camera, photos, getRequests } = await connectCamera({ listFault: 'truncated' });

    for (const { id } of photos) {
      await expect(camera.getThumb(id)).rejects.toMatchObject({ code: 'incompleteRoll' });
    }

    expect(getRequests('loadPictureList')).toHaveLength(1);
  });

  test('is refused without a read if it exceeds 50,000 records', async () => {
    const { camera, controls, getRequests } = await connectCamera();
    controls.configure({ reportedSize: 92 + 128 * 50_001 });

    await expect(camera.listRoll()).rejects.toMatchObject({ code: 'rollTooLong' });
    expect(getRequests().at(-1).name).toBe('querySize');
  });
});

describe('a download', () => {
  test('reads 64 KiB chunks and never past the end', async () => {
    const { camera, photos, getRequests } = await connectCamera();

    await downloadBytes(camera, photos[0].id);

    expect(getRequests('read').filter(({ length }) => length > 10_000)).toMatchObject([
      { offset: 0, length: 65_536 },
      { offset: 65_536, length: 86_400 - 65_536 },
    ]);
  });

  test('advances by the bytes received when reads are short and fragmented', async () => {
    const { camera, photos } = await connectCamera({ maxReadBytes: 4_001, segmentBytes: 999 });

    expect(computeSha1((await downloadBytes(camera, photos[0].id)).bytes)).toBe(FIRST_RAW_SHA1);
  });

  test('stays intact when the picture list is read between two chunks', async () => {
    const { camera, photos, getRequests } = await connectCamera();
    const onProgress = callAfterFirstChunk(() => camera.listRoll());

    const { bytes } = await downloadBytes(camera, photos[0].id, { onProgress });

    expect(getRequests('loadPictureList')).toHaveLength(2);
    expect(computeSha1(bytes)).toBe(FIRST_RAW_SHA1);
  });

  test('overtakes queued thumbnails', async () => {
    const { camera, photos, getRequests } = await connectCamera();

    await Promise.all([
      ...photos.slice(0, 3).map(({ id }) => camera.getThumb(id)),
      downloadBytes(camera, photos[0].id),
    ]);

    const extensions = getRequests('loadFile').map(({ argument }) => argument.slice(-3));
    expect(extensions).toEqual(['128', 'TXT', 'RAW', 'TXT', '128', '128']);
  });

  test('is cancelled without waiting for a stalled reply', async () => {
    const { camera, controls, photos } = await connectCamera();
    const controller = new AbortController();
    const onProgress = callAfterFirstChunk(() => {
      controls.configure({ isStalled: true });
      setImmediate(() => controller.abort());
    });

    await expect(
      downloadBytes(camera, photos[0].id, { onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('fails if another picture takes its file number meanwhile', async () => {
    const { camera, controls, photos } = await connectCamera();
    const { id } = photos.at(-1);
    const onProgress = callAfterFirstChunk(() => {
      controls.deletePhoto(id);
      controls.pressShutter();
    });

    await expect(downloadBytes(camera, id, { onProgress })).rejects.toMatchObject({
      code: 'corruptDownload',
    });
  });

  test('closes the connection on a frame with a wrong magic', async () => {
    const { camera, controls, photos } = await connectCamera();
    const onProgress = callAfterFirstChunk(() => controls.configure({ corruptsFrames: true }));

    await expect(downloadBytes(camera, photos[0].id, { onProgress })).rejects.toThrow(
      'not a reply',
    );
    await expect(camera.getBatteryLevel()).rejects.toThrow('not connected');
  });

  test('refuses a file above 256 MiB', async () => {
    const { camera, controls } = await connectCamera();
    const [{ id }] = await camera.listRoll();

    controls.configure({ reportedSize: 256 * 1024 * 1024 + 1 });

    await expect(camera.getFileSize(id)).rejects.toThrow('the limit is 268435456');
  });

  test('serves pictures that are listed without an ID', async () => {
    const { camera } = await connectCamera({
      loadRoll: createEditedRollLoader(() => ({ id: '' })),
    });
    const [{ id }] = await camera.listRoll();

    expect(computeSha1((await downloadBytes(camera, id)).bytes)).toBe(FIRST_RAW_SHA1);
  });
});

describe('a gen2 download', () => {
  test('loads by ID and omits the 4-byte prefix', async () => {
    const { camera, photos, getRequests } = await connectCamera({ model: 'gen2' });

    expect(computeSha1((await downloadBytes(camera, photos[0].id)).bytes)).toBe(photos[0].sha1);
    expect(getRequests('loadFile')).toEqual([]);
  });

  test('falls back to the .LFR path', async () => {
    const { camera, photos } = await connectCamera({ model: 'gen2', loadsById: false });

    expect(computeSha1((await downloadBytes(camera, photos[0].id)).bytes)).toBe(photos[0].sha1);
  });

  test('refuses content that is not a container', async () => {
    const loadRoll = createEditedRollLoader(() => ({ readBytes: async () => new Uint8Array(99) }));
    const { camera, photos } = await connectCamera({ model: 'gen2', loadRoll });

    await expect(downloadBytes(camera, photos[0].id)).rejects.toMatchObject({
      code: 'corruptDownload',
    });
  });
});
