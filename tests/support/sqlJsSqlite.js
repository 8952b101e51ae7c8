import initSqlJs from 'sql.js';

let sqlJsPromise;

/** Decodes the column names once, where `getAsObject` would do so for every row. */
function readRows(statement) {
  const columnNames = statement.getColumnNames();
  const rows = [];
  while (statement.step()) {
    const values = statement.get();
    rows.push(Object.fromEntries(columnNames.map((name, index) => [name, values[index]])));
  }
  return rows;
}

/** The methods of an expo-sqlite connection that the app uses. */
function createConnection(database, isOpen) {
  function assertOpen() {
    if (!isOpen()) throw new Error('Access to closed resource');
  }

  async function getAllAsync(sql, parameters) {
    assertOpen();
    const statement = database.prepare(sql, parameters);
    try {
      return readRows(statement);
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    async execAsync(sql) {
      assertOpen();
      database.run(sql);
    },
    async closeAsync() {},
  };
}

/**
 * The `sqlite` service on sql.js. Like a new process, each `openDatabase()` invalidates the previous
 * connection and rolls back its open transaction.
 *
 * Tests also get the database `file`, with `readBytes()` and `writeBytes(bytes)`, and
 * `freeMemory()`, since WebAssembly memory is not garbage-collected.
 */
export async function createSqlJsSqlite() {
  sqlJsPromise ??= initSqlJs();
  const { Database } = await sqlJsPromise;
  let database = new Database();
  let connection = null;

  const file = {
    readBytes: () => database.export(),
    writeBytes(bytes) {
      connection = null;
      database.close();
      database = new Database(bytes.slice());
    },
  };

  return {
    async openDatabase() {
      const newConnection = createConnection(database, () => connection === newConnection);
      connection = newConnection;
      await Promise.allSettled([newConnection.execAsync('ROLLBACK')]);
      return newConnection;
    },
    quarantineDatabase: async () => file.writeBytes(new Uint8Array()),
    file,
    freeMemory: () => database.close(),
  };
}
