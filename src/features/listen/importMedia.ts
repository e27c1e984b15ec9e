import type { AnalysisResult } from '@/domain/analysis/types'
import { getMediaType } from '@/domain/audio/mediaType'
import type { SampleSource } from '@/domain/audio/pcm'
import { CHUNK_SAMPLE_RATE } from '@/domain/lyrics/recognizer'
import { MAX_DURATION_SEC } from '@/domain/sheet/model'
import type { FileSystem, LocalFile } from '@/services/fileSystem'
import { generateId } from '@/services/generateId'
import type { Services } from '@/services/types'
import { analyzeAudio, forEachBlock, type WorkOptions } from './analyzeAudio'
import {
  createWavWriter,
  getAbsolutePath,
  RECORDING_SAMPLE_RATE,
  type RecordingFile,
  repairWavHeader,
} from './recordingFiles'

export class MediaTooLongError extends Error {}

const FLUSH_INTERVAL_SEC = 2

function getWorkDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/media`
}

/** A kill during the analysis leaves the picked copy behind, and a video's can take a gigabyte. */
export function removeUnfinishedImports(fileSystem: FileSystem): Promise<void> {
  return fileSystem.remove(getWorkDirectory(fileSystem))
}

function checkDuration(durationSec: number): void {
  if (Math.round(durationSec) > MAX_DURATION_SEC) {
    throw new MediaTooLongError(
      `durationSec ${durationSec} exceeds ${MAX_DURATION_SEC}`,
    )
  }
}

/** Checks the length again, since a file's metadata may understate it. */
async function decodeSong(
  { audioDecoder }: Services,
  path: string,
  sampleRate: number,
): Promise<SampleSource> {
  const audio = await audioDecoder.decodeFile(path, sampleRate)
  if (audio.sampleCount === 0) throw new Error(`${path} has no samples`)
  checkDuration(audio.sampleCount / sampleRate)
  return audio
}

/** A video's picture would fill the phone, so only its sound is kept. */
async function extractAudio(
  services: Services,
  videoPath: string,
  wavPath: string,
  signal: AbortSignal,
): Promise<void> {
  const audio = await decodeSong(services, videoPath, RECORDING_SAMPLE_RATE)
  const writer = await createWavWriter(services.fileSystem, wavPath)
  await forEachBlock(
    audio,
    async (samples) => {
      if (writer.append(samples) >= FLUSH_INTERVAL_SEC) await writer.flush()
    },
    { signal },
  )
  await writer.flush()
  await repairWavHeader(services.fileSystem, wavPath)
}

/**
 * Analyzes a picked file in the cache, and only then moves its audio to the
 * recordings. A failure or an abort leaves nothing behind.
 */
export async function importMedia(
  services: Services,
  picked: LocalFile,
  options: WorkOptions,
): Promise<{ file: RecordingFile; analysis: AnalysisResult }> {
  const { audioDecoder, fileSystem } = services
  const { extension, isVideo } = getMediaType(picked.name, picked.mimeType)
  const file = { id: generateId(), extension: isVideo ? 'wav' : extension }
  const directory = `${getWorkDirectory(fileSystem)}/${file.id}`
  const sourcePath = `${directory}/source.${extension}`
  const audioPath = isVideo ? `${directory}/sound.wav` : sourcePath
  try {
    await fileSystem.moveFile(picked.path, sourcePath)
    checkDuration(await audioDecoder.getDurationSec(sourcePath))
    if (isVideo)
      await extractAudio(services, sourcePath, audioPath, options.signal)
    const analysis = await analyzeAudio(
      await decodeSong(services, audioPath, CHUNK_SAMPLE_RATE),
      options,
    )
    if (options.signal.aborted) throw new Error('Aborted after the analysis')
    await fileSystem.moveFile(audioPath, getAbsolutePath(fileSystem, file))
    return { file, analysis }
  } finally {
    await fileSystem.remove(directory)
  }
}
