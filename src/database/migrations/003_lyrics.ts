/**
 * These tables describe audio on this device, and never sync. A lyrics job
 * begins during capture, before its recording has a row, so it has no foreign key.
 */
export const createLyricsTables = [
  `CREATE TABLE lyrics_jobs (
    recordingId TEXT PRIMARY KEY,
    barTimesJson TEXT NOT NULL DEFAULT '[]',
    crashCount INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE TABLE lyrics_chunks (
    recordingId TEXT NOT NULL REFERENCES lyrics_jobs (recordingId) ON DELETE CASCADE,
    chunkIndex INTEGER NOT NULL,
    transcriptJson TEXT NOT NULL,
    PRIMARY KEY (recordingId, chunkIndex)
  ) STRICT`,
  `CREATE TABLE unconfirmed_recordings (
    recordingId TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE
  ) STRICT`,
]
