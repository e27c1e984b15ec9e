import { normalizeWord } from '../lyrics/normalizeWord'
import type { TimedLine } from './layOutLines'

/** A rest this long always ends a stanza. */
const STANZA_PAUSE_SEC = 4
const MAX_STANZA_LINE_COUNT = 8
const MIN_STANZA_LINE_COUNT = 3
/** In seconds of pause: what it is worth that repeated text, such as a chorus, begins or ends here. */
const REPEAT_BOUNDARY_BONUS = 1
const FOUR_LINE_BONUS = 0.3

function splitWhere(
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

function splitLongStanza(
  lines: TimedLine[],
  repeatedLines: Set<TimedLine>,
): TimedLine[][] {
  if (
    lines.length <= MAX_STANZA_LINE_COUNT ||
    !lines.some(({ kind }) => kind === 'lyric')
  )
    return [lines]
  const scoreBoundary = (index: number): number =>
    lines[index].startSec -
    lines[index - 1].endSec +
    (repeatedLines.has(lines[index]) === repeatedLines.has(lines[index - 1])
      ? 0
      : REPEAT_BOUNDARY_BONUS) +
    (index % 4 === 0 ? FOUR_LINE_BONUS : 0)
  let bestIndex = MIN_STANZA_LINE_COUNT
  for (
    let index = bestIndex + 1;
    index <= lines.length - MIN_STANZA_LINE_COUNT;
    index++
  ) {
    if (scoreBoundary(index) > scoreBoundary(bestIndex)) bestIndex = index
  }
  return [lines.slice(0, bestIndex), lines.slice(bestIndex)].flatMap((part) =>
    splitLongStanza(part, repeatedLines),
  )
}

/** An instrumental passage stands alone, unless it is a short fill between two sung lines. */
export function groupStanzas(lines: TimedLine[]): TimedLine[][] {
  const fills = new Set(
    splitWhere(lines, (previous, line) => previous.kind !== line.kind)
      .filter(
        (run) =>
          run[0].kind === 'chords' &&
          run[run.length - 1].endSec - run[0].startSec < STANZA_PAUSE_SEC,
      )
      .flat(),
  )
  const isInstrumental = (line: TimedLine): boolean =>
    line.kind === 'chords' && !fills.has(line)
  const repeatedLines = findRepeatedLines(
    lines.filter(({ kind }) => kind === 'lyric'),
  )
  return splitWhere(
    lines,
    (previous, line) =>
      isInstrumental(previous) !== isInstrumental(line) ||
      line.startSec - previous.endSec >= STANZA_PAUSE_SEC,
  ).flatMap((stanza) => splitLongStanza(stanza, repeatedLines))
}
