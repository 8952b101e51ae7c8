import { AppError } from '../utils/AppError';
import { createDatabase, toDatabaseError } from './createDatabase';
import { migrateDatabase, SCHEMA_VERSION } from './migrations';

/** Returns the schema version of a database that this app can use. Writes nothing. */
async function inspectConnection(connection) {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version');
  if (version > SCHEMA_VERSION) {
    throw new AppError(
      'databaseTooNew',
      `Schema version ${version} is newer than the supported version ${SCHEMA_VERSION}`,
    );
  }
  const [{ quick_check: result }] = await connection.getAllAsync('PRAGMA quick_check(1)');
  if (result !== 'ok') {
    throw new AppError('databaseUnavailable', `quick_check reported: ${result}`, {
      isCorrupt: true,
    });
  }
  return version;
}

async function connectAndMigrate(sqlite) {
  let connection;
  try {
    connection = await sqlite.openDatabase();
    const version = await inspectConnection(connection);
    await connection.execAsync('PRAGMA foreign_keys = ON');
    const database = createDatabase(connection);
    await migrateDatabase(database, version);
    return database;
  } catch (error) {
    await Promise.allSettled([connection?.closeAsync()]);
    throw error instanceof AppError ? error : toDatabaseError(error);
  }
}

/**
 * Opens and migrates the database. Only a file that SQLite reports as corrupt is replaced by an
 * empty one: any other failure may be transient, and leaves the file as it is.
 */
export async function openDatabase(sqlite) {
  try {
    return await connectAndMigrate(sqlite);
  } catch (error) {
    if (!error.isCorrupt) throw error;
    await sqlite.quarantineDatabase();
    return connectAndMigrate(sqlite);
  }
}
