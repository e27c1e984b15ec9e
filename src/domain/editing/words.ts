import type {
  ChordPlacement,
  IdGenerator,
  Line,
  SongDocument,
  Word,
} from '../sheet/model'
import { INDEX_STEP, spreadIndexes } from '../sheet/order'
import { findLine, findWord, replaceLine } from './document'

/** New words go before `nextWordId`, or at the end of the line when it is null. */
export interface WordGap {
  lineId: string
  nextWordId: string | null
}

export function splitIntoWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean)
}

/** Spaces the words evenly between their neighbours, so that a long paste leaves gaps too. */
export function createWords(
  texts: string[],
  previous: Word | undefined,
  next: Word | undefined,
  generateId: IdGenerator,
): Word[] {
  const indexes = spreadIndexes(texts.length, previous, next)
  return texts.map((text, position) => ({
    id: generateId(),
    index: indexes[position],
    text,
    startSec: null,
    endSec: null,
  }))
}

/** A chord-only line becomes a lyric line, with its chords spread over the words. */
function spreadChords(line: Line, words: Word[]): ChordPlacement[] {
  return line.placements.map((placement, position, { length }) => ({
    ...placement,
    wordId: words[Math.floor((position * words.length) / length)].id,
    barIndex: null,
    moved: true,
  }))
}

export function insertWords(
  document: SongDocument,
  { lineId, nextWordId }: WordGap,
  text: string,
  generateId: IdGenerator,
): SongDocument {
  const line = findLine(document, lineId)
  const texts = splitIntoWords(text)
  if (line?.kind !== 'lyric' && line?.kind !== 'chords') return document
  if (texts.length === 0) return document
  const next = line.words.find(({ id }) => id === nextWordId)
  const position = next ? line.words.indexOf(next) : line.words.length
  const words = createWords(texts, line.words[position - 1], next, generateId)
  return replaceLine(document, line, [
    {
      ...line,
      kind: 'lyric',
      barCount: null,
      words: [...line.words, ...words],
      placements:
        line.words.length === 0 ? spreadChords(line, words) : line.placements,
    },
  ])
}

/** The word's chords stay, in order: on the next word, after the last, or on a chord-only line. */
export function removeWord(
  document: SongDocument,
  wordId: string,
): SongDocument {
  const found = findWord(document, wordId)
  if (!found) return document
  const { line, word } = found
  const words = line.words.filter((other) => other !== word)
  if (words.length + line.placements.length === 0) {
    return replaceLine(document, line, [])
  }

  const next: Word | undefined = words[line.words.indexOf(word)]
  const neighbor: Word | undefined = next ?? words[words.length - 1]
  const indexes = line.placements.map(({ index }) => index)
  const firstIndex = next
    ? Math.min(...indexes) - indexes.length * INDEX_STEP
    : Math.max(...indexes) + INDEX_STEP
  const placements = line.placements.map((placement, position) =>
    placement.wordId === wordId
      ? {
          ...placement,
          wordId: neighbor?.id ?? null,
          characterOffset: next ? 0 : (neighbor?.text.length ?? 0),
          index: firstIndex + position * INDEX_STEP,
        }
      : placement,
  )
  const kind = words.length > 0 ? 'lyric' : 'chords'
  return replaceLine(document, line, [{ ...line, kind, words, placements }])
}

/** Keeps a chord on its letter when "housein" becomes "house in", or "house" becomes "a house". */
function reanchorPlacement(
  placement: ChordPlacement,
  previousText: string,
  words: Word[],
): ChordPlacement {
  const keptWord = words.find(({ text }) => text === previousText)
  if (keptWord) return { ...placement, wordId: keptWord.id }
  let characterOffset = placement.characterOffset
  if (characterOffset < previousText.length) {
    for (const { id, text } of words) {
      if (characterOffset < text.length) {
        return { ...placement, wordId: id, characterOffset }
      }
      characterOffset -= text.length
    }
  }
  const { id, text } = words[words.length - 1]
  return { ...placement, wordId: id, characterOffset: text.length }
}

/** Text with spaces becomes several words, and empty text removes the word. */
export function changeWord(
  document: SongDocument,
  wordId: string,
  text: string,
  generateId: IdGenerator,
): SongDocument {
  const [firstText, ...otherTexts] = splitIntoWords(text)
  if (firstText === undefined) return removeWord(document, wordId)
  const found = findWord(document, wordId)
  if (!found) return document
  const { line, word } = found
  const next = line.words[line.words.indexOf(word) + 1]
  const words = [
    { ...word, text: firstText },
    ...createWords(otherTexts, word, next, generateId),
  ]
  return replaceLine(document, line, [
    {
      ...line,
      words: [...line.words.filter((other) => other !== word), ...words],
      placements: line.placements.map((placement) =>
        placement.wordId === wordId
          ? reanchorPlacement(placement, word.text, words)
          : placement,
      ),
    },
  ])
}
