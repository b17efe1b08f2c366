-- Every write to a user's records locks this row, so versions are committed in order.
CREATE TABLE sync_states (
    user_id      uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    version      bigint NOT NULL,
    epoch        uuid NOT NULL,
    record_count integer NOT NULL,
    byte_count   bigint NOT NULL
);

-- Earlier values of sync_states. A cursor that names none of them is from before a restore.
CREATE TABLE sync_epochs (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    epoch      uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, epoch)
);

CREATE TABLE sync_records (
    user_id            uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    type               text NOT NULL,
    id                 text NOT NULL,
    version            bigint NOT NULL,
    edit_version       bigint NOT NULL,
    -- NULL in a tombstone.
    data               json,
    community_conflict json,
    byte_count         integer NOT NULL,
    PRIMARY KEY (user_id, id, type)
);

CREATE INDEX sync_records_version_idx ON sync_records (user_id, version);

-- The changes that were applied, so that a replay gets its first result.
CREATE TABLE sync_receipts (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    change_id  uuid NOT NULL,
    version    bigint NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, change_id)
);

-- Every key that may hold a photo. A row outlives its photo until the blob has been deleted.
CREATE TABLE photo_blobs (
    key        text PRIMARY KEY,
    created_at timestamptz NOT NULL
);

CREATE TABLE play_photos (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id         text NOT NULL,
    play_id    text NOT NULL,
    remote_key text NOT NULL UNIQUE REFERENCES photo_blobs (key),
    byte_count integer NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE INDEX play_photos_play_id_idx ON play_photos (user_id, play_id);
