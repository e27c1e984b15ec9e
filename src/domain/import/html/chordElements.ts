import { readSpellings } from '../chords/spelling'
import {
  getChildElements,
  getTextContent,
  type HtmlDocument,
  type HtmlElement,
  type HtmlNode,
} from './parseHtml'

const CHORD_NAME_PATTERN =
  /chord|acorde|akkord|accord|(?:^|\s)(?:ch|crd|c)(?:\s|$)/
const LYRIC_NAME_PATTERN = /lyric|text|word|syllable/
export const LINE_NAME_PATTERN = /(?:^|[\s_-])(?:line|row|songline)(?:\s|$)/
const SEGMENT_NAME_PATTERN = /column|segment|chunk/
/** An inline element that its style lifts above the text. */
const STACKED_TAG_PATTERN = /^(?:b|i|em|span|strong)$/
const STACKED_STYLE_PATTERN = /display: ?block|position: ?absolute/

const INLINE_TAG_PATTERN = /^(?:[biu]|em|span|strong|font|code)$/
const MIN_ATTACHED_CHORD_COUNT = 4
const MIN_CHORD_SHARE = 0.8

function isChordText(text: string): boolean {
  return readSpellings(text.replace(/^[([]|[)\]]$/g, '')) !== null
}

/**
 * Names the elements that only an external style sheet marks as chords, as in
 * `<i>G</i>Sing`: those of a tag and class that touch words and nearly always hold a chord.
 */
export function markStyledChords({ elements }: HtmlDocument): void {
  const groups = new Map<string, HtmlElement[]>()
  for (const { children } of elements) {
    children.forEach((child, index) => {
      const next = children[index + 1]
      const isAttached =
        typeof child !== 'string' &&
        INLINE_TAG_PATTERN.test(child.tag) &&
        typeof next === 'string' &&
        /^[A-Za-z\u00c0-\u1fff]/.test(next)
      if (!isAttached) return
      const group = groups.get(getStyleKey(child)) ?? []
      groups.set(getStyleKey(child), group)
      group.push(child)
    })
  }
  const chordKeys = new Set(
    Array.from(groups.keys()).filter((key) => areChords(groups.get(key) ?? [])),
  )
  for (const element of elements)
    if (chordKeys.has(getStyleKey(element))) element.names += ' chord'
}

function getStyleKey({ tag, attributes }: HtmlElement): string {
  return `${tag}.${attributes.class ?? ''}`
}

function areChords(elements: HtmlElement[]): boolean {
  const chordCount = elements.filter(
    ({ children: [text] }) => typeof text === 'string' && isChordText(text),
  ).length
  return (
    chordCount >= MIN_ATTACHED_CHORD_COUNT &&
    chordCount >= MIN_CHORD_SHARE * elements.length
  )
}

/** The symbol of an element that is one chord; '' for an empty slot; otherwise null. */
export function readChordElement(element: HtmlElement): string | null {
  const { tag, names, attributes, children } = element
  const isMarked =
    tag === 'rt' ||
    // A lower-case superscript is an ordinal or a footnote mark.
    (tag === 'sup' && /^[A-H]/.test(getTextContent(element))) ||
    'data-chord' in attributes ||
    (STACKED_TAG_PATTERN.test(tag) &&
      STACKED_STYLE_PATTERN.test(attributes.style ?? '')) ||
    CHORD_NAME_PATTERN.test(names)
  if (!isMarked || children.length > 5) return null
  if (
    getChildElements(element).some(
      (child) =>
        CHORD_NAME_PATTERN.test(child.names) ||
        LYRIC_NAME_PATTERN.test(child.names),
    )
  ) {
    return null
  }
  const content = getTextContent(element)
  const symbol = content.trim()
  if (symbol === '') return attributes['data-chord'] ? null : ''
  // Ruby text holds all the chords of its syllable.
  const symbols = tag === 'rt' ? symbol.split(/\s+/) : [symbol]
  return symbols.every(isChordText) && !/^[\u00a0 ]{2}\s*\S/.test(content)
    ? symbol
    : null
}

/** "chordpro-lyric" names a lyric, but "chord-text" a chord. */
function isLyricElement({ names }: HtmlElement): boolean {
  return (
    names.includes('lyric') ||
    (LYRIC_NAME_PATTERN.test(names) && !CHORD_NAME_PATTERN.test(names))
  )
}

function writeSegment(symbol: string, lyricNodes: HtmlNode[]): string {
  const lyric = lyricNodes.map(getTextContent).join('').replace(/\s+/g, ' ')
  return symbol ? `[${symbol}]${lyric}` : lyric
}

/** Reads a box that stacks one chord on its syllables and flows like a word, as "[G]Sing ". */
export function readSegment(element: HtmlElement): string | null {
  const { tag, names } = element
  const children = getChildElements(element)
  const [first, second] = children
  if (!first || children.length > 2 || LINE_NAME_PATTERN.test(names))
    return null
  if (!second) {
    const isBareLyric =
      isLyricElement(first) && SEGMENT_NAME_PATTERN.test(names)
    return isBareLyric ? writeSegment('', [first]) : null
  }
  // "chords" names a whole row, even one that holds a single chord.
  if (isLyricElement(first) || /chords\b/.test(first.names)) return null
  const symbol = readChordElement(first)
  if (symbol === null) return null
  if (isLyricElement(second)) return writeSegment(symbol, [second])
  return tag === 'span' && second.tag === 'br'
    ? writeSegment(
        symbol,
        element.children.slice(element.children.indexOf(second)),
      )
    : null
}

/** The cells' chords when a table row holds only chords, each above a lyric cell. */
export function readChordCells(
  row: HtmlElement,
  nextRow: HtmlElement | undefined,
): string[] | null {
  if (row.tag !== 'tr' || nextRow?.tag !== 'tr') return null
  const readCells = (tableRow: HtmlElement): string[] =>
    getChildElements(tableRow).map((cell) => getTextContent(cell).trim())
  const isChordRow = (cells: string[]): boolean =>
    cells.some(Boolean) &&
    cells.every((cell) => cell === '' || cell.split(/\s+/).every(isChordText))
  const cells = readCells(row)
  // One cell for the whole row aligns its chords with spaces.
  if (cells.length === 1 && /\u00a0{2}|\S  +\S/.test(getTextContent(row)))
    return null
  const hasLyricsBelow =
    /lyric/.test(nextRow.names + getChildElements(nextRow)[0]?.names) ||
    !isChordRow(readCells(nextRow))
  return isChordRow(cells) && hasLyricsBelow ? cells : null
}
