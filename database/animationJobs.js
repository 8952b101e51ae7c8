const CHANGE = { table: 'animationJobs' };

const COLUMNS = [
  'id',
  'photoId',
  'focusMode',
  'rackPoints',
  'path',
  'strength',
  'orientation',
  'cropPan',
  'durationS',
  'format',
  'status',
  'outputPath',
];

/** Lists the jobs of one photo, or of all photos without `photoId`, in the order last saved. */
export async function listAnimationJobs(database, photoId = null) {
  const rows = await database.select(
    'SELECT * FROM animationJobs WHERE photoId = COALESCE(?, photoId) ORDER BY rowid',
    [photoId],
  );
  return rows.map((row) => ({ ...row, rackPoints: JSON.parse(row.rackPoints) }));
}

/** Inserts or replaces a whole AnimationJob. */
export function saveAnimationJob(database, job) {
  const row = { ...job, rackPoints: job.rackPoints && JSON.stringify(job.rackPoints) };
  return database.write(
    CHANGE,
    `INSERT OR REPLACE INTO animationJobs (${COLUMNS.join(', ')})
     VALUES (${COLUMNS.map(() => '?').join(', ')})`,
    COLUMNS.map((column) => row[column] ?? null),
  );
}

export function failInterruptedAnimationJobs(database) {
  return database.write(
    CHANGE,
    "UPDATE animationJobs SET status = 'failed', outputPath = NULL WHERE status = 'rendering'",
  );
}

export function removeAnimationJob(database, jobId) {
  return database.write(CHANGE, 'DELETE FROM animationJobs WHERE id = ?', [jobId]);
}

export function removeAnimationJobsOfPhotos(database, photoIds) {
  return database.write(
    CHANGE,
    'DELETE FROM animationJobs WHERE photoId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photoIds)],
  );
}
