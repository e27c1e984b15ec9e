import type { initWhisper, TranscribeNewSegmentsResult } from 'whisper.rn/index'
import type { SpeechPhrase } from '@/domain/lyricsModel/speechPhrase'
import type { SpeechEngine } from '@/services/speech/speechEngine'

const TICKS_PER_SECOND = 100

function toPhrase({
  result,
  segments,
}: TranscribeNewSegmentsResult): SpeechPhrase {
  return {
    text: result,
    tokens: segments.map(({ text, t0, t1 }) => ({
      text,
      startSec: t0 / TICKS_PER_SECOND,
      endSec: t1 / TICKS_PER_SECOND,
    })),
  }
}

export function createSpeechEngine(
  initContext: typeof initWhisper,
): SpeechEngine {
  return {
    async loadModel(path) {
      const context = await initContext({ filePath: path, useCoreMLIos: false })
      return {
        async transcribe(samples, language) {
          const phrases: SpeechPhrase[] = []
          // transcribeData reads a whole buffer of Int16, although its comment says float32.
          const { promise } = context.transcribeData(samples.slice().buffer, {
            language: language ?? 'auto',
            temperature: 0,
            temperatureInc: 0.2,
            // One segment a token is the only way to get times within a phrase.
            tokenTimestamps: true,
            maxLen: 1,
            // The final result lists tokens alone; this is called once a phrase.
            onNewSegments: (segments) => phrases.push(toPhrase(segments)),
          })
          return { language: (await promise).language, phrases }
        },
        release: () => context.release(),
      }
    },
  }
}
