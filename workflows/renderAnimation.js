import { listAnimationJobs, removeAnimationJob, saveAnimationJob } from '../database/animationJobs';
import { ANIMATION_FILE_TYPES, createAnimationJob, findExpiredJobs } from '../models/animationJob';
import { getOutputPath } from '../models/paths';
import { AppError } from '../utils/AppError';
import { observeSuspension } from '../utils/observeSuspension';
import { assertExportAllowed } from './assertExportAllowed';
import { discardFiles, requireFileSize, withTemporaryFile } from './fileOperations';

// Room for the largest kind of output, a 6 s vertical GIF, which takes about 20 MB.
const REQUIRED_FREE_BYTES = 40e6;

async function assertEnoughStorage({ files }) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < REQUIRED_FREE_BYTES) {
    throw new AppError(
      'notEnoughStorage',
      `An animation needs ${REQUIRED_FREE_BYTES} free bytes; ${freeBytes} are free`,
    );
  }
}

async function removeExpiredJobs({ database, files }) {
  for (const job of findExpiredJobs(await listAnimationJobs(database))) {
    await removeAnimationJob(database, job.id);
    await discardFiles(files, [job.outputPath]);
  }
}

/** Renders through a temporary file, so that `outputPath` never holds part of an animation. */
function renderFile(services, { renderer, outputPath, ...request }) {
  const { files } = services;
  const { extension } = ANIMATION_FILE_TYPES[request.options.format];
  async function renderAndMove(temporaryPath) {
    const output = {
      uri: files.getUri(temporaryPath),
      appendBytes: (bytes) => files.appendBytes(temporaryPath, bytes),
    };
    const { width, height } = await renderer.renderAnimation({ ...request, output });
    const sizeBytes = await requireFileSize(files, temporaryPath);
    await files.move(temporaryPath, outputPath);
    return { width, height, sizeBytes };
  }
  return withTemporaryFile(services, renderAndMove, extension);
}

/** The system takes the video encoder from a suspended app. Such a render starts again on return. */
async function restartAfterSuspension({ appState }, render) {
  const { wasSuspended, unsubscribe } = observeSuspension(appState);
  try {
    return await render();
  } catch (error) {
    if (!wasSuspended() || error.code !== 'videoEncodingFailed') throw error;
  } finally {
    unsubscribe();
  }
  await appState.waitUntilActive();
  return restartAfterSuspension({ appState }, render);
}

/**
 * Renders a video or a GIF, for saveToLibrary or shareOutput, and records it as an AnimationJob.
 * A failed or cancelled job leaves no file.
 *
 * @returns `{ path, mimeType, width, height, sizeBytes }`
 */
export async function renderAnimation(services, { photo, options, ...request }) {
  const { crypto, database, files } = services;
  await assertExportAllowed(services, photo);
  await assertEnoughStorage(services);

  const job = createAnimationJob({ id: crypto.createUuid(), photoId: photo.id, options });
  const { extension, mimeType } = ANIMATION_FILE_TYPES[options.format];
  const outputPath = getOutputPath(photo, job.id, extension);
  await saveAnimationJob(database, job);
  try {
    await removeExpiredJobs(services);
    const file = await restartAfterSuspension(services, () =>
      renderFile(services, { ...request, options, outputPath }),
    );
    await saveAnimationJob(database, { ...job, status: 'done', outputPath });
    return { ...file, path: outputPath, mimeType };
  } catch (error) {
    await discardFiles(files, [outputPath]);
    // If this write fails too, the next launch marks the job.
    await Promise.allSettled([saveAnimationJob(database, { ...job, status: 'failed' })]);
    throw error;
  }
}
