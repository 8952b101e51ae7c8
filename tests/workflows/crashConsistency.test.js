import { listPhotos, listStaleTiles } from '../../database/photos';
import { isOnPhone } from '../../models/photo';
import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { deletePhotos } from '../../workflows/deletePhotos';
import { developPhoto } from '../../workflows/developPhoto';
import { exportPhoto } from '../../workflows/exportPhoto';
import { importFile } from '../../workflows/importFile';
import { importPhoto } from '../../workflows/importPhoto';
import { requestScan } from '../../workflows/library/scanSchedule';
import { loadEdit } from '../../workflows/loadEdit';
import { saveEdit } from '../../workflows/saveEdit';
import { shareOriginal } from '../../workflows/shareOriginal';
import { createPickedFile, createTestServices, relaunchApp } from '../support/createTestServices';
import { createFaultInjector, FAULTS, injectFaultAtEveryStep } from '../support/faultInjection';
import {
  connectAndSync,
  createCameraWithPhotos,
  createTinyPhoto,
  getFreeImportsUsed,
  importBytes,
  SAMPLE_EDIT,
} from '../support/library';
import { expectConsistentLibrary } from '../support/libraryInvariants';

const [archivedFile, newFile, ...rollFiles] = [0, 1, 2, 3].map((index) =>
  createTinyPhoto({ index }),
);

/** Two chunks cover the same cases as the fake camera's 50, in far fewer runs. */
async function downloadInTwoChunks(id, onProgress, signal, sink) {
  const { containerBytes } = rollFiles.find((file) => file.pictureId === id);
  await sink.write(containerBytes.subarray(0, 1000));
  await sink.write(containerBytes.subarray(1000));
  return { sizeBytes: containerBytes.length };
}

/** A library with two edited free photos, of which one is on the roll, and one camera-only photo. */
async function setUpLibrary() {
  const camera = { ...createCameraWithPhotos(rollFiles), download: downloadInTwoChunks };
  const services = await createTestServices({ camera });
  const [cameraPhoto, rollPhoto] = await connectAndSync(services);
  const photos = [
    (await importPhoto(services, rollPhoto)).photo,
    (await importBytes(services, archivedFile.containerBytes)).photo,
  ];
  for (const { id } of photos) await saveEdit(services, id, SAMPLE_EDIT);
  return { services, photos, cameraPhoto };
}

async function describeLibrary({ services, photos }) {
  const allPhotos = await expectConsistentLibrary(services);
  const edits = await Promise.all(photos.map(({ id }) => loadEdit(services, id)));
  expect(services.files.listAllPaths('cache/')).toEqual([]);
  return {
    importedCount: allPhotos.filter(isOnPhone).length,
    editCount: edits.filter(Boolean).length,
    freeImportsUsed: await getFreeImportsUsed(services),
  };
}

const UNCHANGED = { importedCount: 2, editCount: 2, freeImportsUsed: 2 };
const IMPORTED = { importedCount: 3, editCount: 2, freeImportsUsed: 3 };
const DELETED = { importedCount: 0, editCount: 0, freeImportsUsed: 2 };

async function runExport({ services, photos: [photo] }) {
  const storage = await createPhotoStorage(services, photo);
  const renderer = await services.lightField.openRenderer({ storage });
  await exportPhoto(services, { photo, edit: SAMPLE_EDIT, renderer });
}

function runRawImport({ services }) {
  return importFile(services, [
    createPickedFile('a.raw', newFile.rawBytes),
    createPickedFile('a.txt', newFile.metadataBytes),
  ]);
}

async function runDevelopment({ services }) {
  const [tile] = await listStaleTiles(services.database);
  await developPhoto(services, tile);
}

const OPERATIONS = [
  ['a camera import', ({ services, cameraPhoto }) => importPhoto(services, cameraPhoto), IMPORTED],
  ['a container import', ({ services }) => importBytes(services, newFile.containerBytes), IMPORTED],
  ['a raw import', runRawImport, IMPORTED],
  ['a deletion', ({ services, photos }) => deletePhotos(services, photos), DELETED],
  ['an export', runExport, UNCHANGED],
  ['sharing an original', ({ services, photos }) => shareOriginal(services, photos[0]), UNCHANGED],
  ['background development', runDevelopment, UNCHANGED],
];

describe.each(OPERATIONS)('%s', (name, run, expectedLibrary) => {
  test('happens completely or not at all when the app crashes at any step', async () => {
    const outcomes = await injectFaultAtEveryStep('crash', { setUp: setUpLibrary, run });

    expect(outcomes.some(({ error }) => error)).toBe(true);
    for (const outcome of outcomes) {
      const allowedLibraries = outcome.error ? [UNCHANGED, expectedLibrary] : [expectedLibrary];
      expect(allowedLibraries).toContainEqual(await describeLibrary(outcome));
    }
  });

  test('completes, or reports notEnoughStorage and changes nothing, when the disk fills at any step', async () => {
    const outcomes = await injectFaultAtEveryStep('fullDisk', { setUp: setUpLibrary, run });

    const results = outcomes.map(({ error }) => (error ? error.code : 'completed'));
    expect(new Set(results)).toEqual(new Set(['notEnoughStorage', 'completed']));
    for (const outcome of outcomes) {
      expect(await describeLibrary(outcome)).toEqual(outcome.error ? UNCHANGED : expectedLibrary);
    }
  });
});

test.each(FAULTS)(
  'indexing after the loss of the database survives %s at any step',
  async (fault) => {
    const outcomes = await injectFaultAtEveryStep(fault, {
      setUp: setUpLibrary,
      run({ services }) {
        services.sqlite.file.writeBytes(new Uint8Array(4096).fill(7));
        return relaunchApp(services);
      },
    });

    for (const outcome of outcomes) {
      expect(await describeLibrary(outcome)).toEqual({ ...UNCHANGED, editCount: 0 });
    }
  },
);

test('a deletion whose commit fails restores the originals without a relaunch', async () => {
  const { services, photos } = await setUpLibrary();
  await services.database.transact((transaction) =>
    transaction.execute(
      "CREATE TRIGGER fail BEFORE DELETE ON photos BEGIN SELECT RAISE(ABORT, 'injected'); END",
    ),
  );

  await expect(deletePhotos(services, photos)).rejects.toThrow('injected');

  expect(await describeLibrary({ services, photos })).toEqual(UNCHANGED);
});

test('the library opens on a full disk, although its repair fails', async () => {
  const { services, photos } = await setUpLibrary();
  await runDevelopment({ services });
  await services.files.remove('thumbnails');
  await requestScan(services);
  const injector = createFaultInjector(services);
  injector.arm('fullDisk', 0);

  const relaunched = await relaunchApp({ ...services, ...injector.services });

  expect(await listPhotos(relaunched.database)).toHaveLength(photos.length + 1);
});
