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

/** Converts nothing: the chunk is a view of `samples`, the whole recording at `CHUNK_SAMPLE_RATE`. */
export function getChunkView(samples: Int16Array, index: number): AudioChunk {
  const offsetSec = getChunkOffsetSec(index)
  return {
    index,
    offsetSec,
    samples: samples.subarray(
      offsetSec * CHUNK_SAMPLE_RATE,
      (offsetSec + CHUNK_SEC) * CHUNK_SAMPLE_RATE,
    ),
  }
}

export function isChunkSilent({ samples }: AudioChunk): boolean {
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index]
    if (sample > SILENT_AMPLITUDE || sample < -SILENT_AMPLITUDE) return false
  }
  return true
}
