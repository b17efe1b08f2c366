CREATE TABLE questions (
    id                    uuid PRIMARY KEY,
    user_id               uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    game_id               text NOT NULL,
    text                  text NOT NULL,
    previous_text         text NOT NULL,
    language              text NOT NULL,
    excluded_rulebook_ids jsonb,
    via_voice             boolean NOT NULL,
    status                text NOT NULL
        CHECK (status IN ('streaming', 'answered', 'partial', 'notFound', 'conflicting', 'failed')),
    answer_text           text NOT NULL,
    attempt_id            uuid NOT NULL,
    attempted_at          timestamptz NOT NULL,
    charged_week_start    date,
    created_at            timestamptz NOT NULL
);

CREATE INDEX questions_user_id_idx ON questions (user_id);
CREATE INDEX questions_created_at_idx ON questions (created_at);
CREATE INDEX questions_streaming_idx ON questions (attempted_at) WHERE status = 'streaming';

-- A source is a copy with no foreign key to its rulebook, so that it outlives the rulebook's removal.
CREATE TABLE sources (
    id             uuid PRIMARY KEY,
    question_id    uuid NOT NULL REFERENCES questions (id) ON DELETE CASCADE,
    position       integer NOT NULL,
    rulebook_id    uuid NOT NULL,
    rulebook_title text NOT NULL,
    language       text NOT NULL,
    page           integer NOT NULL,
    page_count     integer NOT NULL,
    section        text NOT NULL,
    excerpt        text NOT NULL,
    rects          jsonb
);

CREATE INDEX sources_question_id_idx ON sources (question_id);
