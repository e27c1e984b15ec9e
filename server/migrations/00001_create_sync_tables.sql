-- +goose Up

-- One row. Every cursor carries the epoch, so replacing it expires them all.
CREATE TABLE sync_epochs (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    epoch     uuid    NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epochs DEFAULT VALUES;

CREATE TABLE accounts (
    id           bigint      GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    provider     text        NOT NULL,
    subject      text        NOT NULL,
    version      bigint      NOT NULL DEFAULT 0,
    stored_bytes bigint      NOT NULL DEFAULT 0,
    created_at   timestamptz NOT NULL DEFAULT now(),
    UNIQUE (provider, subject)
);

CREATE TABLE records (
    account_id bigint           NOT NULL REFERENCES accounts ON DELETE CASCADE,
    type       text COLLATE "C" NOT NULL,
    id         text COLLATE "C" NOT NULL,
    song_id    text COLLATE "C",
    updated_at timestamptz      NOT NULL,
    device_id  text             NOT NULL,
    deleted    boolean          NOT NULL,
    -- JSON that the server never queries. jsonb would rewrite its numbers.
    data       text             NOT NULL,
    version    bigint           NOT NULL,
    -- The timestamps that the server replaced for devices whose clocks are ahead.
    corrections jsonb,
    PRIMARY KEY (id, type, account_id)
);
CREATE UNIQUE INDEX records_by_version ON records (account_id, version);
CREATE INDEX records_by_song ON records (song_id, account_id) WHERE song_id IS NOT NULL;

-- +goose Down
DROP TABLE records, accounts, sync_epochs;
