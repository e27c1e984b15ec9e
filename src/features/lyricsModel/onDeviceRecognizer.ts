import {
  CHUNK_SAMPLE_RATE,
  type LyricsRecognizer,
} from '@/domain/lyrics/recognizer'
import { extractTimedWords } from '@/domain/lyricsModel/speechPhrase'
import type { SpeechModel } from '@/services/speech/speechEngine'

export function createOnDeviceRecognizer(model: SpeechModel): LyricsRecognizer {
  return {
    async recognizeChunk({ offsetSec, samples }, language) {
      const result = await model.transcribe(samples, language)
      const durationSec = samples.length / CHUNK_SAMPLE_RATE
      const segments = result.phrases
        .map((phrase) => ({
          words: extractTimedWords(phrase, { offsetSec, durationSec }),
        }))
        .filter(({ words }) => words.length > 0)
      // Whisper names a language even for silence.
      return {
        language: segments.length > 0 ? result.language : null,
        segments,
      }
    },
  }
}
