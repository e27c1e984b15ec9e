import { listRecordings } from '@/database/recordings'
import { CHUNK_SAMPLE_RATE } from '@/domain/lyrics/recognizer'
import type { Runtime } from '@/runtime/runtime'
import { analyzeAudio } from './analyzeAudio'
import { saveRecordedSong } from './recordedSongs'
import {
  finalizeCapture,
  getAbsolutePath,
  getRelativePath,
  PARTIAL_EXTENSION,
  type RecordingFile,
  RECORDINGS_DIRECTORY,
} from './recordingFiles'

/** The audio files that no song owns, because the app ended or storage filled before the save. */
export async function listOrphanRecordings({
  database,
  services,
}: Runtime): Promise<RecordingFile[]> {
  const { fileSystem } = services
  // Rows first: a deleted song's file is removed before its row.
  const ownedPaths = new Set(
    (await database.read(listRecordings)).map(
      ({ relativePath }) => relativePath,
    ),
  )
  const fileNames = await fileSystem.listDirectory(
    `${fileSystem.documentsDirectory}/${RECORDINGS_DIRECTORY}`,
  )
  return fileNames
    .map((fileName) => fileName.split('.'))
    .map(([id, extension]) => ({ id, extension }))
    .filter((file) => file.id !== '' && !ownedPaths.has(getRelativePath(file)))
}

/** Saves an orphan as an unconfirmed song. After a failure its file stays for the next launch. */
export async function recoverRecording(
  runtime: Runtime,
  orphan: RecordingFile,
  signal: AbortSignal,
): Promise<void> {
  const { audioDecoder, fileSystem } = runtime.services
  const file =
    orphan.extension === PARTIAL_EXTENSION
      ? (await finalizeCapture(fileSystem, orphan.id))?.file
      : orphan
  if (!file) return
  const audio = await audioDecoder.decodeFile(
    getAbsolutePath(fileSystem, file),
    CHUNK_SAMPLE_RATE,
  )
  const analysis = await analyzeAudio(audio, { signal })
  await saveRecordedSong(runtime, {
    file,
    analysis,
    source: file.extension === 'wav' ? 'listen' : 'file',
  })
}
