import fc from 'fast-check';

import { getEntitlement } from '../../database/entitlement';
import { findPhotoByIdentity } from '../../database/photos';
import { canExportPhoto } from '../../models/quota';
import { deletePhotos } from '../../workflows/deletePhotos';
import { importPhoto } from '../../workflows/importPhoto';
import { loadEdit } from '../../workflows/loadEdit';
import { saveEdit } from '../../workflows/saveEdit';
import { purchasePro, verifyEntitlement } from '../../workflows/subscription';
import { createTestServices, relaunchApp } from '../support/createTestServices';
import {
  connectAndSync,
  createCameraWithPhotos,
  createTinyPhoto,
  importBytes,
  SAMPLE_EDIT,
} from '../support/library';
import { expectConsistentLibrary } from '../support/libraryInvariants';
import { createLibraryModel } from '../support/libraryModel';

const SEED = 2027;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 60);
const TIMEOUT_PER_RUN_MS = 5000;

// Each camera has taken three pictures, of which two are on its card at first.
const SERIALS = ['A1', 'A2'];
const PICTURES = [0, 1, 2, 3, 4, 5].map((index) => {
  const serial = SERIALS[index % 2];
  return { ...createTinyPhoto({ index, serial }), serial, startsOnCard: index < 4 };
});

const DOWNLOAD_FAULTS = {
  none: { settings: {} },
  oneDrop: { settings: { dropAtFraction: 0.5, dropCount: 1 } },
  twoDrops: { settings: { dropAtFraction: 0.5, dropCount: 2 }, errorCode: 'connectionLost' },
  corruption: { settings: { corruptsDownload: true }, errorCode: 'corruptDownload' },
  cancellation: { settings: {}, errorCode: 'cancelled' },
};

/** The services with a camera that holds the pictures which the model has on its card. */
function attachCamera({ model, services }, serial, settings) {
  const pictures = [...model.onCard].filter((picture) => picture.serial === serial);
  return { ...services, camera: createCameraWithPhotos(pictures, { serial, ...settings }) };
}

function findPhoto({ database }, { serial, pictureId }) {
  return findPhotoByIdentity(database, { cameraSerial: serial, cameraFileId: pictureId });
}

function getImportOutcome(importing) {
  return importing.then(
    ({ isDuplicate }) => (isDuplicate ? 'duplicate' : 'imported'),
    (error) => error.code ?? error,
  );
}

async function importFromCamera(context, picture, { faultName }) {
  const photo = await findPhoto(context.services, picture);
  if (!photo) return;
  const { settings, errorCode } = DOWNLOAD_FAULTS[faultName];
  const services = attachCamera(context, picture.serial, settings);
  await services.camera.connect();
  const controller = new AbortController();
  function onProgress({ receivedBytes }) {
    if (errorCode === 'cancelled' && receivedBytes > 0) controller.abort();
  }

  const importing = importPhoto(services, photo, { signal: controller.signal, onProgress });

  const expectedCode = context.model.onCard.has(picture) ? errorCode : 'photoNotOnCamera';
  expect(await getImportOutcome(importing)).toBe(
    context.model.importPicture(picture, expectedCode),
  );
}

async function importFromFiles({ model, services }, picture) {
  const importing = importBytes(services, picture.containerBytes);
  expect(await getImportOutcome(importing)).toBe(model.importPicture(picture));
}

/** Each action changes the app and the model in the same way. */
const ACTIONS = {
  importFromCamera,
  importFromFiles,
  async syncRoll(context, { serial }) {
    await connectAndSync(attachCamera(context, serial));
    context.model.syncRoll(serial);
  },
  async syncAndImport(...args) {
    await ACTIONS.syncRoll(...args);
    await importFromCamera(...args);
  },
  toggleOnCard({ model }, picture) {
    if (!model.onCard.delete(picture)) model.onCard.add(picture);
  },
  async editPhoto({ model, services }, picture, { focus }) {
    const photo = await findPhoto(services, picture);
    if (photo) await saveEdit(services, photo.id, { ...SAMPLE_EDIT, focus });
    model.editPicture(picture, focus);
  },
  async deletePhoto({ model, services }, picture) {
    const photo = await findPhoto(services, picture);
    if (photo) await deletePhotos(services, [photo]);
    model.deletePicture(picture);
  },
  async purchaseOrExpirePro({ model, services }) {
    if (model.isPro) services.entitlements.controls.expirePro();
    await (model.isPro ? verifyEntitlement(services) : purchasePro(services));
    model.isPro = !model.isPro;
  },
  async relaunchApp(context) {
    context.services = await relaunchApp(context.services);
  },
};

async function describeLibrary(services) {
  const records = await expectConsistentLibrary(services);
  const entitlement = await getEntitlement(services.database);
  const photos = {};
  for (const photo of records) {
    photos[photo.cameraFileId] = {
      state: photo.state,
      focus: (await loadEdit(services, photo.id))?.focus,
      canExport: canExportPhoto(entitlement, photo, Date.now()),
    };
  }
  return { photos, photoCount: records.length, freeImportsUsed: entitlement.freeImportsUsed };
}

const pictureIndexArbitrary = fc.nat(PICTURES.length - 1);
const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  pictureIndex: pictureIndexArbitrary,
  faultName: fc.constantFrom(...Object.keys(DOWNLOAD_FAULTS)),
  focus: fc.constantFrom(0, 0.25, 1),
});

test(
  'random sequences of sync, import, cancel, edit, delete, purchase, expiry and relaunch follow the rules',
  async () => {
    // Earlier imports bring many sequences to the quota. Only the final state is compared, since
    // every prefix of a sequence is itself a possible case.
    const property = fc.asyncProperty(
      fc.uniqueArray(pictureIndexArbitrary, { maxLength: 3 }),
      fc.array(stepArbitrary, { minLength: 1, maxLength: 24, size: 'max' }),
      async (earlierImportIndices, steps) => {
        const context = {
          model: createLibraryModel(PICTURES),
          services: await createTestServices(),
        };
        for (const index of earlierImportIndices) await importFromFiles(context, PICTURES[index]);
        for (const step of steps) {
          await ACTIONS[step.actionName](context, PICTURES[step.pictureIndex], step);
        }
        expect(await describeLibrary(context.services)).toEqual(context.model.describeLibrary());
        context.services.sqlite.freeMemory();
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
