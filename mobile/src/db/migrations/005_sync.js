const IS_TRACKING = '(SELECT isTracking FROM syncAccount)';

const buildDirtyMark = (type, id) => `
  INSERT INTO syncRecords (type, id) VALUES ('${type}', ${id})
  ON CONFLICT (type, id) DO UPDATE SET isDirty = 1, errorCode = NULL;`;

// A record that was never sent needs no tombstone. The server has a question's text in any case.
const buildDeletionMark = (type, id) => `
  ${buildDirtyMark(type, id)}
  DELETE FROM syncRecords WHERE type = '${type}' AND id = ${id}
    AND type <> 'question' AND version = 0 AND NOT isOnServer AND stagedChange IS NULL;`;

const buildTracking = ({ table, type, idColumn = 'id', updateEvent = 'UPDATE' }) => `
  INSERT INTO syncRecords (type, id) SELECT '${type}', ${idColumn} FROM ${table};
  CREATE TRIGGER ${table}Inserted AFTER INSERT ON ${table} WHEN ${IS_TRACKING}
  BEGIN ${buildDirtyMark(type, `NEW.${idColumn}`)} END;
  CREATE TRIGGER ${table}Updated AFTER ${updateEvent} ON ${table} WHEN ${IS_TRACKING}
  BEGIN ${buildDirtyMark(type, `NEW.${idColumn}`)} END;
  CREATE TRIGGER ${table}Deleted AFTER DELETE ON ${table} WHEN ${IS_TRACKING}
  BEGIN ${buildDeletionMark(type, `OLD.${idColumn}`)} END;`;

// Triggers mark a record as dirty in the transaction that changes it, so no edit can be missed.
export default `
  -- One row. isTracking is 0 only inside a transaction that stores the server's records.
  CREATE TABLE syncAccount (
    ownerId TEXT,
    ownerEmail TEXT,
    cursor TEXT,
    lastSyncAt TEXT,
    isTracking INTEGER NOT NULL
  ) STRICT;
  INSERT INTO syncAccount (isTracking) VALUES (1);

  -- See TrackedRecord.
  CREATE TABLE syncRecords (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    version INTEGER NOT NULL DEFAULT 0,
    isOnServer INTEGER NOT NULL DEFAULT 0,
    isDirty INTEGER NOT NULL DEFAULT 1,
    stagedChange TEXT,
    errorCode TEXT,
    deviceConflict TEXT,
    communityConflict TEXT,
    hasConflict INTEGER AS (deviceConflict IS NOT NULL OR communityConflict IS NOT NULL),
    isUnsynced INTEGER AS (isDirty OR stagedChange IS NOT NULL OR hasConflict),
    PRIMARY KEY (type, id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX unsyncedRecords ON syncRecords (isUnsynced, type) WHERE isUnsynced = 1;
  CREATE INDEX stagedRecords ON syncRecords (type) WHERE stagedChange IS NOT NULL;
  CREATE INDEX conflictedRecords ON syncRecords (version) WHERE hasConflict = 1;
  CREATE INDEX failedRecords ON syncRecords (errorCode) WHERE errorCode IS NOT NULL;

  -- A file without a remoteKey is to be uploaded, and a remoteKey without a file downloaded.
  CREATE TABLE syncPhotos (
    id TEXT PRIMARY KEY,
    playId TEXT NOT NULL,
    hasFile INTEGER NOT NULL DEFAULT 0,
    remoteKey TEXT,
    failureCount INTEGER NOT NULL DEFAULT 0,
    retryAt TEXT NOT NULL DEFAULT '',
    errorCode TEXT
  ) STRICT;

  ${buildTracking({ table: 'players', type: 'player' })}
  ${buildTracking({ table: 'plays', type: 'play', updateEvent: 'UPDATE OF updatedAt, gameId' })}
  ${buildTracking({ table: 'collectionItems', type: 'collectionItem', idColumn: 'gameId' })}
  ${buildTracking({ table: 'wishlistItems', type: 'wishlistItem', idColumn: 'gameId' })}
  ${buildTracking({ table: 'questions', type: 'question' })}

  CREATE TRIGGER playExpansionsUpdated AFTER UPDATE OF gameId ON playExpansions WHEN ${IS_TRACKING}
  BEGIN ${buildDirtyMark('play', 'NEW.playId')} END;

  CREATE TRIGGER playPhotosInserted AFTER INSERT ON playPhotos WHEN ${IS_TRACKING}
  BEGIN
    INSERT INTO syncPhotos (id, playId, hasFile) VALUES (NEW.id, NEW.playId, 1)
    ON CONFLICT (id) DO UPDATE SET playId = NEW.playId, hasFile = 1;
  END;

  INSERT INTO syncRecords (type, id) SELECT 'game', id FROM games WHERE id LIKE 'custom-%';
  CREATE TRIGGER gamesInserted AFTER INSERT ON games
  WHEN NEW.id LIKE 'custom-%' AND ${IS_TRACKING}
  BEGIN ${buildDirtyMark('game', 'NEW.id')} END;
  CREATE TRIGGER gamesUpdated AFTER UPDATE OF name ON games
  WHEN NEW.id LIKE 'custom-%' AND NEW.name <> OLD.name AND ${IS_TRACKING}
  BEGIN ${buildDirtyMark('game', 'NEW.id')} END;
  CREATE TRIGGER gamesDeleted AFTER DELETE ON games
  WHEN OLD.id LIKE 'custom-%' AND ${IS_TRACKING}
  BEGIN ${buildDeletionMark('game', 'OLD.id')} END;
`;
