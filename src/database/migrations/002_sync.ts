export const createSyncTables = [
  `CREATE TABLE outbox (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    songId TEXT,
    PRIMARY KEY (type, id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX outbox_by_song ON outbox (songId)',
  `CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mode TEXT NOT NULL DEFAULT 'off',
    accountId TEXT,
    cursor TEXT
  ) STRICT`,
  'INSERT INTO sync_state (id) VALUES (1)',
  // A JSON object of the fields that a newer version of the app synced, and that have no column here.
  ...['songs', 'lines', 'words', 'placements', 'folders', 'entitlements'].map(
    (table) => `ALTER TABLE ${table} ADD COLUMN unknownFields TEXT`,
  ),
]
