import type { ChordPlacement, Line } from '@/domain/sheet/model'

/** A line as a screen reader says it, each chord before its word: "There, A minor, is a house". */
export function describeLine(
  { words, placements }: Line,
  describePlacement: (placement: ChordPlacement) => string,
): string {
  if (words.length === 0) return placements.map(describePlacement).join(', ')
  return words
    .map((word, position) => {
      const chords = placements
        .filter(({ wordId }) => wordId === word.id)
        .map(describePlacement)
      const phrase = [...chords, word.text].join(', ')
      if (position === 0) return phrase
      return (chords.length > 0 ? ', ' : ' ') + phrase
    })
    .join('')
}
