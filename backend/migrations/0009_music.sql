-- A cache of rendered soundtracks. game_id has no foreign key, since a game may be absent from the catalogue.
CREATE TABLE music_tracks (
    id           text PRIMARY KEY,
    game_id      text NOT NULL,
    theme        text NOT NULL,
    mood         text NOT NULL,
    -- 0 until the audio is in the blob store.
    byte_count   bigint NOT NULL CHECK (byte_count >= 0),
    last_used_at timestamptz NOT NULL
);
