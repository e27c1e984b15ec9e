import type { SummaryLine } from './summarizeSheet'

export interface GeneratedLine {
  lyric: string
  /** Each chord with the index of the character that it stands above. */
  chords: { symbol: string; index: number }[]
  expected: SummaryLine
}

const WORDS = (
  'morning river window little lantern over the and a in of with we is all my your home night ' +
  'whistle harbour quietly following mountain will still it fill summer warm again yellow garden'
).split(' ')
const SYMBOLS =
  'C G D A E F Am Em Dm Bm F#m Bb G7 D7 E7 Am7 Cmaj7 Dsus4 G/B D/F# C#m Eb Cadd9'.split(
    ' ',
  )

/** Random lyrics with chords, and what an importer should make of them. */
export function generateLines(
  lineCount: number,
  random: () => number,
  wordCount = 8,
): GeneratedLine[] {
  const pickItem = (values: string[]): string =>
    values[Math.floor(random() * values.length)]
  return Array.from({ length: lineCount }, () => {
    const words = Array.from({ length: wordCount }, () => pickItem(WORDS))
    words[0] = words[0][0].toUpperCase() + words[0].slice(1)
    const line: GeneratedLine = {
      lyric: words.join(' '),
      chords: [],
      expected: { words, chords: [] },
    }
    let start = 0
    let freeIndex = 0
    words.forEach((word, wordIndex) => {
      if (
        start >= freeIndex &&
        (random() < 0.45 || (wordIndex === wordCount - 1 && freeIndex === 0))
      ) {
        const symbol = pickItem(SYMBOLS)
        const index = start + (word.length > 6 && random() < 0.3 ? 3 : 0)
        line.chords.push({ symbol, index })
        line.expected.chords.push([wordIndex, symbol])
        freeIndex = index + symbol.length + 4
      }
      start += word.length + 1
    })
    return line
  })
}

export function writeChordsAbove({ lyric, chords }: GeneratedLine): string {
  return `${chords.reduce((row, { symbol, index }) => row.padEnd(index) + symbol, '')}\n${lyric}`
}

export function writeChordsInline({ lyric, chords }: GeneratedLine): string {
  return chords.reduceRight(
    (text, { symbol, index }) =>
      `${text.slice(0, index)}[${symbol}]${text.slice(index)}`,
    lyric,
  )
}

/** A titled text sheet in verses of four lines. */
export function writeSheet(
  lines: GeneratedLine[],
  writeLine: (line: GeneratedLine) => string,
): string {
  const rows = lines.map(
    (line, index) =>
      (index % 4 === 0 ? `\n[Verse ${index / 4 + 1}]\n` : '') + writeLine(line),
  )
  return `Paper Boats\nThe Spare Oars\nKey: G\n${rows.join('\n')}\n`
}
