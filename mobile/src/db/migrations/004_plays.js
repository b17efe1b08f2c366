// savePlays computes the derived columns. They let the list and the stats read one covering
// index each, with no join. A change to derived columns alone leaves updatedAt as it is.
export default `
  CREATE TABLE players (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    color TEXT NOT NULL,
    isMe INTEGER NOT NULL DEFAULT 0,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE plays (
    id TEXT PRIMARY KEY,
    gameId TEXT NOT NULL REFERENCES games (id),
    playedAt TEXT,
    durationMin INTEGER,
    place TEXT NOT NULL,
    note TEXT NOT NULL,
    mode TEXT NOT NULL,
    isLowestScoreBest INTEGER NOT NULL,
    quantity INTEGER NOT NULL,
    isIgnoredInStats INTEGER NOT NULL,
    remoteId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    -- Derived:
    searchPlace TEXT NOT NULL,
    searchPlayers TEXT NOT NULL,
    statsWeight INTEGER NOT NULL,
    scoreCount INTEGER NOT NULL,
    scoreSum REAL NOT NULL,
    bestScore REAL
  ) STRICT;

  CREATE TABLE playPlayers (
    playId TEXT NOT NULL REFERENCES plays (id) ON DELETE CASCADE,
    seat INTEGER NOT NULL,
    playerId TEXT NOT NULL REFERENCES players (id),
    score TEXT,
    isWinner INTEGER NOT NULL,
    color TEXT NOT NULL,
    team INTEGER,
    role TEXT NOT NULL,
    isStartPlayer INTEGER NOT NULL,
    -- Derived:
    gameId TEXT NOT NULL REFERENCES games (id),
    playedAt TEXT,
    statsWeight INTEGER NOT NULL,
    PRIMARY KEY (playId, seat)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE playExpansions (
    playId TEXT NOT NULL REFERENCES plays (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    gameId TEXT NOT NULL REFERENCES games (id),
    PRIMARY KEY (playId, "order")
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE playPhotos (
    id TEXT PRIMARY KEY,
    playId TEXT NOT NULL REFERENCES plays (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL
  ) STRICT;

  CREATE INDEX gamesByName ON games (searchName, id);
  CREATE INDEX playsByDate ON plays (
    playedAt, createdAt, gameId, durationMin, searchPlace, searchPlayers, statsWeight
  );
  CREATE INDEX playsByDuration ON plays (
    durationMin, playedAt, gameId, searchPlace, searchPlayers
  );
  CREATE INDEX playsByGame ON plays (
    gameId, playedAt, createdAt, durationMin, searchPlace, searchPlayers,
    statsWeight, isLowestScoreBest, scoreCount, scoreSum, bestScore
  );
  CREATE INDEX playsByPlace ON plays (searchPlace, playedAt, place);
  CREATE INDEX playsByRemoteId ON plays (remoteId) WHERE remoteId IS NOT NULL;
  CREATE INDEX playPlayersByPlayer ON playPlayers (
    playerId, playedAt, gameId, statsWeight, isWinner
  );
  CREATE INDEX playExpansionsByGame ON playExpansions (gameId);
  CREATE INDEX playPhotosByPlay ON playPhotos (playId);
`;
