import { ENGLISH_NOTATION } from '../chords/notation'
import { readSpellings } from '../chords/spelling'
import { assertWithinLimit } from '../limits'
import { classifyRows } from '../rows/classifyRows'
import { readFieldRow } from '../rows/fields'
import { cleanArtist, cleanTitle, splitTitle } from '../rows/header'
import { readSectionName } from '../rows/labels'
import { hasInlineTags, readTaggedRow } from '../text/chordTags'
import { hasDirective } from '../text/directives'
import { readText } from '../text/readText'
import type { Row, SheetMetadata, SheetSource } from '../types'
import { markStyledChords } from './chordElements'
import {
  getAncestry,
  getTextContent,
  type HtmlDocument,
  type HtmlElement,
  parseHtml,
} from './parseHtml'
import { readEmbeddedSheet } from './readEmbeddedSheet'
import { type HtmlLine, renderLines } from './renderLines'

const PART_OF_SHEET_TAG_PATTERN = /^(?:p|span|table|tbody|tr|td|li)$/
const PART_OF_SHEET_NAME_PATTERN =
  /line|row|verse|chorus|bridge|paragraph|stanza|section/
const LABEL_NAME_PATTERN = /label|comment|section-?(?:name|title)|heading/
/** An index of artists by initial, or a choice of keys: "A B C D E", "A Bb B C Db D Eb E". */
const ALPHABET_PATTERN =
  /\bA\b[^a-z]{1,3}(?:\S{2,5} )?B[ |·]{1,3}C[ |·]{1,3}(?:\S{2,5} )?D[ |·]{1,3}(?:\S{2,5} )?E\b/
const TAGGED_CHORD_PATTERN = /\[ch\]/
/** "[Am]Hello", or chords spaced out above a lyric. */
const UNTAGGED_CHORD_PATTERN =
  /\[[A-G][#b]?m?7?\][A-Za-z]|[A-G][#b]?m?7? {3,80}[A-G]/
const MAX_SHEET_LINE_LENGTH = 2000
const MAX_HEADER_LINE_COUNT = 40

function toRow({ text, block }: HtmlLine, isSheetInline: boolean): Row {
  const isHeading = /^h[2-6]$/.test(block.tag)
  const row = readTaggedRow(text, isSheetInline)
  if (block.tag === 'address') return { text: row.text, kind: 'comment' }
  if (
    !isHeading &&
    !(LABEL_NAME_PATTERN.test(block.names) && block.children.length === 1)
  )
    return row
  if (readFieldRow(row.text.trim(), ENGLISH_NOTATION)) return row
  const sectionName = readSectionName(row.text.trim())
  return {
    text: sectionName ?? row.text,
    kind: isHeading || sectionName ? 'section' : 'comment',
  }
}

function toRows(lines: HtmlLine[]): Row[] {
  const isSheetInline = hasInlineTags(lines.map(({ text }) => text))
  return lines.map((line) => toRow(line, isSheetInline))
}

function renderContentLines(
  document: HtmlDocument,
  keepsLineBreaks: boolean,
): HtmlLine[] {
  return renderLines(document, keepsLineBreaks).filter(
    (line) => !ALPHABET_PATTERN.test(line.text) || isInPre(line),
  )
}

/** The lines that hold chords together with lyrics, or failing that, several chords. */
function findSheetLines(lines: HtmlLine[]): HtmlLine[] {
  const filledLines = lines.filter(
    ({ text, block }) =>
      text.trim() !== '' &&
      text.length <= MAX_SHEET_LINE_LENGTH &&
      // A list of single words is a menu.
      (block.tag !== 'li' || /\S\s+\S/.test(text)),
  )
  assertWithinLimit(filledLines.length, 'htmlLineCount')
  const { rows, sourceIndexes } = classifyRows(toRows(filledLines))
  const pairedLines = rows.flatMap((row, index) => {
    if (row.kind === 'inline' && row.chords.length > 0)
      return filledLines[sourceIndexes[index]]
    const isPaired =
      row.kind === 'chords' &&
      row.canPair &&
      rows[index + 1]?.kind === 'text' &&
      (/\s\s/.test(row.row.text) ||
        filledLines[sourceIndexes[index]].block ===
          filledLines[sourceIndexes[index + 1]].block)
    return isPaired
      ? [
          filledLines[sourceIndexes[index]],
          filledLines[sourceIndexes[index + 1]],
        ]
      : []
  })
  if (pairedLines.length > 0) return pairedLines
  return rows.flatMap((row, index) =>
    row.kind === 'chords' &&
    row.chords.length > 1 &&
    row.row.text.trim().length < 200 &&
    (row.row.isTagged || isInPre(filledLines[sourceIndexes[index]]))
      ? filledLines[sourceIndexes[index]]
      : [],
  )
}

function isInPre({ block }: HtmlLine): boolean {
  return getAncestry(block).some(({ tag }) => tag === 'pre')
}

/** The smallest element around `sheetLines` that is more than one verse or line. */
function findContainer(sheetLines: HtmlLine[]): HtmlElement {
  const first = getAncestry(sheetLines[0].block)
  const last = getAncestry(sheetLines[sheetLines.length - 1].block)
  const shared = first.filter((element, depth) => element === last[depth])
  const isPartOfSheet = ({ tag, names }: HtmlElement, depth: number): boolean =>
    tag !== 'pre' &&
    shared[depth - 1]?.tag !== 'body' &&
    (PART_OF_SHEET_TAG_PATTERN.test(tag) ||
      PART_OF_SHEET_NAME_PATTERN.test(names))
  let depth = shared.length - 1
  while (depth > 0 && isPartOfSheet(shared[depth], depth)) depth -= 1
  return shared[depth]
}

/** The index range of the sheet within the page's lines. */
function findSheetRange(
  lines: HtmlLine[],
  sheetLines: HtmlLine[],
): [number, number] {
  const preformattedLines = sheetLines.filter(isInPre)
  const anchors =
    preformattedLines.length * 2 > sheetLines.length
      ? preformattedLines
      : sheetLines
  const container = findContainer(anchors)
  const isInside = lines.map(
    (line) =>
      getAncestry(line.block).includes(container) &&
      (anchors === sheetLines || isInPre(line)),
  )
  const start = isInside.indexOf(true)
  const firstAnchorIndex = lines.indexOf(anchors[0])
  // The title, the artist and menus may share the container with the sheet.
  const headerEnd = lines.reduce(
    (end, line, index) =>
      index >= start &&
      index < firstAnchorIndex &&
      ((isInside[index] && isMenuLine(line)) ||
        isNameLine(line, lines[index - 1]))
        ? index + 1
        : end,
    start,
  )
  const isLabelAbove =
    headerEnd > 0 && readSectionName(lines[headerEnd - 1].text.trim()) !== null
  const lastAnchorIndex = lines.indexOf(anchors[anchors.length - 1])
  const menuIndex = lines.findIndex(
    (line, index) =>
      index > lastAnchorIndex && isInside[index] && isMenuLine(line),
  )
  return [
    isLabelAbove ? headerEnd - 1 : headerEnd,
    menuIndex < 0 ? isInside.lastIndexOf(true) + 1 : menuIndex,
  ]
}

/** A link to a chord's diagram or to the chorus is part of the sheet. */
function isMenuLine({ text, isLink }: HtmlLine): boolean {
  return (
    isLink &&
    !text.includes('[ch]') &&
    !text
      .split(/[\s|,-]+/)
      .filter(Boolean)
      .every(readSpellings) &&
    !readSectionName(text.trim())
  )
}

function isTitleLine({ block }: HtmlLine): boolean {
  return (
    block.tag === 'h1' ||
    /(?:^|\s)(?:song[-_]?)?title(?:\s|$)/.test(block.names)
  )
}

function isArtistLine(
  { text, block }: HtmlLine,
  previous: HtmlLine | undefined,
): boolean {
  if (/artist|subtitle|song-?author/.test(block.names)) return true
  const isByline = /^h[23]$/.test(block.tag) || /^\s*by\s/i.test(text)
  return (
    previous !== undefined &&
    isTitleLine(previous) &&
    isByline &&
    !readSectionName(text.trim())
  )
}

function isNameLine(line: HtmlLine, previous: HtmlLine | undefined): boolean {
  return (
    line.text.trim() !== '' &&
    (isTitleLine(line) || isArtistLine(line, previous))
  )
}

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim().slice(0, 500)
}

/** Reads the headings and fields above the sheet; the nearest of each wins. */
function readPageHeader(headerLines: HtmlLine[]): SheetMetadata {
  let metadata: SheetMetadata = {}
  headerLines.forEach((line, index) => {
    const text = collapseSpaces(readTaggedRow(line.text).text)
    const nextText = collapseSpaces(headerLines[index + 1]?.text ?? '')
    const isFieldName = text.endsWith(':') || line.block.tag === 'dt'
    const fields = readFieldRow(
      isFieldName ? `${text} ${nextText}` : text,
      ENGLISH_NOTATION,
    )
    if (isTitleLine(line)) {
      const hasArtistBelow =
        index + 1 < headerLines.length &&
        isArtistLine(headerLines[index + 1], line)
      metadata = {
        ...metadata,
        ...(hasArtistBelow ? { title: cleanTitle(text) } : splitTitle(text)),
      }
    } else if (fields) metadata = { ...metadata, ...fields.metadata }
    else if (isArtistLine(line, headerLines[index - 1]))
      metadata.artist = cleanArtist(text)
  })
  return metadata
}

/** Reads "Title Chords by Artist | Site" or "Title - Artist - Site". */
function readDocumentTitle({ elements }: HtmlDocument): SheetMetadata {
  const element = elements.find(({ tag }) => tag === 'title')
  const siteName = elements.find(
    ({ attributes }) => attributes.property === 'og:site_name',
  )?.attributes.content
  const [text] = collapseSpaces(getTextContent(element ?? '')).split(/ [|@] /)
  const names = text.split(/ [-–] /).filter((name) => name !== siteName)
  return names[0] ? splitTitle(names.slice(0, 2).join(' - ')) : {}
}

/** A heading that opens the sheet and names the song: it repeats `pageTitle`, or the page has none. */
function findTitleHeading(rows: Row[], pageTitle?: string): Row | undefined {
  const row = rows.find(({ text }) => text.trim() !== '')
  if (row?.kind !== 'section') return undefined
  const text = collapseSpaces(row.text)
  const isTitle = pageTitle ? text === pageTitle : !readSectionName(text)
  return isTitle ? row : undefined
}

function readLayout(
  document: HtmlDocument,
  keepsLineBreaks: boolean,
): SheetSource | null {
  const lines = renderContentLines(document, keepsLineBreaks)
  const sheetLines = findSheetLines(lines)
  if (sheetLines.length === 0) return null
  const [start, end] = findSheetRange(lines, sheetLines)
  const header = readPageHeader(
    lines
      .slice(0, start)
      .filter(({ text }) => text.trim() !== '')
      .slice(-MAX_HEADER_LINE_COUNT),
  )
  const sheetText = lines
    .slice(start, end)
    .map(({ text }) => text)
    .join('\n')

  const source = hasDirective(sheetText)
    ? readText(sheetText)[0]
    : { rows: toRows(lines.slice(start, end)), metadata: {} }
  const pageMetadata = { ...readDocumentTitle(document), ...header }
  const heading = findTitleHeading(source.rows, pageMetadata.title)
  return {
    rows: source.rows.filter((row) => row !== heading),
    metadata: {
      title: header.title ?? (heading && collapseSpaces(heading.text)),
      ...source.metadata,
    },
    fallbackMetadata: pageMetadata,
  }
}

/** Finds the chord sheet among a page's navigation, adverts and comments. */
export function readHtml(html: string): SheetSource {
  const document = parseHtml(html)
  markStyledChords(document)
  return (
    readEmbeddedSheet(document, TAGGED_CHORD_PATTERN) ??
    readLayout(document, false) ??
    // Less certain than the page's own text, since it may be an excerpt.
    readEmbeddedSheet(document, UNTAGGED_CHORD_PATTERN) ??
    readLayout(document, true) ?? {
      // Letters without lyrics are the page's index or its choice of keys.
      rows: toRows(
        renderContentLines(document, false).filter(
          ({ text }) => !text.trim().split(/\s+/).every(readSpellings),
        ),
      ),
      metadata: readDocumentTitle(document),
    }
  )
}
