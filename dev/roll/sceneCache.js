import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { Semaphore } from 'async-mutex';
import { buildSync } from 'esbuild';

import { computeSha1 } from '../scenes/container';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_ROOT = path.join(ROOT_DIRECTORY, '.cache/scenes');
const MAX_WORKER_COUNT = 2;
// An import waits for its photo, whereas scenes are rendered ahead of need.
const JOB_PRIORITIES = { exposePhoto: 1, renderScene: 0 };

const workerSemaphore = new Semaphore(MAX_WORKER_COUNT);
const jobsByPath = new Map();

const workerSource = buildSync({
  entryPoints: [path.join(__dirname, 'sceneWorker.js')],
  absWorkingDir: ROOT_DIRECTORY,
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles[0].text;

// The directory is named after the generator's code, so editing a scene invalidates its files.
const cacheDirectory = path.join(CACHE_ROOT, computeSha1(workerSource));

export function getCachePath(fileName) {
  return path.join(cacheDirectory, fileName);
}

/** Removes the files that earlier versions of the generator wrote. */
export function removeStaleFiles() {
  mkdirSync(CACHE_ROOT, { recursive: true });
  for (const name of readdirSync(CACHE_ROOT)) {
    const directory = path.join(CACHE_ROOT, name);
    if (directory !== cacheDirectory) rmSync(directory, { recursive: true });
  }
}

async function runWorker(workerData) {
  mkdirSync(cacheDirectory, { recursive: true });
  await once(new Worker(workerSource, { eval: true, execArgv: [], workerData }), 'exit');
}

/** Resolves to the path of `fileName`, which a job of sceneWorker.js writes if it is missing. */
export async function ensureCachedFile(fileName, jobName, parameters) {
  const outputPath = getCachePath(fileName);
  if (!jobsByPath.has(outputPath) && !existsSync(outputPath)) {
    const job = workerSemaphore
      .runExclusive(
        () => runWorker({ jobName, outputPath, parameters }),
        1,
        JOB_PRIORITIES[jobName],
      )
      .finally(() => jobsByPath.delete(outputPath));
    jobsByPath.set(outputPath, job);
  }
  await jobsByPath.get(outputPath);
  return outputPath;
}
