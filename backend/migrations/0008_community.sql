CREATE TABLE community_links (
    user_id             uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    id                  uuid NOT NULL UNIQUE,
    member_id           text NOT NULL,
    username            text NOT NULL,
    -- NULL for a link that only imports.
    credential_ref      uuid,
    -- Also NULL once the site has refused the cookies.
    encrypted_session   bytea,
    status              text NOT NULL,
    is_upload_confirmed boolean NOT NULL,
    revision            integer NOT NULL,
    manual_sync_count   integer NOT NULL,
    failure_count       integer NOT NULL,
    progress            json NOT NULL,
    summary             json NOT NULL,
    last_sync_at        timestamptz,
    started_at          timestamptz NOT NULL,
    due_at              timestamptz,
    -- Set while a job runs.
    lease_id            uuid,
    lease_expires_at    timestamptz
);

CREATE INDEX community_links_due_at_idx ON community_links (due_at);
CREATE INDEX community_links_lease_expires_at_idx ON community_links (lease_expires_at);

-- Snapshots outlive a link, so that linking the same member again continues from them.
CREATE TABLE community_snapshots (
    user_id   uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    member_id text NOT NULL,
    type      text NOT NULL,
    id        text NOT NULL,
    data      json NOT NULL,
    PRIMARY KEY (user_id, member_id, type, id)
);

CREATE TABLE community_reviews (
    link_id     uuid NOT NULL REFERENCES community_links (id) ON DELETE CASCADE,
    kind        text NOT NULL,
    digest      text NOT NULL,
    counts      json NOT NULL,
    -- NULL until the user decides.
    is_approved boolean,
    PRIMARY KEY (link_id, kind)
);

-- The pages of an unfinished listing of plays.
CREATE TABLE community_play_pages (
    link_id     uuid NOT NULL REFERENCES community_links (id) ON DELETE CASCADE,
    page_number integer NOT NULL,
    page        json NOT NULL,
    fetched_at  timestamptz NOT NULL,
    PRIMARY KEY (link_id, page_number)
);
