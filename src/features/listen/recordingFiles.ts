import { concatenateSamples, convertToInt16 } from '@/domain/audio/pcm'
import {
  BYTES_PER_SAMPLE,
  encodeWavHeader,
  getSampleBytes,
  WAV_HEADER_BYTE_COUNT,
} from '@/domain/audio/wav'
import type { FileSystem } from '@/services/fileSystem'

/** Keeps sound up to 16 kHz, in 19 MB for five minutes. */
export const RECORDING_SAMPLE_RATE = 32_000

/** Relative to the documents directory. Each file is named `<recording ID>.<extension>`. */
export const RECORDINGS_DIRECTORY = 'recordings'

/** Marks a WAV file that is still being captured, and whose header has no length yet. */
export const PARTIAL_EXTENSION = 'partial'

export interface RecordingFile {
  id: string
  extension: string
}

export function getRelativePath({ id, extension }: RecordingFile): string {
  return `${RECORDINGS_DIRECTORY}/${id}.${extension}`
}

export function getAbsolutePath(
  fileSystem: FileSystem,
  file: RecordingFile,
): string {
  return `${fileSystem.documentsDirectory}/${getRelativePath(file)}`
}

export interface WavWriter {
  /** Buffers samples at `RECORDING_SAMPLE_RATE`, and returns how many seconds are buffered. */
  append: (samples: Float32Array) => number
  /** Once a write has failed every later one rejects, so the file never has a gap. */
  flush: () => Promise<void>
}

export async function createWavWriter(
  fileSystem: FileSystem,
  path: string,
): Promise<WavWriter> {
  await fileSystem.writeBytes(path, encodeWavHeader(0, RECORDING_SAMPLE_RATE))
  let blocks: Int16Array[] = []
  let bufferedCount = 0
  let lastWrite = Promise.resolve()

  async function writeBlocks(): Promise<void> {
    const samples = concatenateSamples(blocks)
    blocks = []
    if (samples.length > 0)
      await fileSystem.appendBytes(path, getSampleBytes(samples))
  }

  return {
    append(samples) {
      blocks.push(convertToInt16(samples))
      bufferedCount += samples.length
      return bufferedCount / RECORDING_SAMPLE_RATE
    },
    flush() {
      bufferedCount = 0
      lastWrite = lastWrite.then(writeBlocks)
      return lastWrite
    },
  }
}

/** Writes the length of the samples that reached the disk into the header, and resolves with their duration. */
export async function repairWavHeader(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  const dataByteCount = (await fileSystem.getSize(path)) - WAV_HEADER_BYTE_COUNT
  const sampleCount = Math.max(0, Math.floor(dataByteCount / BYTES_PER_SAMPLE))
  await fileSystem.writeBytesAt(
    path,
    encodeWavHeader(sampleCount, RECORDING_SAMPLE_RATE),
    0,
  )
  return sampleCount / RECORDING_SAMPLE_RATE
}

/**
 * Turns a capture into a playable WAV file, and may be repeated. Removes a
 * capture that holds no sample, and then resolves with null.
 */
export async function finalizeCapture(
  fileSystem: FileSystem,
  id: string,
): Promise<{ file: RecordingFile; durationSec: number } | null> {
  const file = { id, extension: 'wav' }
  const path = getAbsolutePath(fileSystem, file)
  const partialPath = getAbsolutePath(fileSystem, {
    id,
    extension: PARTIAL_EXTENSION,
  })
  const currentPath = (await fileSystem.exists(partialPath))
    ? partialPath
    : path
  const durationSec = await repairWavHeader(fileSystem, currentPath)
  if (durationSec === 0) {
    await fileSystem.remove(currentPath)
    return null
  }
  if (currentPath !== path) await fileSystem.moveFile(currentPath, path)
  return { file, durationSec }
}
