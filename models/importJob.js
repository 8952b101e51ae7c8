import { isInvalidFileCode } from '../utils/errorCodes';

/**
 * @typedef {object} ImportJob
 * @property {string} id For a camera job, the ID of the photo that was enqueued.
 * @property {'camera' | 'files'} source
 * @property {string} name
 * @property {?string} photoId Once imported or found to be a duplicate, the photo on the phone.
 * @property {'queued' | 'downloading' | 'retrying' | 'verifying' | 'imported' | 'duplicate' | 'failed'} status
 * @property {boolean} isBlocked Whether the queued job waits for Pro.
 * @property {number} receivedBytes
 * @property {?number} totalBytes
 * @property {?number} secondsLeft
 * @property {?string} errorCode
 */

export const QUEUED_JOB_FIELDS = {
  status: 'queued',
  isBlocked: false,
  receivedBytes: 0,
  secondsLeft: null,
  errorCode: null,
};

export function createCameraJob({ id, name, cameraSerial, sizeBytes, isFreeImport }) {
  return {
    ...QUEUED_JOB_FIELDS,
    id,
    source: 'camera',
    name,
    photoId: id,
    totalBytes: sizeBytes,
    cameraSerial,
    isFreeImport,
    pickedFiles: [],
  };
}

export function createFileJob(id, pickedFiles) {
  const [{ name, sizeBytes }] = pickedFiles;
  return {
    ...QUEUED_JOB_FIELDS,
    id,
    source: 'files',
    name,
    photoId: null,
    totalBytes: sizeBytes,
    pickedFiles,
  };
}

export function hasJobSucceeded(job) {
  return job?.status === 'imported' || job?.status === 'duplicate';
}

export function isJobFinished(job) {
  return hasJobSucceeded(job) || job.status === 'failed';
}

export function canRetryJob(job) {
  const isRefusedFile = job.source === 'files' && isInvalidFileCode(job.errorCode);
  return job.status === 'failed' && !isRefusedFile;
}

/** The job's progress, from 0 to 1. */
export function getJobFraction(job) {
  if (isJobFinished(job)) return 1;
  return job.totalBytes ? job.receivedBytes / job.totalBytes : 0;
}

/** `isRunning` tells whether a job is in progress or about to start. */
export function getQueueStatus(jobs, isRunning) {
  if (jobs.length === 0) return 'idle';
  if (jobs.every(isJobFinished)) return 'finished';
  if (isRunning) return 'running';
  return jobs.some((job) => job.isBlocked) ? 'blocked' : 'paused';
}
