ALTER TABLE users ADD COLUMN apple_subject text UNIQUE;

-- The latest code of each address. The address need not belong to a user yet.
CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- The nonces of accepted Apple identity tokens, kept until the tokens expire, so that each is accepted once.
CREATE TABLE apple_nonces (
    nonce_hash text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
