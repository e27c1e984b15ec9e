import { transposeSymbol } from '../music/chord'
import type { SheetDraft } from '../sheet/draft'

/**
 * Equal for two sheets with the same title, artist, capo, words and chords.
 * Chord spelling, blank lines, bars, key and tempo are ignored, because a trip
 * through another app may change them.
 */
export function getSheetFingerprint(draft: SheetDraft): string {
  const lines = draft.lines
    .filter((line) => line.kind !== 'blank')
    .map((line) => [
      line.text ?? '',
      line.words.map((word) => word.text),
      line.chords.map((chord) => [
        chord.wordIndex,
        chord.characterOffset ?? 0,
        transposeSymbol(chord.symbol, 0, null),
      ]),
    ])
  return JSON.stringify([draft.title, draft.artist, draft.capo, lines])
}
