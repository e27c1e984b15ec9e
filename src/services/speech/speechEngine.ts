import type { SpeechPhrase } from '@/domain/lyricsModel/speechPhrase'

export interface SpeechResult {
  /** A language code, such as `en`. */
  language: string
  phrases: SpeechPhrase[]
}

/** A model in memory. It runs one transcription at a time. */
export interface SpeechModel {
  /** `samples` is 16 kHz mono. A null `language` is detected. */
  transcribe: (
    samples: Int16Array,
    language: string | null,
  ) => Promise<SpeechResult>
  release: () => Promise<void>
}

export interface SpeechEngine {
  loadModel: (path: string) => Promise<SpeechModel>
}
