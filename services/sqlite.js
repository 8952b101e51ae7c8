import { openDatabaseAsync } from 'expo-sqlite';

import { createFiles } from './files';

const DATABASE_NAME = 'refocal.db';
// expo-sqlite's default directory, relative to the document directory on both platforms.
const DATABASE_PATH = `SQLite/${DATABASE_NAME}`;

/**
 * - `openDatabase()` resolves to an expo-sqlite connection, creating the file if necessary.
 * - `quarantineDatabase()` renames the closed database, so that the next one starts empty.
 */
export function createSqlite() {
  return {
    // App mounts again when Android recreates the activity. A cached connection would then be
    // closed as soon as the first mount's object is garbage-collected.
    openDatabase: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
    async quarantineDatabase() {
      const files = createFiles();
      await files.move(DATABASE_PATH, `${DATABASE_PATH}.corrupt`);
      await files.remove(`${DATABASE_PATH}-journal`);
    },
  };
}
