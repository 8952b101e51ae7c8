import { listStaleTiles } from '../../database/photos';
import { createBackgroundDeveloper } from '../../workflows/backgroundDeveloper';
import { loadEdit } from '../../workflows/loadEdit';
import { saveEdit } from '../../workflows/saveEdit';
import { createTestServices } from '../support/createTestServices';
import { FAULTS, injectFaultAtEveryStep } from '../support/faultInjection';
import { flushPromises } from '../support/flushPromises';
import {
  cachePro,
  createTinyPhoto,
  importBytes,
  importRollPhotos,
  SAMPLE_EDIT,
} from '../support/library';
import { expectConsistentLibrary } from '../support/libraryInvariants';

const { containerBytes } = createTinyPhoto({ serial: 'A999999999' });

/** An edited photo whose original is truncated, imported with a subscription that has lapsed. */
async function setUpTruncatedOriginal() {
  const services = await createTestServices();
  await cachePro(services);
  const { photo } = await importBytes(services, containerBytes);
  await cachePro(services, Date.now() - 1);
  await saveEdit(services, photo.id, SAMPLE_EDIT);
  await services.files.writeBytes(photo.lfPath, containerBytes.subarray(0, 2000));
  return { services, photo };
}

test('another copy replaces a damaged original, also without free imports', async () => {
  const { services, photo } = await setUpTruncatedOriginal();
  await importRollPhotos(services, 3);

  const result = await importBytes(services, containerBytes);

  expect(result).toMatchObject({
    photo: { id: photo.id, isFreeImport: false },
    isDuplicate: false,
  });
  expect(await expectConsistentLibrary(services)).toContainEqual(result.photo);
});

test('a repaired photo gets its tile without a relaunch', async () => {
  const { services } = await setUpTruncatedOriginal();
  createBackgroundDeveloper(services, jest.fn()).startDeveloping();
  await flushPromises();

  await importBytes(services, containerBytes);
  await flushPromises();

  expect(await listStaleTiles(services.database)).toEqual([]);
});

test.each(FAULTS)('a repair keeps the edit after %s at any step', async (fault) => {
  const run = ({ services }) => importBytes(services, containerBytes);

  for (const { services, photo } of await injectFaultAtEveryStep(fault, {
    setUp: setUpTruncatedOriginal,
    run,
  })) {
    expect(await loadEdit(services, photo.id)).toMatchObject(SAMPLE_EDIT);
    expect(services.files.listAllPaths('originals/')).toEqual([photo.lfPath]);
  }
});
