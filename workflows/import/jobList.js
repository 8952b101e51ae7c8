import { getJobFraction, getQueueStatus, isJobFinished } from '../../models/importJob';
import { createStore } from '../../utils/createStore';
import { createTimeEstimator } from './timeEstimator';

const PROGRESS_INTERVAL_MS = 200;

/**
 * The jobs of the import queue, in order, and the state that screens see. Changes reach that state
 * on `publishState()`, and byte counts at most every PROGRESS_INTERVAL_MS.
 *
 * @param {(job: ImportJob) => boolean} canRunJob Whether an unfinished job can make progress now.
 */
export function createJobList(canRunJob) {
  const store = createStore({
    status: 'idle',
    jobs: [],
    jobsById: new Map(),
    fraction: 0,
    secondsLeft: null,
  });
  const jobsById = new Map();
  let estimator = createTimeEstimator();
  let publishTimer = null;

  const listJobs = () => [...jobsById.values()];
  const findRunnableJob = () => listJobs().find((job) => !isJobFinished(job) && canRunJob(job));

  function publishState() {
    clearTimeout(publishTimer);
    publishTimer = null;
    const jobs = listJobs();
    const status = getQueueStatus(jobs, Boolean(findRunnableJob()));
    const doneCount = jobs.reduce((total, job) => total + getJobFraction(job), 0);
    store.setState({
      status,
      jobs,
      jobsById: new Map(jobsById),
      fraction: jobs.length > 0 ? doneCount / jobs.length : 0,
      secondsLeft: status === 'running' ? estimator.getSecondsLeft(jobs.length - doneCount) : null,
    });
  }

  function updateJob(jobId, changes) {
    jobsById.set(jobId, { ...jobsById.get(jobId), ...changes });
  }

  function reportProgress(jobId, progress) {
    const job = jobsById.get(jobId);
    const fraction = getJobFraction({ ...job, ...progress });
    if (job.status === 'queued' || [job.status, progress.status].includes('retrying')) {
      estimator.skipInterval();
    }
    estimator.addSample(fraction);
    updateJob(jobId, { ...progress, secondsLeft: estimator.getSecondsLeft(1 - fraction) });
    if (progress.status === job.status) {
      publishTimer ??= setTimeout(publishState, PROGRESS_INTERVAL_MS);
    } else {
      publishState();
    }
  }

  function removeJob(jobId) {
    jobsById.delete(jobId);
    // The next jobs may come from a source of another speed.
    if (jobsById.size === 0) estimator = createTimeEstimator();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getJob: (jobId) => jobsById.get(jobId),
    setJob: (job) => jobsById.set(job.id, job),
    listJobs,
    findRunnableJob,
    updateJob,
    reportProgress,
    removeJob,
    publishState,
  };
}
