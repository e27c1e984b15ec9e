import { convertToInt16, type SampleSource } from '../audio/pcm'
import { type AudioChunk, CHUNK_SAMPLE_RATE } from './recognizer'

export const CHUNK_SEC = 30
export const OVERLAP_SEC = 2
const STRIDE_SEC = CHUNK_SEC - OVERLAP_SEC

/** About -60 dBFS. */
const SILENT_AMPLITUDE = 32

export function getChunkOffsetSec(chunkIndex: number): number {
  return chunkIndex * STRIDE_SEC
}

/** The chunks that cover a finished recording. The last may be short. */
export function countChunks(durationSec: number): number {
  return Math.max(1, Math.ceil((durationSec - OVERLAP_SEC) / STRIDE_SEC))
}

/** The full-length chunks of a recording that is still growing. */
export function countCompleteChunks(elapsedSec: number): number {
  return Math.max(0, Math.floor((elapsedSec - OVERLAP_SEC) / STRIDE_SEC))
}

function createChunk(
  index: number,
  readSamples: (startIndex: number, endIndex: number) => Int16Array,
): AudioChunk {
  const offsetSec = getChunkOffsetSec(index)
  const samples = readSamples(
    offsetSec * CHUNK_SAMPLE_RATE,
    (offsetSec + CHUNK_SEC) * CHUNK_SAMPLE_RATE,
  )
  return { index, offsetSec, samples }
}

/** `audio` is the whole recording at `CHUNK_SAMPLE_RATE`. */
export function extractChunk(audio: SampleSource, index: number): AudioChunk {
  return createChunk(index, (startIndex, endIndex) =>
    convertToInt16(audio.readSamples(startIndex, endIndex)),
  )
}

/** Converts nothing: the chunk is a view of `samples`, the whole recording at `CHUNK_SAMPLE_RATE`. */
export function getChunkView(samples: Int16Array, index: number): AudioChunk {
  return createChunk(index, (startIndex, endIndex) =>
    samples.subarray(startIndex, endIndex),
  )
}

export function isChunkSilent({ samples }: AudioChunk): boolean {
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index]
    if (sample > SILENT_AMPLITUDE || sample < -SILENT_AMPLITUDE) return false
  }
  return true
}
