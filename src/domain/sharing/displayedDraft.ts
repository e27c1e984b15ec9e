import { createChordFormatter, getDisplayedKey } from '../sheet/display'
import type { DraftLine, SheetDraft } from '../sheet/draft'
import type { Line, SongDocument } from '../sheet/model'

/**
 * The sheet as it leaves the device: full chords at displayed pitch, the capo,
 * and no timing. `createSongDocument` is the inverse.
 */
export function createDisplayedDraft(document: SongDocument): SheetDraft {
  const { song } = document
  const formatChord = createChordFormatter({ ...song, simplify: false })

  const createLine = (line: Line): DraftLine => {
    const wordIndexes = new Map<string | null, number>(
      line.words.map((word, index) => [word.id, index]),
    )
    return {
      kind: line.kind,
      text: line.text,
      barCount: line.barCount ?? undefined,
      words: line.words.map(({ text }) => ({ text })),
      chords: line.placements.map((placement) => ({
        symbol: formatChord(placement).symbol,
        wordIndex: wordIndexes.get(placement.wordId) ?? null,
        characterOffset: placement.characterOffset,
        barIndex: placement.barIndex ?? undefined,
      })),
    }
  }

  return {
    title: song.title,
    artist: song.artist,
    key: getDisplayedKey(song),
    capo: song.capo,
    tempo: song.tempo && Math.round(song.tempo),
    lines: document.lines.map(createLine),
  }
}
