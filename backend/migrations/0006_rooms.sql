CREATE TABLE rooms (
    id            uuid PRIMARY KEY,
    code          text NOT NULL UNIQUE,
    host_user_id  uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    starting_life integer NOT NULL,
    -- Both are empty without a game. A host's custom game is not in the catalogue.
    game_id       text NOT NULL,
    game_name     text NOT NULL,
    status        text NOT NULL CHECK (status IN ('active', 'ended')),
    version       integer NOT NULL,
    restart_count integer NOT NULL,
    started_at    timestamptz NOT NULL,
    changed_at    timestamptz NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE INDEX rooms_host_user_id_idx ON rooms (host_user_id);

CREATE TABLE room_players (
    id             uuid PRIMARY KEY,
    room_id        uuid NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    seat           integer NOT NULL,
    device_user_id uuid REFERENCES users (id) ON DELETE SET NULL,
    name           text NOT NULL,
    color          text NOT NULL,
    pattern        text NOT NULL,
    life           integer NOT NULL CHECK (life BETWEEN -999 AND 9999),
    -- The device that last set life, and that write's position among the device's own.
    writer_id      uuid NOT NULL,
    write_sequence bigint NOT NULL,
    UNIQUE (room_id, seat)
);

CREATE INDEX room_players_device_user_id_idx ON room_players (device_user_id);
