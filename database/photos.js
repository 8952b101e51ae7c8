const WRITABLE_COLUMNS = [
  'id',
  'cameraSerial',
  'cameraFileId',
  'model',
  'name',
  'capturedAt',
  'state',
  'isOnRoll',
  'wasOnRoll',
  'listedSizeBytes',
  'listedSha1',
  'sizeBytes',
  'importedAt',
  'lfPath',
  'sensorSha1',
  'info',
  'isFreeImport',
  'cameraThumbPath',
  'tilePath',
  'tileRevision',
];

// Records and IDs are bound as one JSON array, so that a whole roll costs one statement.
// "WHERE true" stops SQLite from parsing ON CONFLICT as a join condition.
const UPSERT_SQL = `
  INSERT INTO photos (${WRITABLE_COLUMNS.join(', ')})
  SELECT ${WRITABLE_COLUMNS.map((column) => `value ->> '${column}'`).join(', ')}
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE
  SET ${WRITABLE_COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}`;

function toPhoto(row) {
  return {
    ...row,
    isOnRoll: Boolean(row.isOnRoll),
    wasOnRoll: Boolean(row.wasOnRoll),
    isFreeImport: Boolean(row.isFreeImport),
    info: JSON.parse(row.info),
  };
}

async function selectPhotos(database, condition, parameters) {
  const rows = await database.select(
    `SELECT * FROM photos WHERE ${condition} ORDER BY capturedAt DESC, name DESC, id DESC`,
    parameters,
  );
  return rows.map(toPhoto);
}

async function selectPhoto(database, condition, parameters) {
  const [photo = null] = await selectPhotos(database, condition, parameters);
  return photo;
}

/** Lists every photo. Like all lists of photos, it is sorted newest first. */
export function listPhotos(database) {
  return selectPhotos(database, 'true');
}

export function listImportedPhotos(database) {
  return selectPhotos(database, 'lfPath IS NOT NULL');
}

export function listPhotosById(database, photoIds) {
  return selectPhotos(database, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(photoIds),
  ]);
}

export function listPhotosOfCamera(database, cameraSerial) {
  return selectPhotos(database, 'cameraSerial = ?', [cameraSerial]);
}

export function getPhoto(database, photoId) {
  return selectPhoto(database, 'id = ?', [photoId]);
}

export function findPhotoBySensorSha1(database, sensorSha1) {
  return selectPhoto(database, 'sensorSha1 = ?', [sensorSha1]);
}

/** An identity with a null part matches no photo. */
export function findPhotoByIdentity(database, { cameraSerial, cameraFileId }) {
  return selectPhoto(database, 'cameraSerial = ? AND cameraFileId = ?', [
    cameraSerial,
    cameraFileId,
  ]);
}

/**
 * Lists `{ photoId, importedAt, revision }` for each imported photo whose tile does not show its
 * latest edit. Revision 0 is the unedited photo.
 */
export function listStaleTiles(database) {
  return database.select(`
    SELECT id AS photoId, importedAt, COALESCE(revision, 0) AS revision
    FROM photos LEFT JOIN edits ON edits.photoId = photos.id
    WHERE lfPath IS NOT NULL AND tileRevision IS NOT COALESCE(revision, 0)
    ORDER BY updatedAt DESC, capturedAt DESC`);
}

/** Inserts or replaces whole records. Read them in the same transaction, or a change may be lost. */
export async function savePhotos(database, photos) {
  if (photos.length === 0) return;
  const keys = photos.map((photo) => photo.id);
  await database.write({ table: 'photos', keys }, UPSERT_SQL, [JSON.stringify(photos)]);
}

export async function removePhotos(database, photos) {
  if (photos.length === 0) return;
  const keys = photos.map((photo) => photo.id);
  await database.write(
    { table: 'photos', keys },
    'DELETE FROM photos WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(keys)],
  );
}
