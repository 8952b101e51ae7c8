import { getSetting, setSetting } from '../../database/settings';

// Background development starts at launch. If it kills the process, for example by exhausting the
// phone's memory, the app would never stay open long enough to delete the photo.

const SETTING_KEY = 'unfinishedDevelopmentCount';
const MAX_UNFINISHED_COUNT = 3;

// The guard is best effort: a full disk must not stop a development that could succeed.
const readCount = async (database) => (await getSetting(database, SETTING_KEY).catch(() => 0)) ?? 0;
const writeCount = (database, count) => setSetting(database, SETTING_KEY, count).catch(() => {});

/** Whether the process ended during each of the last MAX_UNFINISHED_COUNT guarded tasks. */
export async function hasCrashedRepeatedly(database) {
  return (await readCount(database)) >= MAX_UNFINISHED_COUNT;
}

export function resetCrashGuard(database) {
  return writeCount(database, 0);
}

export async function runWithCrashGuard(database, task) {
  await writeCount(database, (await readCount(database)) + 1);
  try {
    await task();
  } finally {
    await resetCrashGuard(database);
  }
}
