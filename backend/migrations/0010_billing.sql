-- What the operator's shop has reported. It identifies repeated and late events.
CREATE TABLE entitlement_events (
    id          text PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    occurred_at timestamptz NOT NULL,
    is_pro      boolean NOT NULL,
    expires_at  timestamptz
);

CREATE INDEX entitlement_events_user_id_occurred_at_idx ON entitlement_events (user_id, occurred_at);

CREATE TABLE ads (
    id         uuid PRIMARY KEY,
    title      text NOT NULL,
    text       text NOT NULL,
    url        text NOT NULL,
    -- '' for an ad that is shown in every language.
    language   text NOT NULL,
    ends_at    timestamptz,
    created_at timestamptz NOT NULL
);
