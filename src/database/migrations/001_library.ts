/**
 * The synced tables have no foreign keys, because a child may arrive before its
 * parent, and every content column has a default, so that a tombstone is a row
 * too. `updatedAt` is in milliseconds since the epoch.
 */
export const createLibraryTables = [
  `CREATE TABLE songs (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL DEFAULT '',
    artist TEXT NOT NULL DEFAULT '',
    folderId TEXT,
    source TEXT NOT NULL DEFAULT 'paste',
    key TEXT,
    tempo REAL,
    capo INTEGER NOT NULL DEFAULT 0,
    transpose INTEGER NOT NULL DEFAULT 0,
    simplify INTEGER NOT NULL DEFAULT 0,
    showNumbers INTEGER NOT NULL DEFAULT 0,
    diagramMode TEXT,
    textSize REAL,
    durationSec REAL,
    recordingId TEXT,
    lyricsStatus TEXT NOT NULL DEFAULT 'none',
    createdAt TEXT NOT NULL DEFAULT '',
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'CREATE INDEX songs_by_date ON songs (deleted, createdAt, id)',
  'CREATE INDEX songs_by_folder ON songs (folderId, deleted)',
  `CREATE TABLE lines (
    songId TEXT NOT NULL,
    id TEXT NOT NULL,
    "index" REAL NOT NULL DEFAULT 0,
    kind TEXT NOT NULL DEFAULT 'blank',
    text TEXT NOT NULL DEFAULT '',
    startSec REAL,
    endSec REAL,
    barCount INTEGER,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (songId, id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE words (
    songId TEXT NOT NULL,
    id TEXT NOT NULL,
    lineId TEXT NOT NULL DEFAULT '',
    "index" REAL NOT NULL DEFAULT 0,
    text TEXT NOT NULL DEFAULT '',
    startSec REAL,
    endSec REAL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (songId, id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE placements (
    songId TEXT NOT NULL,
    id TEXT NOT NULL,
    lineId TEXT NOT NULL DEFAULT '',
    wordId TEXT,
    "index" REAL NOT NULL DEFAULT 0,
    characterOffset INTEGER NOT NULL DEFAULT 0,
    chord TEXT NOT NULL DEFAULT '',
    root INTEGER,
    quality TEXT NOT NULL DEFAULT '',
    bass INTEGER,
    writtenChord TEXT,
    timeSec REAL,
    barIndex INTEGER,
    alternatives TEXT NOT NULL DEFAULT '',
    edited INTEGER NOT NULL DEFAULT 0,
    moved INTEGER NOT NULL DEFAULT 0,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (songId, id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL DEFAULT '',
    createdAt TEXT NOT NULL DEFAULT '',
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE TABLE entitlements (
    id TEXT PRIMARY KEY,
    songsCreated INTEGER NOT NULL DEFAULT 0,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    songId TEXT NOT NULL UNIQUE,
    relativePath TEXT NOT NULL,
    durationSec REAL NOT NULL
  ) STRICT`,
  `CREATE TABLE search_index (
    songId TEXT PRIMARY KEY,
    normalizedTitle TEXT NOT NULL,
    normalizedArtist TEXT NOT NULL,
    normalizedLyrics TEXT NOT NULL,
    lyrics TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX search_index_by_title ON search_index (normalizedTitle, songId)',
  `CREATE INDEX search_index_by_artist
    ON search_index (normalizedArtist = '', normalizedArtist, normalizedTitle, songId)`,
]
