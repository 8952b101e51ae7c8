import { listAnimationJobs } from '../../database/animationJobs';
import { RETAINED_JOB_COUNT } from '../../models/animationJob';
import { createDefaultEdit } from '../../models/edit';
import { getOutputDirectory, TEMPORARY_DIRECTORY } from '../../models/paths';
import { createDefaultAnimationOptions } from '../../modules/light-field/animation';
import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { listPaths } from '../../workflows/fileOperations';
import { renderAnimation } from '../../workflows/renderAnimation';
import { createTestServices } from '../support/createTestServices';
import { decodeFakeOutput } from '../support/fakeRenderer';
import { FAULTS, injectFaultAtEveryStep } from '../support/faultInjection';
import { flushPromises } from '../support/flushPromises';
import { cachePro, getFreeImportsUsed, importRollPhotos } from '../support/library';

const EDIT = { ...createDefaultEdit(0.4), saturation: -1 };
const OPTIONS = { ...createDefaultAnimationOptions('gen1'), orientation: 'vertical', cropPan: 0.2 };

async function setUpPhoto() {
  const services = await createTestServices();
  const [photo] = await importRollPhotos(services, 1);
  return { services, photo };
}

async function runRenderJob({ services, photo }, overrides) {
  const storage = await createPhotoStorage(services, photo);
  const renderer = await services.lightField.openRenderer({ storage });
  const request = { photo, renderer, edit: EDIT, options: OPTIONS, ...overrides };
  return renderAnimation(services, request).finally(renderer.dispose);
}

/** Starts a render and waits until half of it is written. `resume()` lets it continue. */
async function startHeldRender(context, overrides) {
  const resume = context.services.lightField.controls.holdStep('renderAnimation');
  let rendering;
  await new Promise((onProgress) => {
    rendering = runRenderJob(context, { ...overrides, onProgress });
  });
  return { rendering, resume };
}

async function listAnimationFiles({ services: { files }, photo }) {
  const directories = [TEMPORARY_DIRECTORY, getOutputDirectory(photo.id)];
  return (await Promise.all(directories.map((directory) => listPaths(files, directory)))).flat();
}

const listJobs = ({ services }) => listAnimationJobs(services.database);

let context;
beforeEach(async () => {
  context = await setUpPhoto();
});

describe('a finished render', () => {
  test('holds the edit and the options', async () => {
    const { path } = await runRenderJob(context);

    const bytes = await context.services.files.readBytes(path);
    expect(decodeFakeOutput(bytes)).toEqual({ edit: EDIT, options: OPTIONS });
  });

  test.each([
    ['video', /\.mp4$/, 'video/mp4'],
    ['gif', /\.gif$/, 'image/gif'],
  ])('has the file type of a %s', async (format, pathPattern, mimeType) => {
    const output = await runRenderJob(context, { options: { ...OPTIONS, format } });

    expect(output).toMatchObject({ path: expect.stringMatching(pathPattern), mimeType });
  });

  test("is recorded with its options, the crop's pan included", async () => {
    const { path } = await runRenderJob(context);

    expect(await listJobs(context)).toMatchObject([
      { ...OPTIONS, status: 'done', outputPath: path },
    ]);
  });

  test('is deleted once enough newer ones exist', async () => {
    const paths = [];
    for (let index = 0; index < RETAINED_JOB_COUNT + 2; index++) {
      paths.push((await runRenderJob(context)).path);
    }

    expect((await listAnimationFiles(context)).sort()).toEqual(paths.slice(2).sort());
  });
});

describe('before rendering', () => {
  test('refuses a photo that is not a free import without Pro', async () => {
    const photo = { ...context.photo, isFreeImport: false };

    await expect(runRenderJob(context, { photo })).rejects.toMatchObject({ code: 'proRequired' });

    expect(await listJobs(context)).toEqual([]);
  });

  test('accepts any photo with Pro', async () => {
    await cachePro(context.services);

    const output = await runRenderJob(context, {
      photo: { ...context.photo, isFreeImport: false },
    });

    expect(output.sizeBytes).toBeGreaterThan(0);
  });

  test('refuses when the phone is nearly full', async () => {
    context.services.files.getFreeBytes = async () => 1e6;

    await expect(runRenderJob(context)).rejects.toMatchObject({ code: 'notEnoughStorage' });
  });
});

describe.each([
  ['cancelled', ({ controller }) => controller.abort()],
  [
    'videoEncodingFailed',
    ({ controls }) => controls.failStep('renderAnimation', 'videoEncodingFailed'),
  ],
])('a render that ends halfway with %s', (code, interrupt) => {
  let error;
  beforeEach(async () => {
    const controller = new AbortController();
    const { rendering, resume } = await startHeldRender(context, { signal: controller.signal });
    interrupt({ controller, controls: context.services.lightField.controls });
    resume();
    error = await rendering.catch((reason) => reason);
  });

  test('rejects with that code', () => {
    expect(error).toMatchObject({ code });
  });

  test('leaves no file', async () => {
    expect(await listAnimationFiles(context)).toEqual([]);
  });

  test('marks its job as failed', async () => {
    expect(await listJobs(context)).toMatchObject([{ status: 'failed', outputPath: null }]);
  });
});

test('starts again in a new file when the encoder was lost during a suspension', async () => {
  const { appState, files, lightField } = context.services;
  const { rendering, resume } = await startHeldRender(context);

  appState.setActive(false);
  lightField.controls.failStep('renderAnimation', 'videoEncodingFailed');
  resume();
  await flushPromises();
  lightField.controls.failStep('renderAnimation', null);
  appState.setActive(true);

  const bytes = await files.readBytes((await rendering).path);
  expect(decodeFakeOutput(bytes)).toEqual({ edit: EDIT, options: OPTIONS });
});

describe.each(FAULTS)('after a %s at any step of a render, and a relaunch', (fault) => {
  let outcomes;
  beforeAll(async () => {
    // With a full history, the render also deletes the oldest job.
    async function setUpWithHistory() {
      const { services, photo } = await setUpPhoto();
      for (let index = 0; index < RETAINED_JOB_COUNT; index++)
        await runRenderJob({ services, photo });
      return { services, photo, originalBytes: await services.files.readBytes(photo.lfPath) };
    }
    outcomes = await injectFaultAtEveryStep(fault, { setUp: setUpWithHistory, run: runRenderJob });
  });

  test('the faults have interrupted several renders', () => {
    expect(outcomes.filter(({ error }) => error).length).toBeGreaterThanOrEqual(6);
  });

  test('no job is still rendering', async () => {
    const jobs = (await Promise.all(outcomes.map(listJobs))).flat();

    expect(jobs.filter(({ status }) => status === 'rendering')).toEqual([]);
  });

  test('exactly the files of finished jobs remain', async () => {
    for (const outcome of outcomes) {
      const doneJobs = (await listJobs(outcome)).filter(({ status }) => status === 'done');
      const expectedPaths = doneJobs.map(({ outputPath }) => outputPath);
      expect((await listAnimationFiles(outcome)).sort()).toEqual(expectedPaths.sort());
    }
  });

  test('every remaining file is complete', async () => {
    for (const outcome of outcomes) {
      for (const path of await listAnimationFiles(outcome)) {
        const bytes = await outcome.services.files.readBytes(path);
        expect(decodeFakeOutput(bytes)).toEqual({ edit: EDIT, options: OPTIONS });
      }
    }
  });

  test('the original and the import counter are unchanged', async () => {
    for (const { services, photo, originalBytes } of outcomes) {
      expect(Buffer.compare(await services.files.readBytes(photo.lfPath), originalBytes)).toBe(0);
      expect(await getFreeImportsUsed(services)).toBe(1);
    }
  });
});
