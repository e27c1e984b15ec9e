import { isChordSymbol } from '@/domain/music/chord'
import { parseKey } from '@/domain/music/key'
import type { DraftLine, SheetDraft } from '@/domain/sheet/draft'
import { MAX_CAPO } from '@/domain/sheet/model'

function isValidLine({ kind, words, chords }: DraftLine): boolean {
  return (
    (kind === 'lyric') === words.length > 0 &&
    words.every(({ text }) => /^\S+$/.test(text)) &&
    chords.every(
      ({ symbol, wordIndex, characterOffset = 0 }) =>
        isChordSymbol(symbol) &&
        (wordIndex === null
          ? kind === 'chords'
          : characterOffset <= words[wordIndex]?.text.length),
    )
  )
}

/** Throws unless the library can store `draft`. */
export function assertValidDraft({ key, capo, lines }: SheetDraft): void {
  if ((key !== null && !parseKey(key)) || !(capo >= 0 && capo <= MAX_CAPO)) {
    throw new Error(`Invalid key ${key} or capo ${capo}`)
  }
  const invalidLine = lines.find((line) => !isValidLine(line))
  if (invalidLine)
    throw new Error(`Invalid line ${JSON.stringify(invalidLine).slice(0, 300)}`)
}
