import { getJobFraction, getQueueStatus, isJobFinished } from '../../models/importJob';
import { createStore } from '../../utils/createStore';
import { createTimeEstimator } from './timeEstimator';

const PROGRESS_INTERVAL_MS = 200;

/**
 * The jobs of the import queue, in order, and the state that screens see. Changes reach that state
 * on `publishState()`. Byte counts reach it at most every PROGRESS_INTERVAL_MS, in constant time, as
 * `activeJob`, which is null or a newer version of one job in `jobs`.
 *
 * @param {(job: ImportJob) => boolean} canRunJob Whether an unfinished job can make progress now.
 */
export function createJobList(canRunJob) {
  const store = createStore({
    status: 'idle',
    jobs: [],
    jobsById: new Map(),
    activeJob: null,
    finishedCount: 0,
    fraction: 0,
    secondsLeft: null,
  });
  const jobsById = new Map();
  let estimator = createTimeEstimator();
  let publishTimer = null;

  const listJobs = () => [...jobsById.values()];
  const findRunnableJob = () => listJobs().find((job) => !isJobFinished(job) && canRunJob(job));

  function getQueueProgress(status, doneCount) {
    const jobCount = jobsById.size;
    return {
      fraction: jobCount > 0 ? doneCount / jobCount : 0,
      secondsLeft: status === 'running' ? estimator.getSecondsLeft(jobCount - doneCount) : null,
    };
  }

  function publishProgress(jobId) {
    publishTimer = null;
    const { status, finishedCount } = store.getState();
    const activeJob = jobsById.get(jobId);
    const doneCount = finishedCount + getJobFraction(activeJob);
    store.setState({ activeJob, ...getQueueProgress(status, doneCount) });
  }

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
      activeJob: null,
      finishedCount: jobs.filter(isJobFinished).length,
      ...getQueueProgress(status, doneCount),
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
      publishTimer ??= setTimeout(() => publishProgress(jobId), PROGRESS_INTERVAL_MS);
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
