export default `
  CREATE TABLE collectionItems (
    gameId TEXT PRIMARY KEY REFERENCES games (id),
    addedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE wishlistItems (
    gameId TEXT PRIMARY KEY REFERENCES games (id),
    level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 4),
    note TEXT NOT NULL DEFAULT '',
    updatedAt TEXT NOT NULL
  ) STRICT;

  -- When, and for which language, the catalogue last gave its final reply about the game.
  ALTER TABLE games ADD COLUMN fetchedAt TEXT NOT NULL DEFAULT '';
  ALTER TABLE games ADD COLUMN fetchedLanguage TEXT NOT NULL DEFAULT '';

  -- The values of imageUrl and thumbnailUrl whose files are on the device.
  ALTER TABLE games ADD COLUMN savedImageUrl TEXT NOT NULL DEFAULT '';
  ALTER TABLE games ADD COLUMN savedThumbnailUrl TEXT NOT NULL DEFAULT '';
`;
