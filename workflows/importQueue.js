import { getEntitlement } from '../database/entitlement';
import { hasDeletedFreeImport } from '../database/freeImports';
import { getPhoto, listPhotosById } from '../database/photos';
import {
  canRetryJob,
  createCameraJob,
  createFileJob,
  hasJobSucceeded,
  isJobFinished,
  QUEUED_JOB_FIELDS,
} from '../models/importJob';
import { isOnPhone } from '../models/photo';
import { isProActive } from '../models/quota';
import { combineSubscriptions } from '../utils/combineSubscriptions';
import { getErrorCode, isRollErrorCode } from '../utils/errorCodes';
import { createCameraLink } from './import/cameraLink';
import { assertNotCancelled } from './import/importChecks';
import { createJobList } from './import/jobList';
import { groupFilesByName, releaseFiles, splitFileGroup } from './import/pickedFiles';
import { importFile } from './importFile';
import { importPhoto } from './importPhoto';
import { createSerialRunner } from './serialRunner';

// The job waits for the next connection. `disconnect()` during a reconnection causes cancelled.
const DISCONNECTION_CODES = ['cameraUnavailable', 'cancelled'];

/**
 * Imports camera photos and picked files one at a time. A job waits while the app is suspended,
 * while its camera is unavailable, and after the quota has blocked the queue.
 * contexts/ImportsContext.js documents the state and the actions.
 */
export function createImportQueue(services) {
  const { appState, camera, crypto, database } = services;
  const jobList = createJobList(canRunJob);
  const cameraLink = createCameraLink(services, continueQueue);
  const runJobs = createSerialRunner(async () => {
    for (let job = jobList.findRunnableJob(); job; job = jobList.findRunnableJob()) {
      if (job.source === 'camera' && !camera.getIdentity()) await cameraLink.reconnectCamera();
      else await runJob(job);
    }
    // Only jobs that were waiting when the link closed cause a reconnection.
    if (appState.isActive()) cameraLink.skipReconnection();
  });
  let activeRun = null;

  function canRunJob(job) {
    // The job in progress reconnects by itself.
    const needsCamera = job.source === 'camera' && job.id !== activeRun?.jobId;
    const isReachable = !needsCamera || cameraLink.isAvailable(job.cameraSerial);
    return isReachable && !job.isBlocked && appState.isActive();
  }

  function continueQueue() {
    jobList.publishState();
    runJobs();
  }

  async function importFileGroup(job, options) {
    const [pickedFiles, ...otherImports] = await splitFileGroup(services, job.pickedFiles);
    assertNotCancelled(options.signal);
    jobList.setJob(createFileJob(job.id, pickedFiles));
    otherImports.forEach((files) => jobList.setJob(createFileJob(crypto.createUuid(), files)));
    return importFile(services, pickedFiles, options);
  }

  async function runJob(job) {
    const controller = new AbortController();
    const { signal } = controller;
    function onProgress(progress) {
      if (!signal.aborted) jobList.reportProgress(job.id, progress);
    }

    activeRun = { jobId: job.id, controller };
    try {
      const { photo, isDuplicate } = await (job.source === 'camera'
        ? importPhoto(services, { id: job.photoId }, { signal, onProgress })
        : importFileGroup(job, { signal, onProgress }));
      // This query follows the photo store's, so screens see the photo before the finished job.
      await getPhoto(database, photo.id);
      onProgress({ status: isDuplicate ? 'duplicate' : 'imported', photoId: photo.id });
    } catch (error) {
      if (!signal.aborted) await handleJobError(job, error);
    }
    activeRun = null;
    jobList.publishState();
    await releaseUnneededFiles(job.pickedFiles);
  }

  function releaseUnneededFiles(pickedFiles) {
    const openJobs = jobList.listJobs().filter((job) => !isJobFinished(job) || canRetryJob(job));
    const neededFiles = new Set(openJobs.flatMap((job) => job.pickedFiles));
    return releaseFiles(pickedFiles.filter((file) => !neededFiles.has(file)));
  }

  /** Blocks `refusedJob`, and with it every job that cannot be a free photo's re-import. */
  async function blockJobs(refusedJob) {
    // A file's identity is known only once it is verified, so its job must run to find out.
    const mayFileBeFree = await hasDeletedFreeImport(database).catch(() => false);
    const mayBeFree = (job) =>
      job.id !== refusedJob.id && (job.source === 'camera' ? job.isFreeImport : mayFileBeFree);
    const blockedFields = { ...QUEUED_JOB_FIELDS, isBlocked: true };
    updateJobs((job) => !isJobFinished(job) && !mayBeFree(job), blockedFields);
    // A purchase may have completed since the quota was checked.
    resumeIfPro();
  }

  async function handleJobError(job, error) {
    if (error.code === 'proRequired') {
      await blockJobs(job);
    } else if (DISCONNECTION_CODES.includes(error.code)) {
      cameraLink.skipReconnection();
      jobList.updateJob(job.id, QUEUED_JOB_FIELDS);
    } else if (isRollErrorCode(error.code)) {
      cameraLink.markRollUnreadable();
      jobList.updateJob(job.id, QUEUED_JOB_FIELDS);
    } else {
      jobList.updateJob(job.id, { status: 'failed', errorCode: getErrorCode(error) });
    }
  }

  function updateJobs(predicate, changes) {
    for (const job of jobList.listJobs().filter(predicate)) jobList.updateJob(job.id, changes);
    continueQueue();
  }

  function removeJobs(predicate) {
    for (const job of jobList.listJobs().filter(predicate)) {
      jobList.removeJob(job.id);
      if (job.id === activeRun?.jobId) activeRun.controller.abort();
      else releaseFiles(job.pickedFiles);
    }
    continueQueue();
  }

  function enqueueJobs(newJobs) {
    if (newJobs.length === 0) return;
    if (jobList.getState().status === 'finished') removeJobs(hasJobSucceeded);
    for (const newJob of newJobs) {
      const job = jobList.getJob(newJob.id);
      if (!job || job.isBlocked || isJobFinished(job)) jobList.setJob(newJob);
    }
    continueQueue();
  }

  async function resumeIfPro() {
    if (!jobList.listJobs().some((job) => job.isBlocked)) return;
    // If the query fails, the queue stays blocked until the entitlement's next change.
    const entitlement = await getEntitlement(database).catch(() => null);
    if (!entitlement || !isProActive(entitlement, Date.now())) return;
    updateJobs((job) => job.isBlocked, { isBlocked: false });
  }

  /** A job that still read as imported would hide the Import button of a deleted photo. */
  async function removeJobsOfDeletedPhotos(changedIds) {
    const importedIds = changedIds.filter((photoId) => hasJobSucceeded(jobList.getJob(photoId)));
    if (importedIds.length === 0) return;
    const photos = await listPhotosById(database, importedIds).catch(() => []);
    const deletedIds = new Set(photos.filter((photo) => !isOnPhone(photo)).map(({ id }) => id));
    removeJobs((job) => deletedIds.has(job.id) && hasJobSucceeded(job));
  }

  const actions = {
    enqueuePhotos: (photos) => enqueueJobs(photos.map(createCameraJob)),
    enqueueFiles(pickedFiles) {
      const groups = groupFilesByName(pickedFiles);
      enqueueJobs(groups.map((group) => createFileJob(crypto.createUuid(), group)));
    },
    removeJob: (jobId) => removeJobs((job) => job.id === jobId),
    cancelUnfinishedJobs: () => removeJobs((job) => !isJobFinished(job)),
    retryFailedJobs: () => updateJobs(canRetryJob, QUEUED_JOB_FIELDS),
    dismissJobs: (jobs) => removeJobs((job) => jobs.includes(job)),
  };

  /** Follows the camera, the app's state and the entitlement until the returned function is called. */
  function startObserving() {
    return combineSubscriptions([
      cameraLink.startObserving(),
      appState.onChange(continueQueue),
      database.subscribe('entitlement', resumeIfPro),
      database.subscribe('photos', removeJobsOfDeletedPhotos),
      actions.cancelUnfinishedJobs,
    ]);
  }

  return { getState: jobList.getState, subscribe: jobList.subscribe, actions, startObserving };
}
