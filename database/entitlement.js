const SUBSCRIPTION_COLUMNS = [
  'proActive',
  'proExpiresAt',
  'lastVerifiedAt',
  'storeStatus',
  'willRenew',
  'isExpiryEstimated',
  'purchaseToken',
];

/** Reads the Entitlement. `freeImportsUsed` is the row count of freeImports, so it cannot drift. */
export async function getEntitlement(database) {
  const [row] = await database.select(
    `SELECT ${SUBSCRIPTION_COLUMNS.join(', ')},
       (SELECT COUNT(*) FROM freeImports) AS freeImportsUsed
     FROM entitlement`,
  );
  return {
    ...row,
    proActive: Boolean(row.proActive),
    willRenew: Boolean(row.willRenew),
    isExpiryEstimated: Boolean(row.isExpiryEstimated),
  };
}

/** Stores the subscription fields that `changes` holds, and ignores any other field. */
export async function updateEntitlement(database, changes) {
  const columns = SUBSCRIPTION_COLUMNS.filter((column) => changes[column] !== undefined);
  if (columns.length === 0) return;
  await database.write(
    { table: 'entitlement' },
    `UPDATE entitlement SET ${columns.map((column) => `${column} = ?`).join(', ')}`,
    columns.map((column) => changes[column]),
  );
}
