import { readSpellings } from '../chords/spelling'
import { createTokenizer } from '../chords/tokenize'
import { readSectionName } from '../rows/labels'
import type { Row, RowGeometry } from '../types'
import { type Fragment, getLeft, getMedian, getRight } from './fragment'

export interface PageRow extends Row {
  geometry: RowGeometry
  baseline: number
  fragments: Fragment[]
}

/** Distances in font sizes. */
const SAME_ROW_DISTANCE = 0.5
const SPACE_WIDTH = 0.13
const WIDE_GAP_WIDTH = 0.9
const MAX_CHORD_DISTANCE = 1.6
/** Unlike the key that ends a title, as in "Low Tide (G)". */
const INLINE_CHORD_PATTERN = /[[(][A-H][#b♯♭]?m?7?[\])]./

/** Without the asterisk by which a songbook marks a fingering of its own. */
export function getWords({ text }: PageRow): string[] {
  return text.split(/\*? +|\*$/).filter(Boolean)
}

export function isChordNameRow(row: PageRow): boolean {
  return getWords(row).every(readSpellings)
}

/** Several layout steps ask about each row, which is tokenized only once. */
const chordRowCache = new WeakMap<PageRow, boolean>()

function hasMostlyChords(text: string): boolean {
  const words = createTokenizer()(text).filter(({ kind }) => kind === 'word')
  return words.filter(({ spellings }) => spellings).length > words.length / 2
}

/** Unlike `isChordNameRow`, this allows bar lines, strum marks and a remark. */
export function isChordRow(row: PageRow): boolean {
  const result = chordRowCache.get(row) ?? hasMostlyChords(row.text)
  chordRowCache.set(row, result)
  return result
}

export function isBelowChords(
  row: PageRow,
  previous: PageRow | undefined,
): boolean {
  return (
    previous !== undefined &&
    Math.abs(row.baseline - previous.baseline) <
      MAX_CHORD_DISTANCE * row.geometry.fontSize &&
    isChordRow(previous)
  )
}

export function hasChords(row: PageRow): boolean {
  return INLINE_CHORD_PATTERN.test(row.text) || isChordRow(row)
}

export function isLyricRow({ text }: PageRow): boolean {
  const words = text
    .split(' ')
    .filter((word) => /[^\d|/.():x-]{2}/.test(word) && !readSpellings(word))
  return words.length > 1 && !text.includes(':') && !readSectionName(text)
}

export function toComment(row: PageRow): PageRow {
  return { ...row, kind: 'comment' }
}

export function joinFragments(fragments: Fragment[]): PageRow {
  fragments.sort((first, second) => getLeft(first) - getLeft(second))
  const fontSize = getMedian(fragments.map((fragment) => fragment.fontSize))
  const edges: number[] = []
  let text = ''
  let previous: Fragment | undefined
  for (const fragment of fragments) {
    const gap = previous
      ? (getLeft(fragment) - getRight(previous)) / fontSize
      : 0
    // Some programs fake bold type by printing the text twice.
    const isOverprint =
      previous?.text === fragment.text &&
      getLeft(fragment) - getLeft(previous) < 0.1 * fontSize
    if (isOverprint) continue
    const spaceCount = gap > WIDE_GAP_WIDTH ? 3 : gap > SPACE_WIDTH ? 1 : 0
    for (let count = 0; previous && count < spaceCount; count += 1)
      edges.push(getRight(previous))
    text += ' '.repeat(spaceCount) + fragment.text
    for (let index = 0; index < fragment.text.length; index += 1)
      edges.push(fragment.edges[index])
    previous = fragment
  }
  edges.push(getRight(fragments[fragments.length - 1]))
  const baseline = getMedian(fragments.map((fragment) => fragment.baseline))
  return { text, geometry: { edges, fontSize }, baseline, fragments }
}

/** Groups fragments into rows from top to bottom. A superscript stays in its row. */
export function groupRows(fragments: Fragment[]): PageRow[] {
  const groups: Fragment[][] = []
  let baselineSum = 0
  let fontSize = 0
  for (const fragment of [...fragments].sort(
    (first, second) => first.baseline - second.baseline,
  )) {
    const group = groups[groups.length - 1]
    fontSize = Math.max(fontSize, fragment.fontSize)
    const maxDistance =
      SAME_ROW_DISTANCE * Math.min(fontSize, 1.5 * fragment.fontSize)
    if (
      group &&
      fragment.baseline - baselineSum / group.length <= maxDistance
    ) {
      group.push(fragment)
      baselineSum += fragment.baseline
    } else {
      groups.push([fragment])
      baselineSum = fragment.baseline
      fontSize = fragment.fontSize
    }
  }
  return groups.map(joinFragments)
}
