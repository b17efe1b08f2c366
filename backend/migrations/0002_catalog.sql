-- In games, 0 and '' mean unknown.
CREATE TABLE games (
    id               text PRIMARY KEY,
    source           smallint NOT NULL,
    name             text NOT NULL,
    alternate_names  jsonb,
    year             integer NOT NULL,
    is_expansion     boolean NOT NULL,
    min_players      integer NOT NULL,
    max_players      integer NOT NULL,
    playing_time_min integer NOT NULL,
    min_age          integer NOT NULL,
    rating           double precision NOT NULL,
    rating_count     integer NOT NULL,
    complexity       double precision NOT NULL,
    categories       jsonb,
    mechanics        jsonb,
    art_version      text NOT NULL DEFAULT '',
    theme_color      text NOT NULL DEFAULT ''
);

CREATE INDEX games_popularity_index ON games (rating_count DESC, name) WHERE NOT is_expansion;

CREATE TABLE game_descriptions (
    game_id  text NOT NULL REFERENCES games ON DELETE CASCADE,
    language text NOT NULL,
    text     text NOT NULL,
    PRIMARY KEY (game_id, language)
);

CREATE TABLE game_galleries (
    game_id text PRIMARY KEY REFERENCES games ON DELETE CASCADE,
    photos  jsonb
);

-- The search index: one row for each distinct normalized name of a game.
CREATE TABLE game_names (
    game_id    text NOT NULL REFERENCES games ON DELETE CASCADE,
    words      text NOT NULL,
    name_key   text NOT NULL,
    terms      tsvector NOT NULL,
    popularity real NOT NULL
);

CREATE INDEX game_names_game_id_index ON game_names (game_id);
CREATE INDEX game_names_name_key_index ON game_names (name_key);
-- Every search would scan the pending list that fastupdate keeps.
CREATE INDEX game_names_terms_index ON game_names USING gin (terms) WITH (fastupdate = off);
CREATE INDEX game_names_popular_terms_index ON game_names USING gin (terms) WITH (fastupdate = off)
WHERE popularity >= 3;

-- Two words share a key when their first five letters differ by at most one edit.
CREATE FUNCTION list_spelling_keys(word text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY[
    substr(word, 2, 4),
    substr(word, 1, 1) || substr(word, 3, 3),
    substr(word, 1, 2) || substr(word, 4, 2),
    substr(word, 1, 3) || substr(word, 5, 1),
    substr(word, 1, 4)
];

-- The vocabulary against which typos are corrected.
CREATE TABLE game_name_words (
    word text PRIMARY KEY
);

CREATE INDEX game_name_words_spelling_index ON game_name_words
USING gin (list_spelling_keys(word)) WITH (fastupdate = off);

CREATE TABLE ranking_snapshots (
    date     date PRIMARY KEY,
    source   text NOT NULL,
    game_ids jsonb
);

-- Until expires_at, the subject is either being fetched or not due to be fetched again.
CREATE TABLE catalog_refreshes (
    kind       text NOT NULL,
    subject    text NOT NULL,
    is_pending boolean NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (kind, subject)
);
