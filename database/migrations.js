/**
 * MIGRATIONS[n] takes the schema from version n to n + 1. Append to change the schema; never edit
 * a released entry. docs/storage.md describes the columns.
 */
const MIGRATIONS = [
  `CREATE TABLE photos (
     id TEXT PRIMARY KEY,
     cameraSerial TEXT,
     cameraFileId TEXT,
     model TEXT NOT NULL,
     name TEXT NOT NULL,
     capturedAt TEXT NOT NULL,
     state TEXT NOT NULL CHECK (state IN ('onCamera', 'onPhone', 'deletedFromCamera')),
     isOnRoll INTEGER NOT NULL,
     wasOnRoll INTEGER NOT NULL,
     listedSizeBytes INTEGER,
     listedSha1 TEXT,
     sizeBytes INTEGER,
     importedAt TEXT,
     lfPath TEXT CHECK ((lfPath IS NULL) = (state = 'onCamera')),
     sensorSha1 TEXT UNIQUE,
     info TEXT,
     isFreeImport INTEGER NOT NULL,
     cameraThumbPath TEXT,
     tilePath TEXT,
     tileRevision INTEGER,
     thumbPath TEXT GENERATED ALWAYS AS (COALESCE(tilePath, cameraThumbPath)),
     UNIQUE (cameraSerial, cameraFileId)
   ) STRICT;

   CREATE TABLE edits (
     photoId TEXT PRIMARY KEY REFERENCES photos (id),
     focus REAL NOT NULL,
     aperture REAL NOT NULL,
     brightness REAL NOT NULL,
     contrast REAL NOT NULL,
     saturation REAL NOT NULL,
     updatedAt TEXT NOT NULL,
     revision INTEGER NOT NULL
   ) STRICT;

   CREATE TABLE animationJobs (
     id TEXT PRIMARY KEY,
     photoId TEXT NOT NULL REFERENCES photos (id),
     focusMode TEXT NOT NULL,
     rackPoints TEXT,
     path TEXT NOT NULL,
     strength TEXT NOT NULL,
     orientation TEXT NOT NULL,
     cropPan REAL,
     durationS INTEGER NOT NULL,
     format TEXT NOT NULL,
     status TEXT NOT NULL CHECK (status IN ('idle', 'rendering', 'done', 'failed')),
     outputPath TEXT
   ) STRICT;
   CREATE INDEX animationJobsByPhoto ON animationJobs (photoId);

   CREATE TABLE entitlement (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     proActive INTEGER NOT NULL DEFAULT 0,
     proExpiresAt TEXT,
     lastVerifiedAt TEXT,
     storeStatus TEXT,
     willRenew INTEGER NOT NULL DEFAULT 0,
     isExpiryEstimated INTEGER NOT NULL DEFAULT 0,
     purchaseToken TEXT
   ) STRICT;
   INSERT INTO entitlement (id) VALUES (1);

   CREATE TABLE freeImports (
     sensorSha1 TEXT PRIMARY KEY,
     cameraSerial TEXT,
     cameraFileId TEXT
   ) STRICT;

   CREATE TABLE settings (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   ) STRICT;`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies each migration after `currentVersion` in its own transaction. */
export async function migrateDatabase(database, currentVersion) {
  for (let version = currentVersion; version < SCHEMA_VERSION; version += 1) {
    await database.transact((transaction) =>
      transaction.execute(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
