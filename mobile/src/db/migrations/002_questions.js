export default `
  CREATE TABLE questions (
    id TEXT PRIMARY KEY,
    gameId TEXT NOT NULL REFERENCES games (id),
    text TEXT NOT NULL,
    previousText TEXT,
    searchText TEXT NOT NULL,
    status TEXT NOT NULL,
    answerSegments TEXT NOT NULL,
    sources TEXT NOT NULL,
    uncoveredText TEXT,
    searchedPageCount INTEGER,
    viaVoice INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE INDEX questionsByTime ON questions (createdAt, id);
  CREATE INDEX questionsByGame ON questions (gameId);
`;
