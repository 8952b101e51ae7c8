/** An app that a file was shared to may read it later, so a few outputs outlive their screen. */
export const RETAINED_JOB_COUNT = 5;

export const ANIMATION_FILE_TYPES = {
  video: { extension: 'mp4', mimeType: 'video/mp4' },
  gif: { extension: 'gif', mimeType: 'image/gif' },
};

export function createAnimationJob({ id, photoId, options }) {
  return { ...options, id, photoId, status: 'rendering', outputPath: null };
}

/** Returns the options with which `job` was created. */
export function getJobOptions({ id, photoId, status, outputPath, ...options }) {
  return options;
}

/** Returns the jobs to delete, given every job from oldest to newest. */
export function findExpiredJobs(jobs) {
  return jobs.slice(0, -RETAINED_JOB_COUNT);
}
