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

/** `audio` is the whole recording at `CHUNK_SAMPLE_RATE`. */
export function extractChunk(audio: SampleSource, index: number): AudioChunk {
  const offsetSec = getChunkOffsetSec(index)
  const samples = audio.readSamples(
    offsetSec * CHUNK_SAMPLE_RATE,
    (offsetSec + CHUNK_SEC) * CHUNK_SAMPLE_RATE,
  )
  return { index, offsetSec, samples: convertToInt16(samples) }
}

export function isChunkSilent({ samples }: AudioChunk): boolean {
  return samples.every((sample) => Math.abs(sample) <= SILENT_AMPLITUDE)
}
