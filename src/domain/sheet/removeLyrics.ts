import type { Line, SongDocument } from './model'

/** A chord chart: lyric lines keep only their chords, and those without any are removed. */
export function removeLyrics({ song, lines }: SongDocument): SongDocument {
  const chartLines = lines
    .filter((line) => line.kind !== 'lyric' || line.placements.length > 0)
    .map((line) => (line.kind === 'lyric' ? toChordLine(line) : line))
  return {
    song,
    lines: chartLines.filter(
      (line, index) =>
        line.kind !== 'blank' ||
        (index > 0 && chartLines[index - 1].kind !== 'blank'),
    ),
  }
}

function toChordLine(line: Line): Line {
  return {
    ...line,
    kind: 'chords',
    words: [],
    placements: line.placements.map((placement) => ({
      ...placement,
      wordId: null,
      characterOffset: 0,
      barIndex: null,
    })),
  }
}
