import { useKeepAwake } from 'expo-keep-awake';
import { createContext, useContext, useEffect, useMemo } from 'react';

import { useStoreValue } from '../hooks/useStoreValue';
import { createImportQueue } from '../workflows/importQueue';
import { useServices } from './ServicesContext';

const ImportsContext = createContext(null);

function KeepAwake() {
  // Android rejects the deactivation if the activity has been destroyed.
  useKeepAwake('imports', { suppressDeactivateWarnings: true });
  return null;
}

export function ImportsProvider({ children }) {
  const services = useServices();
  const queue = useMemo(() => createImportQueue(services), [services]);
  const status = useStoreValue(queue, (state) => state.status);

  useEffect(() => queue.startObserving(), [queue]);

  return (
    <ImportsContext value={queue}>
      {status === 'running' && <KeepAwake />}
      {children}
    </ImportsContext>
  );
}

/**
 * Returns the queue's actions, whose identity never changes:
 *
 * - `enqueuePhotos(photos)` and `enqueueFiles(pickedFiles)`; a photo that is already queued is ignored
 * - `removeJob(jobId)` removes one job in any state, and `cancelUnfinishedJobs()` every unfinished one
 * - `retryFailedJobs()` queues the jobs that `canRetryJob` accepts again
 * - `dismissJobs(jobs)` removes finished jobs whose result the user has seen
 */
export function useImports() {
  return useContext(ImportsContext).actions;
}

/**
 * Returns `{ status, jobs, finishedCount, fraction, secondsLeft }`. `status` is idle, running,
 * paused (the app is suspended or the camera unavailable), blocked (by the quota) or finished. A
 * paused or blocked queue resumes by itself.
 */
export function useImportQueue() {
  return useStoreValue(useContext(ImportsContext), (state) => state);
}

/** Returns the ImportJob of a camera photo, or undefined. Other jobs cause no re-render. */
export function useImportJob(photoId) {
  return useStoreValue(useContext(ImportsContext), ({ activeJob, jobsById }) =>
    activeJob?.id === photoId ? activeJob : jobsById.get(photoId),
  );
}
