import type { SpeechPhrase } from '@/domain/lyricsModel/speechPhrase'
import type { SpeechEngine } from '@/services/speech/speechEngine'

const SAMPLE_RATE = 16_000
const PHRASE_SEC = 6
const WORD_SEC = 0.7
/** From "Shenandoah", which is traditional. */
const LINES = [
  'Oh Shenandoah I long to hear you',
  'Away you rolling river',
  'Oh Shenandoah I long to see you',
  'Away we are bound away',
  'Across the wide Missouri',
]

function createPhrase(line: string, lineIndex: number): SpeechPhrase {
  const tokens = line.split(' ').map((word, wordIndex) => {
    const startSec = lineIndex * PHRASE_SEC + 1 + wordIndex * WORD_SEC
    return { text: ` ${word}`, startSec, endSec: startSec + WORD_SEC }
  })
  return { text: ` ${line}`, tokens }
}

/** Returns the same lines for any audio, as many as fit its length. */
export const fakeSpeechEngine: SpeechEngine = {
  loadModel: async () => ({
    async transcribe(samples) {
      const lineCount = Math.floor(samples.length / SAMPLE_RATE / PHRASE_SEC)
      return {
        language: 'en',
        phrases: LINES.slice(0, lineCount).map(createPhrase),
      }
    },
    release: async () => {},
  }),
}
