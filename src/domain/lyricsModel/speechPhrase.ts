import type { TimedWord } from '../lyrics/recognizer'

/** Part of a word. Times are seconds from the start of the audio. */
export interface SpeechToken {
  text: string
  startSec: number
  endSec: number
}

export interface SpeechPhrase {
  text: string
  tokens: SpeechToken[]
}

function groupTokensByWord(tokens: SpeechToken[]): SpeechToken[] {
  const groups: SpeechToken[] = []
  for (const token of tokens) {
    const group = groups[groups.length - 1]
    if (!group || token.text.startsWith(' ')) {
      groups.push({ ...token })
    } else {
      group.text += token.text
      group.endSec = token.endSec
    }
  }
  return groups.filter((group) => group.text.trim() !== '')
}

function divideEvenly(
  tokens: SpeechToken[],
  wordCount: number,
): Omit<SpeechToken, 'text'>[] {
  const { startSec } = tokens[0]
  const wordSec = (tokens[tokens.length - 1].endSec - startSec) / wordCount
  return Array.from({ length: wordCount }, (_, index) => ({
    startSec: startSec + index * wordSec,
    endSec: startSec + (index + 1) * wordSec,
  }))
}

/**
 * Takes the words from the phrase's text and only their times from its tokens,
 * because a character that is split across two tokens arrives as U+FFFD.
 * The result's times are seconds from the start of the song.
 */
export function extractTimedWords(
  { text, tokens }: SpeechPhrase,
  chunk: { offsetSec: number; durationSec: number },
): TimedWord[] {
  const texts = text.split(/\s+/).filter(Boolean)
  const groups = groupTokensByWord(tokens)
  const spans =
    groups.length === texts.length ? groups : divideEvenly(tokens, texts.length)
  // Whisper pads a chunk to 30 s and may time a word inside the padding.
  const toSongTime = (seconds: number): number => {
    const clampedSec = Math.min(Math.max(seconds, 0), chunk.durationSec)
    return Math.round((chunk.offsetSec + clampedSec) * 1000) / 1000
  }
  return spans.map(({ startSec, endSec }, index) => ({
    text: texts[index],
    startSec: toSongTime(startSec),
    endSec: toSongTime(Math.max(startSec, endSec)),
  }))
}
