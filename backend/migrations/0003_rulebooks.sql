-- A distinct PDF and the state of its ingestion. Any number of rulebooks share it.
CREATE TABLE rulebook_files (
    id                   uuid PRIMARY KEY,
    sha256               text NOT NULL UNIQUE,
    status               text NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    failure              text NOT NULL,
    language             text NOT NULL,
    page_count           integer NOT NULL,
    processed_page_count integer NOT NULL,
    rendered_page_count  integer NOT NULL,
    attempt_count        integer NOT NULL,
    -- The worker that is reading the file keeps this in the future.
    lease_expires_at     timestamptz NOT NULL
);

CREATE INDEX rulebook_files_processing_idx ON rulebook_files (lease_expires_at) WHERE status = 'processing';

CREATE TABLE rulebook_passages (
    file_id        uuid NOT NULL REFERENCES rulebook_files (id) ON DELETE CASCADE,
    position       integer NOT NULL,
    page           integer NOT NULL,
    section        text NOT NULL,
    parent_section text NOT NULL,
    kind           text NOT NULL,
    marker         text NOT NULL,
    -- The text and the rectangles of each sentence.
    sentences      json NOT NULL,
    PRIMARY KEY (file_id, position)
);

CREATE TABLE rulebooks (
    id               uuid PRIMARY KEY,
    -- No foreign key: a game that a player added by name has no catalogue row.
    game_id          text NOT NULL,
    -- NULL for a public rulebook.
    owner_id         uuid REFERENCES users (id) ON DELETE CASCADE,
    -- NULL until a link is downloaded.
    file_id          uuid REFERENCES rulebook_files (id),
    title            text NOT NULL,
    origin           text NOT NULL CHECK (origin IN ('library', 'found', 'player')),
    source_url       text NOT NULL,
    download_failure text NOT NULL,
    -- Names a starter rulebook across releases.
    seed_key         text UNIQUE,
    created_at       timestamptz NOT NULL,
    CHECK ((origin = 'player') = (owner_id IS NOT NULL))
);

CREATE INDEX rulebooks_game_id_owner_id_idx ON rulebooks (game_id, owner_id);
CREATE INDEX rulebooks_owner_id_idx ON rulebooks (owner_id);
CREATE INDEX rulebooks_file_id_idx ON rulebooks (file_id);

-- File ids that may have blobs but have no file: an upload in progress, or a deleted file.
CREATE TABLE rulebook_orphans (
    file_id    uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
);

CREATE TABLE rulebook_searches (
    game_id    text NOT NULL,
    language   text NOT NULL,
    status     text NOT NULL CHECK (status IN ('searching', 'found', 'exhausted')),
    miss_count integer NOT NULL,
    retry_at   timestamptz NOT NULL,
    PRIMARY KEY (game_id, language)
);

CREATE INDEX rulebook_searches_status_retry_at_idx ON rulebook_searches (status, retry_at);

CREATE TABLE rulebook_reports (
    rulebook_id uuid NOT NULL REFERENCES rulebooks (id) ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    reason      text NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (rulebook_id, user_id)
);

CREATE INDEX rulebook_reports_user_id_idx ON rulebook_reports (user_id);

-- Public files that the operator removed, which neither a search nor seeding adds again.
CREATE TABLE rulebook_removals (
    game_id text NOT NULL,
    sha256  text NOT NULL,
    PRIMARY KEY (game_id, sha256)
);
