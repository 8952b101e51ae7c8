import { failInterruptedAnimationJobs } from '../database/animationJobs';
import { openDatabase } from '../database/openDatabase';
import { EXPORTS_DIRECTORY, PICKED_FILES_DIRECTORY, TEMPORARY_DIRECTORY } from '../models/paths';
import { discardFiles } from './fileOperations';
import { indexOriginals } from './library/indexOriginals';
import { settlePendingDeletions } from './library/pendingDeletions';
import {
  reconcileDerivedFiles,
  removeRecordsWithoutOriginal,
  removeUnreferencedOutputs,
} from './library/reconcileFiles';
import { isScanDue, recordScan } from './library/scanSchedule';

async function scanLibrary(services) {
  await removeRecordsWithoutOriginal(services);
  const isComplete = await indexOriginals(services);
  await reconcileDerivedFiles(services);
  if (isComplete) await recordScan(services);
}

// Each step relies on those before it, so the first failure must end the sequence.
async function recoverLibrary(services) {
  const { database, files } = services;
  await discardFiles(files, [TEMPORARY_DIRECTORY, EXPORTS_DIRECTORY, PICKED_FILES_DIRECTORY]);
  const needsScan = await isScanDue(services);
  await settlePendingDeletions(services);
  if (needsScan) await scanLibrary(services);
  await failInterruptedAnimationJobs(database);
  await removeUnreferencedOutputs(services);
}

/**
 * Opens the database and repairs whatever an interrupted run left behind (see docs/storage.md).
 * Rejects with databaseTooNew, databaseUnavailable or notEnoughStorage.
 */
export async function openLibrary(services) {
  const database = await openDatabase(services.sqlite);
  // A failed repair is repeated at the next launch. It must not keep the user out of the app, which
  // is where a full disk is relieved by deleting photos.
  await Promise.allSettled([recoverLibrary({ ...services, database })]);
  return database;
}
