import { deletePhotos } from '../../workflows/deletePhotos';
import { createImportQueue } from '../../workflows/importQueue';
import { createPickedFile, createTestServices } from '../support/createTestServices';
import { flushPromises } from '../support/flushPromises';
import { cachePro, createTinyPhoto } from '../support/library';

const photos = [0, 1, 2, 3].map((index) => createTinyPhoto({ index }));
const [first, second] = photos;
const processedBytes = createTinyPhoto({ sectionOrder: ['table', 'metadata'] }).containerBytes;

let services;
let queue;

beforeEach(async () => {
  services = await createTestServices();
  queue = createImportQueue(services);
  queue.startObserving();
});

/** Enqueues `[name, bytes]` entries, and resolves to the picked files once the queue has stopped. */
async function pickFiles(...entries) {
  const pickedFiles = entries.map(([name, bytes]) => createPickedFile(name, bytes));
  queue.actions.enqueueFiles(pickedFiles);
  await flushPromises();
  return pickedFiles;
}

function getResults() {
  return queue.getState().jobs.map((job) => `${job.name} ${job.errorCode ?? job.status}`);
}

test('reports what was imported, what was there already and why a file was refused', async () => {
  await pickFiles(
    ['notes.pdf', new Uint8Array(100)],
    ['a.lfr', first.containerBytes],
    ['copy of a', first.containerBytes],
    ['b-stk.lfp', processedBytes],
  );

  expect(getResults()).toEqual([
    'notes.pdf notLytroFile',
    'a.lfr imported',
    'copy of a duplicate',
    'b-stk.lfp noLightFieldData',
  ]);
});

test('pairs raws with .txt and .json files in any order and letter case', async () => {
  await pickFiles(
    ['img_0001.Txt', first.metadataBytes],
    ['img_0002.raw', second.rawBytes],
    ['IMG_0001.RAW', first.rawBytes],
    ['IMG_0002.JSON', second.metadataBytes],
  );

  expect(getResults()).toEqual(['IMG_0001.RAW imported', 'img_0002.raw imported']);
});

test.each([
  ['IMG_0001_imageRef0.raw', 'IMG_0001_metadataRef0.json'],
  ['IMG_0001_imageRef0.raw', 'IMG_0001_metadataRef.json'],
  ['IMG_0001_imageRef.raw', 'IMG_0001_metadataRef.json'],
  ['IMG_0001__frame.raw', 'IMG_0001__frame_metadata.json'],
])("pairs a splitter's %s with %s", async (rawName, metadataName) => {
  await pickFiles([metadataName, first.metadataBytes], [rawName, first.rawBytes]);

  expect(getResults()).toEqual([`${rawName} imported`]);
});

test("does not pair a raw with another frame's metadata", async () => {
  await pickFiles(
    ['a_imageRef0.raw', first.rawBytes],
    ['a_metadataRef1.json', second.metadataBytes],
  );

  expect(getResults()[0]).toBe('a_imageRef0.raw missingMetadataFile');
});

test("prefers the camera's .TXT to a .json of the same name", async () => {
  await pickFiles(
    ['a.json', new TextEncoder().encode('{"rating": 5}')],
    ['a.txt', first.metadataBytes],
    ['a.raw', first.rawBytes],
  );

  expect(getResults()).toEqual(['a.raw imported']);
});

test('does not mistake a JPEG of the same name for the raw', async () => {
  await pickFiles(
    ['a.jpg', first.preview.bytes],
    ['a.raw', first.rawBytes],
    ['a.txt', first.metadataBytes],
  );

  expect(getResults()).toEqual(['a.raw imported', 'a.jpg notLytroFile']);
});

test('names the missing half of an incomplete pair', async () => {
  await pickFiles(['a.RAW', first.rawBytes], ['b.TXT', second.metadataBytes]);

  expect(getResults()).toEqual(['a.RAW missingMetadataFile', 'b.TXT missingRawFile']);
});

test('does not guess which of two raws with one name a metadata file describes', async () => {
  await pickFiles(
    ['a.raw', first.rawBytes],
    ['a.raw', second.rawBytes],
    ['a.txt', second.metadataBytes],
  );

  expect(await services.files.list('originals')).toEqual([]);
});

test.each([
  ["an Illum's small .LFP", 'IMG_0001.LFP'],
  ["Lytro Desktop's focus stack", 'IMG_0001-stk.lfp'],
])('does not report %s beside its raw picture', async (description, name) => {
  await pickFiles([name, processedBytes], ['IMG_0001.LFR', first.containerBytes]);

  expect(getResults()).toEqual(['IMG_0001.LFR imported']);
});

test('imports two different photos with one name', async () => {
  await pickFiles(['a.lfp', first.containerBytes], ['a.lfp', second.containerBytes]);

  expect(getResults()).toEqual(['a.lfp imported', 'a.lfp imported']);
});

test('imports the second photo with one name when the first is cancelled', async () => {
  const unsubscribe = queue.subscribe(({ jobs }) => {
    if (jobs.length < 2) return;
    unsubscribe();
    queue.actions.removeJob(jobs[0].id);
  });

  await pickFiles(['a.lfp', first.containerBytes], ['a.lfr', second.containerBytes]);

  expect(getResults()).toEqual(['a.lfr imported']);
});

test('releases imported, duplicate, refused and accompanying files', async () => {
  const pickedFiles = await pickFiles(
    ['a.lfr', first.containerBytes],
    ['a.lfp', processedBytes],
    ['b.lfr', first.containerBytes],
    ['c.raw', first.rawBytes],
  );

  expect(pickedFiles.filter((file) => !file.isReleased)).toEqual([]);
});

test('keeps a file that failed for lack of storage until it is retried', async () => {
  services.files.disk.capacityBytes = 0;
  await pickFiles(['a.lfr', first.containerBytes], ['b.lfp', processedBytes]);
  services.files.disk.capacityBytes = Infinity;

  queue.actions.retryFailedJobs();
  await flushPromises();

  expect(getResults()).toEqual(['a.lfr imported', 'b.lfp noLightFieldData']);
});

describe('a file that the quota blocks', () => {
  let blockedFile;

  beforeEach(async () => {
    const entries = photos.map(({ name, containerBytes }) => [name, containerBytes]);
    blockedFile = (await pickFiles(...entries)).at(-1);
  });

  test('is imported after the purchase', async () => {
    await cachePro(services);
    await flushPromises();

    expect(getResults().at(-1)).toBe('IMG_0004 imported');
  });

  test("does not block a deleted free photo's file", async () => {
    await deletePhotos(services, [{ id: queue.getState().jobs[0].photoId }]);

    await pickFiles(['new.lfp', photos[3].containerBytes], ['free.lfp', first.containerBytes]);

    expect(getResults().slice(-2)).toEqual(['new.lfp queued', 'free.lfp imported']);
  });

  test('is released when its job is cancelled', () => {
    queue.actions.cancelUnfinishedJobs();

    expect(blockedFile.isReleased).toBe(true);
  });
});
