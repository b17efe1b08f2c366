export default `
  CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  CREATE TABLE games (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    year INTEGER,
    imageUrl TEXT NOT NULL DEFAULT '',
    thumbnailUrl TEXT NOT NULL DEFAULT '',
    themeColor TEXT NOT NULL DEFAULT '',
    complexity REAL,
    rating REAL,
    description TEXT NOT NULL DEFAULT '',
    descriptionLang TEXT NOT NULL DEFAULT '',
    minPlayers INTEGER,
    maxPlayers INTEGER,
    playingTimeMin INTEGER,
    minAge INTEGER,
    isExpansion INTEGER NOT NULL DEFAULT 0,
    lastUsedAt TEXT
  ) STRICT;

  CREATE INDEX gamesByLastUse ON games (lastUsedAt) WHERE lastUsedAt IS NOT NULL;
`;
