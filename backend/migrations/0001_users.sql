CREATE TABLE users (
    id                       uuid PRIMARY KEY,
    is_anonymous             boolean NOT NULL,
    email                    text UNIQUE,
    is_pro                   boolean NOT NULL,
    pro_expires_at           timestamptz,
    weekly_quota             integer NOT NULL,
    questions_used_this_week integer NOT NULL CHECK (questions_used_this_week >= 0),
    week_start               date NOT NULL,
    language                 text NOT NULL,
    icon_choice              text NOT NULL,
    created_at               timestamptz NOT NULL
);

-- A token is valid for as long as its row exists.
CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);
