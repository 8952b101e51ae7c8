export async function getEdit(database, photoId) {
  const [edit = null] = await database.select(
    `SELECT photoId, focus, aperture, brightness, contrast, saturation, updatedAt
     FROM edits WHERE photoId = ?`,
    [photoId],
  );
  return edit;
}

/** Stores the edit as the next revision. Does nothing if the photo is not on the phone. */
export function upsertEdit(database, edit) {
  const { photoId, focus, aperture, brightness, contrast, saturation, updatedAt } = edit;
  return database.write(
    { table: 'edits', keys: [photoId] },
    `INSERT OR REPLACE INTO edits
       (photoId, focus, aperture, brightness, contrast, saturation, updatedAt, revision)
     SELECT id, ?, ?, ?, ?, ?, ?, COALESCE(revision, 0) + 1
     FROM photos LEFT JOIN edits ON edits.photoId = photos.id
     WHERE id = ? AND lfPath IS NOT NULL`,
    [focus, aperture, brightness, contrast, saturation, updatedAt, photoId],
  );
}

export function removeEdits(database, photoIds) {
  return database.write(
    { table: 'edits', keys: photoIds },
    'DELETE FROM edits WHERE photoId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photoIds)],
  );
}
