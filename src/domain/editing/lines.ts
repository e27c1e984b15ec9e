import type { IdGenerator, Line, SongDocument } from '../sheet/model'
import { getIndexBetween, INDEX_STEP } from '../sheet/order'
import { findLine, findWord, replaceLine } from './document'
import { createWords, splitIntoWords } from './words'

/** A new line goes before `nextLineId`, or at the end of the sheet when it is null. */
export interface NewLine {
  kind: 'lyric' | 'section' | 'comment'
  nextLineId: string | null
}

/** The line, with the rest of the tablature that it begins. */
function getBlock({ lines }: SongDocument, lineId: string): Line[] {
  const start = lines.findIndex(({ id }) => id === lineId)
  if (start < 0) return []
  let end = start + 1
  while (
    lines[start].kind === 'tablature' &&
    lines[end]?.kind === 'tablature'
  ) {
    end++
  }
  return lines.slice(start, end)
}

/** The line after `lineId`, or after the tablature that it begins. */
export function findNextLine(
  document: SongDocument,
  lineId: string,
): Line | undefined {
  const lastLine = getBlock(document, lineId).pop()
  return lastLine && document.lines[document.lines.indexOf(lastLine) + 1]
}

export function insertLine(
  document: SongDocument,
  { kind, nextLineId }: NewLine,
  text: string,
  generateId: IdGenerator,
): SongDocument {
  const texts = splitIntoWords(text)
  if (texts.length === 0) return document
  const { lines } = document
  const next = lines.find(({ id }) => id === nextLineId)
  const previous = lines[(next ? lines.indexOf(next) : lines.length) - 1]
  const isLyric = kind === 'lyric'
  return replaceLine(document, null, [
    {
      id: generateId(),
      index: getIndexBetween(previous, next),
      kind,
      text: isLyric ? '' : texts.join(' '),
      startSec: null,
      endSec: null,
      barCount: null,
      words: isLyric
        ? createWords(texts, undefined, undefined, generateId)
        : [],
      placements: [],
    },
  ])
}

/** Deletes a tablature block as a whole. */
export function deleteLine(
  document: SongDocument,
  lineId: string,
): SongDocument {
  const block = getBlock(document, lineId)
  return {
    ...document,
    lines: document.lines.filter((line) => !block.includes(line)),
  }
}

/** Rewrites a section label or a comment. Empty text deletes it. */
export function changeLineText(
  document: SongDocument,
  lineId: string,
  text: string,
): SongDocument {
  const line = findLine(document, lineId)
  if (line?.kind !== 'section' && line?.kind !== 'comment') return document
  const trimmedText = text.trim()
  return replaceLine(
    document,
    line,
    trimmedText ? [{ ...line, text: trimmedText }] : [],
  )
}

/** Starts a new line at `wordId`. Chords go with their words. */
export function splitLine(
  document: SongDocument,
  wordId: string,
  generateId: IdGenerator,
): SongDocument {
  const found = findWord(document, wordId)
  if (!found || found.line.words[0] === found.word) return document
  const { line, word } = found
  const position = line.words.indexOf(word)
  const getLineContent = (words: Line['words']): Partial<Line> => ({
    words,
    placements: line.placements.filter((placement) =>
      words.some(({ id }) => id === placement.wordId),
    ),
  })
  const movedWords = line.words.slice(position)
  const startSec =
    movedWords.find((moved) => moved.startSec !== null)?.startSec ?? null
  return replaceLine(document, line, [
    {
      ...line,
      ...getLineContent(line.words.slice(0, position)),
      endSec: startSec ?? line.endSec,
    },
    {
      ...line,
      ...getLineContent(movedWords),
      id: generateId(),
      index: getIndexBetween(line, findNextLine(document, line.id)),
      startSec,
    },
  ])
}

export function canJoinNextLine(
  document: SongDocument,
  lineId: string,
): boolean {
  return (
    findLine(document, lineId)?.kind === 'lyric' &&
    findNextLine(document, lineId)?.kind === 'lyric'
  )
}

/** Appends the words and chords of the next line to `lineId`. */
export function joinNextLine(
  document: SongDocument,
  lineId: string,
): SongDocument {
  const line = findLine(document, lineId)
  const next = findNextLine(document, lineId)
  if (!line || !next || !canJoinNextLine(document, lineId)) return document
  const lastIndex = line.words[line.words.length - 1]?.index ?? 0
  const movedWords = next.words.map((word, position) => ({
    ...word,
    index: lastIndex + (position + 1) * INDEX_STEP,
  }))
  return replaceLine(deleteLine(document, next.id), line, [
    {
      ...line,
      startSec: line.startSec ?? next.startSec,
      endSec: next.endSec ?? line.endSec,
      words: [...line.words, ...movedWords],
      placements: [...line.placements, ...next.placements],
    },
  ])
}
