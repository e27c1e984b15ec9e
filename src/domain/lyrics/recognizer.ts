/** Times are seconds from the start of the song. */
export interface TimedWord {
  text: string
  startSec: number
  endSec: number
}

/** One phrase, as the recognizer divided the chunk. */
export interface TranscriptSegment {
  words: TimedWord[]
}

/** The words of one chunk. A chunk with no singing has no segments. */
export interface Transcript {
  /** A code such as `en`, or null when there are no words. */
  language: string | null
  segments: TranscriptSegment[]
}

export const CHUNK_SAMPLE_RATE = 16_000

export interface AudioChunk {
  index: number
  /** Seconds from the start of the song. */
  offsetSec: number
  /** Mono, at `CHUNK_SAMPLE_RATE`. */
  samples: Int16Array
}

export interface LyricsRecognizer {
  /** A null `language` is detected. The caller sends one chunk at a time, and filters the result. */
  recognizeChunk: (
    chunk: AudioChunk,
    language: string | null,
  ) => Promise<Transcript>
}

/** The recognizer refused the chunk itself, so sending it again cannot help. */
export class ChunkRejectedError extends Error {}
