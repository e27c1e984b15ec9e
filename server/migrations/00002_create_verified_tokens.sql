-- +goose Up

-- A CloudKit token is single use, and one sync makes several calls.
CREATE TABLE verified_tokens (
    token_hash bytea       PRIMARY KEY,
    provider   text        NOT NULL,
    subject    text        NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX verified_tokens_by_expiry ON verified_tokens (expires_at);

-- +goose Down
DROP TABLE verified_tokens;
