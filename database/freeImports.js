/** Lists the identities of the photos that used a free import, including deleted ones. */
export function listFreeImports(database) {
  return database.select('SELECT * FROM freeImports');
}

/** Records a free photo's identity. A new `sensorSha1` increments `freeImportsUsed`. */
export function saveFreeImport(database, { sensorSha1, cameraSerial, cameraFileId }) {
  return database.write(
    { table: 'entitlement' },
    `INSERT INTO freeImports (sensorSha1, cameraSerial, cameraFileId) VALUES (?, ?, ?)
     ON CONFLICT (sensorSha1) DO UPDATE
     SET cameraSerial = excluded.cameraSerial, cameraFileId = excluded.cameraFileId
     WHERE excluded.cameraSerial IS NOT NULL AND excluded.cameraFileId IS NOT NULL`,
    [sensorSha1, cameraSerial, cameraFileId],
  );
}

export async function hasFreeImport(database, sensorSha1) {
  const freeImports = await listFreeImports(database);
  return freeImports.some((freeImport) => freeImport.sensorSha1 === sensorSha1);
}

/** Whether a photo that used a free import is no longer on the phone. */
export async function hasDeletedFreeImport(database) {
  const rows = await database.select(
    'SELECT 1 FROM freeImports LEFT JOIN photos USING (sensorSha1) WHERE photos.id IS NULL',
  );
  return rows.length > 0;
}
