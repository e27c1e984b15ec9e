import { normalizeWord } from '../lyrics/normalizeWord'
import type { TimedLine } from './layOutLines'

/** A rest this long always ends a stanza. */
const STANZA_PAUSE_SEC = 4
const MAX_FILL_CHORD_COUNT = 2
const MAX_STANZA_LINE_COUNT = 8
const MIN_STANZA_LINE_COUNT = 3
/** The score, in seconds of pause, for a break where repeated text such as a chorus begins or ends. */
const REPEAT_BOUNDARY_BONUS = 1
const FOUR_LINE_BONUS = 0.3

function splitAtBoundaries(
  lines: TimedLine[],
  isBoundary: (previous: TimedLine, line: TimedLine) => boolean,
): TimedLine[][] {
  const groups: TimedLine[][] = []
  lines.forEach((line, index) => {
    if (index === 0 || isBoundary(lines[index - 1], line)) groups.push([line])
    else groups[groups.length - 1].push(line)
  })
  return groups
}

function findRepeatedLines(lines: TimedLine[]): Set<TimedLine> {
  const texts = lines.map(({ words }) =>
    words.map(({ text }) => normalizeWord(text)).join(' '),
  )
  return new Set(
    lines.filter(
      (_, index) =>
        texts.indexOf(texts[index]) !== texts.lastIndexOf(texts[index]),
    ),
  )
}

function findStanzaLength(
  lines: TimedLine[],
  repeatedLines: Set<TimedLine>,
): number {
  if (lines.length <= MAX_STANZA_LINE_COUNT) return lines.length
  const scoreLength = (length: number): number => {
    const [last, next] = [lines[length - 1], lines[length]]
    const isRepeatBoundary = repeatedLines.has(last) !== repeatedLines.has(next)
    return (
      next.startSec -
      last.endSec +
      (isRepeatBoundary ? REPEAT_BOUNDARY_BONUS : 0) +
      (length % 4 === 0 ? FOUR_LINE_BONUS : 0)
    )
  }
  const maxLength = Math.min(
    MAX_STANZA_LINE_COUNT,
    lines.length - MIN_STANZA_LINE_COUNT,
  )
  let bestLength = MIN_STANZA_LINE_COUNT
  for (let length = bestLength + 1; length <= maxLength; length++) {
    if (scoreLength(length) > scoreLength(bestLength)) bestLength = length
  }
  return bestLength
}

function splitLongStanza(
  lines: TimedLine[],
  repeatedLines: Set<TimedLine>,
): TimedLine[][] {
  const remainingLines = [...lines]
  const stanzas: TimedLine[][] = []
  while (remainingLines.length > 0) {
    stanzas.push(
      remainingLines.splice(0, findStanzaLength(remainingLines, repeatedLines)),
    )
  }
  return stanzas
}

/** An instrumental passage is its own stanza, unless it is a short fill between two sung lines. */
export function groupStanzas(lines: TimedLine[]): TimedLine[][] {
  const isFill = (index: number): boolean =>
    lines[index].placements.length <= MAX_FILL_CHORD_COUNT &&
    lines[index - 1]?.kind === 'lyric' &&
    lines[index + 1]?.kind === 'lyric'
  const instrumentalLines = new Set(
    lines.filter(({ kind }, index) => kind === 'chords' && !isFill(index)),
  )
  const repeatedLines = findRepeatedLines(
    lines.filter(({ kind }) => kind === 'lyric'),
  )
  return splitAtBoundaries(
    lines,
    (previous, line) =>
      instrumentalLines.has(previous) !== instrumentalLines.has(line) ||
      line.startSec - previous.endSec >= STANZA_PAUSE_SEC,
  ).flatMap((stanza) =>
    instrumentalLines.has(stanza[0])
      ? [stanza]
      : splitLongStanza(stanza, repeatedLines),
  )
}
