import { flushPromises } from './flushPromises';

/** Asserts the status of an import queue and of each job, once all work that is not held is done. */
export async function expectQueue(queue, expectedStatus, expectedJobStatuses) {
  await flushPromises();
  const { status, jobs } = queue.getState();
  expect([status, jobs.map((job) => job.status)]).toEqual([expectedStatus, expectedJobStatuses]);
}
