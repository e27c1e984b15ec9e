import { ENGLISH_NOTATION } from '../chords/notation'
import { readFieldRow } from '../rows/fields'
import type { Row } from '../types'

const FRONT_MATTER_DELIMITER = '---'
const PROPERTY_PATTERN = /^[\w-]{1,40}:(?:\s|$)/
const NESTED_VALUE_PATTERN = /^(?:\s|- |$)/

export function isCodeFence(line: string): boolean {
  return line.startsWith('```') && /^`{3,8}[\w-]{0,20}$/.test(line.trimEnd())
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
