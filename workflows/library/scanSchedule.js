// A scan compares every library file with the database. Its time grows with the library, so a
// launch runs one only when isScanDue.

import { getSetting, setSetting } from '../../database/settings';
import {
  getScanMarkerPath,
  PENDING_DELETION_DIRECTORY,
  SCAN_MARKERS_DIRECTORY,
} from '../../models/paths';
import { discardFiles } from '../fileOperations';

const LAST_SCAN_SETTING = 'lastScanTimeMs';
const SCAN_INTERVAL_MS = 30 * 24 * 60 * 60 * 1000;
const MARKER_BYTES = Uint8Array.of(0);

/** True for a new database, after SCAN_INTERVAL_MS, a request or an interrupted deletion. */
export async function isScanDue({ database, files }) {
  const lastScanTimeMs = await getSetting(database, LAST_SCAN_SETTING);
  const hasEntries = async (directory) => (await files.list(directory)).length > 0;
  return (
    lastScanTimeMs === null ||
    Math.abs(Date.now() - lastScanTimeMs) >= SCAN_INTERVAL_MS ||
    (await hasEntries(SCAN_MARKERS_DIRECTORY)) ||
    hasEntries(PENDING_DELETION_DIRECTORY)
  );
}

/** Makes the next launch scan. Resolves to the path of the marker that records the request. */
export async function requestScan({ crypto, files }) {
  const markerPath = getScanMarkerPath(crypto.createUuid());
  await files.writeBytes(markerPath, MARKER_BYTES);
  return markerPath;
}

/** Runs `task`, and makes the next launch scan if the process ends before `task` does. */
export async function withScanMarker(services, task) {
  const markerPath = await requestScan(services);
  try {
    return await task();
  } finally {
    await discardFiles(services.files, [markerPath]);
  }
}

export async function recordScan({ database, files }) {
  await setSetting(database, LAST_SCAN_SETTING, Date.now());
  await files.remove(SCAN_MARKERS_DIRECTORY);
}
