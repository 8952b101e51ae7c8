/** Resolves to the stored value, or null if `key` was never set. */
export async function getSetting(database, key) {
  const [row] = await database.select('SELECT value FROM settings WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

/** Stores any JSON value. */
export function setSetting(database, key, value) {
  return database.write(
    { table: 'settings', keys: [key] },
    'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
}
