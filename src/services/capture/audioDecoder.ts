import type { SampleSource } from '@/domain/audio/pcm'

/** Reads an audio file, or the sound of a video. Each call rejects for a file that has none. */
export interface AudioDecoder {
  /** Reads the file's metadata and decodes nothing. */
  getDurationSec: (path: string) => Promise<number>
  decodeFile: (path: string, sampleRate: number) => Promise<SampleSource>
}
