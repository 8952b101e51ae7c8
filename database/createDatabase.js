import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { AppError } from '../utils/AppError';

// expo-sqlite gives all failures one code, so only SQLite's message tells them apart.
const DISK_FULL_MESSAGE = /database or disk is full/;
const CORRUPTION_MESSAGE = /file is not a database|malformed|unsupported file format/;

/** Converts an expo-sqlite failure to an AppError, with `isCorrupt` set if the file is damaged. */
export function toDatabaseError(cause) {
  const code = DISK_FULL_MESSAGE.test(cause.message) ? 'notEnoughStorage' : 'databaseUnavailable';
  return new AppError(code, `SQLite failed: ${cause.message}`, {
    cause,
    isCorrupt: CORRUPTION_MESSAGE.test(cause.message),
  });
}

function throwDatabaseError(cause) {
  throw toDatabaseError(cause);
}

/** Issues statements for the task that holds the queue, and collects what to emit in `events`. */
function createSession(connection, events) {
  const session = {
    execute: (sql) => connection.execAsync(sql).catch(throwDatabaseError),
    select: (sql, parameters = []) =>
      connection.getAllAsync(sql, parameters).catch(throwDatabaseError),
    async write({ table, keys }, sql, parameters = []) {
      await connection.runAsync(sql, parameters).catch(throwDatabaseError);
      session.emitOnCommit(table, keys);
    },
    emitOnCommit: (name, payload) => events.push({ name, payload }),
    transact: (task) => task(session),
  };
  return session;
}

// withTransactionAsync is not used: after a full disk SQLite has already rolled back, and the
// failure of its ROLLBACK would replace the original error.
async function runTransaction(session, task) {
  await session.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(session);
    await session.execute('COMMIT');
    return result;
  } catch (error) {
    await Promise.allSettled([session.execute('ROLLBACK')]);
    throw error;
  }
}

/**
 * Serialises all use of an expo-sqlite connection, so that no statement joins or observes another
 * caller's transaction.
 *
 * - `select(sql, parameters)` resolves to the rows.
 * - `write({ table, keys }, sql, parameters)` runs one statement that changes `table`.
 * - `transact(task)` passes `task` a transaction, which every query function accepts in place of
 *   the database. Using the database itself inside `task` would wait forever.
 * - `subscribe(table, listener)` calls `listener(keys)` after each committed write to `table`, and
 *   returns a function that unsubscribes. A transaction's `emitOnCommit(name, payload)` reaches
 *   the subscribers of `name` in the same way.
 */
export function createDatabase(connection) {
  const mutex = new Mutex();
  const emitter = mitt();

  async function enqueueTask(task) {
    const events = [];
    const result = await mutex.runExclusive(() => task(createSession(connection, events)));
    // The callback is async so that a listener's exception cannot report a committed write as failed.
    events.forEach(async ({ name, payload }) => emitter.emit(name, payload));
    return result;
  }

  return {
    select: (...args) => enqueueTask((session) => session.select(...args)),
    write: (...args) => enqueueTask((session) => session.write(...args)),
    transact: (task) => enqueueTask((session) => runTransaction(session, task)),
    subscribe(table, listener) {
      emitter.on(table, listener);
      return () => emitter.off(table, listener);
    },
  };
}
