import { ENGLISH_NOTATION } from '../chords/notation'
import { readFieldRow } from '../rows/fields'
import { splitTitle } from '../rows/header'
import type { Row } from '../types'
import type { Directive } from './directives'

const FRONT_MATTER_DELIMITER = '---'
const PROPERTY_PATTERN = /^[\w-]{1,40}:(?:\s|$)/
const SUBHEADING_PATTERN = /^## [^\s#][^#\n]*$/m
const OPENING_HEADING_PATTERN = /^# [^a-z\n][^:\n]{0,80}[^.:\s]\r?\n\r?\n/
const NESTED_VALUE_PATTERN = /^(?:\s|- |$)/

export function isCodeFence(line: string): boolean {
  return line.startsWith('```') && /^`{3,8}[\w-]{0,20}$/.test(line.trimEnd())
}

/** Unlike a ChordPro file's remarks, Markdown has subheadings, or one heading as its first paragraph. */
export function hasMarkdownHeadings(text: string): boolean {
  return text.includes('\n#')
    ? SUBHEADING_PATTERN.test(text)
    : OPENING_HEADING_PATTERN.test(text.slice(0, 200))
}

/** Rewrites "# Title" and "## Chorus" as the directives that mean the same. */
export function readHeading(line: string): (Directive | string)[] {
  const [, marks, text] = /^(#{1,6}) +(\S.*)$/.exec(line.trimEnd()) ?? []
  if (!text) return [line]
  if (marks.length > 1) return [{ name: 'comment', value: text }]
  const { title = '', artist = '' } = splitTitle(text)
  return [
    { name: 'title', value: title },
    { name: 'artist', value: artist },
  ]
}

function readProperty(line: string): Row {
  const text = line.replace(/: ["']([^"']*)["']$/, ': $1')
  return readFieldRow(text, ENGLISH_NOTATION)
    ? { text }
    : { kind: 'comment', text }
}

/** Takes off the YAML block with which note apps and site generators open a file. */
export function splitFrontMatter(lines: string[]): {
  propertyRows: Row[]
  bodyLines: string[]
} {
  const isDelimiter = (line: string): boolean =>
    line.trimEnd() === FRONT_MATTER_DELIMITER
  const end = isDelimiter(lines[0])
    ? lines.findIndex((line, index) => index > 0 && isDelimiter(line))
    : -1
  const properties = lines.slice(1, Math.max(1, end))
  const isFrontMatter =
    PROPERTY_PATTERN.test(properties[0] ?? '') &&
    properties.every(
      (line) => PROPERTY_PATTERN.test(line) || NESTED_VALUE_PATTERN.test(line),
    )
  return isFrontMatter
    ? {
        propertyRows: properties.map(readProperty),
        bodyLines: lines.slice(end + 1),
      }
    : { propertyRows: [], bodyLines: lines }
}
