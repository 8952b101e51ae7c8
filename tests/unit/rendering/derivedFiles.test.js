import { createDefaultEdit } from '../../../models/edit';
import {
  createFakePhone,
  runToCompletion,
  setUpPhoneTimers,
} from '../../support/rendering/fakePhone';

// The fake context draws nothing, so it would fail the check.
jest.mock('../../../modules/light-field/rendering/gpuCheck');

setUpPhoneTimers();

async function refinePhoto(phone, options) {
  const renderer = await runToCompletion(phone.openRenderer(options));
  await runToCompletion(renderer.refine());
  await renderer.dispose();
}

/** Refines a photo, applies `damageFiles`, refines it again and lists the rewritten manifests. */
async function listRebuiltFiles(damageFiles) {
  const phone = createFakePhone();
  const { files } = phone.storage;
  await refinePhoto(phone);
  damageFiles(files);
  const writeFile = jest.spyOn(files, 'set');
  await refinePhoto(phone);
  return writeFile.mock.calls.map(([name]) => name).filter((name) => name.endsWith('.json'));
}

function editText(files, name, pattern, replacement) {
  files.set(
    name,
    Buffer.from(Buffer.from(files.get(name)).toString().replace(pattern, replacement)),
  );
}

test('rebuilds nothing when every file is intact', async () => {
  expect(await listRebuiltFiles(() => {})).toEqual([]);
});

describe.each(['depth', 'detail', 'compensation', 'views'])('rebuilds only the %s', (name) => {
  const manifestName = `${name}.json`;
  const partName = `${name}.0.bin`;

  test.each([
    ['a part is missing', (files) => files.delete(partName)],
    ['a part is altered', (files) => (files.get(partName)[20] ^= 1)],
    ['the manifest is missing', (files) => files.delete(manifestName)],
    ['the manifest is truncated', (files) => editText(files, manifestName, /.{60}$/, '')],
    ['the manifest is altered', (files) => editText(files, manifestName, /(Count|width)":/, '$&9')],
    ['its version differs', (files) => editText(files, manifestName, '"version":', '$&9')],
  ])('when %s', async (_, damageFiles) => {
    expect(await listRebuiltFiles(damageFiles)).toEqual([manifestName]);
  });
});

test('caches no views in the background', async () => {
  const phone = createFakePhone();

  await refinePhoto(phone, { isBackground: true });

  expect(phone.storage.files.has('views.json')).toBe(false);
});

test('exports a photo although no file can be read or written', async () => {
  const { storage, openRenderer } = createFakePhone();
  for (const methodName of ['readDerived', 'writeDerived', 'readCache', 'writeCache']) {
    storage[methodName] = jest.fn().mockRejectedValue(new Error('ENOSPC'));
  }
  const renderer = await runToCompletion(openRenderer());

  const jpeg = await runToCompletion(renderer.renderJpeg(createDefaultEdit(0.5)));

  expect(jpeg.width).toBe(renderer.info.width);
});
