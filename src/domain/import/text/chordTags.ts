import { isInstruction } from '../rows/labels'
import type { Row } from '../types'

const WORD_PATTERN = /[A-Za-z\u00c0-\u1fff]{2}|[\u3040-\ud7af]/

/** Sites tag the chords of "Intro: G D (x2)" and "Key: G" too; those are not sung. */
function getUntaggedText(line: string): string {
  return line
    .replace(/^[^:[]{0,40}:/, '')
    .replace(/\[ch\][^[]*\[\/ch\]|\[\/?tab\]/gi, ' ')
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, '')
}

function hasWordsBesideTags(line: string): boolean {
  const text = getUntaggedText(line)
  return WORD_PATTERN.test(text) && !isInstruction(text)
}

/** A remark beside chords has a word or two, in lower case or set apart. */
function hasSentenceBesideTags(line: string): boolean {
  return (
    (/\[\/ch\] [A-Z][a-z]/.test(line) ||
      /[a-z]{2} [a-z]{2,9} [a-z]/i.test(getUntaggedText(line))) &&
    hasWordsBesideTags(line)
  )
}

/** Whether a sheet puts its `[ch]` tags among the words, and not on rows above them. */
export function hasInlineTags(lines: string[]): boolean {
  const taggedLines = lines.filter((line) => line.includes('[ch]'))
  const inlineCount = taggedLines.filter(hasWordsBesideTags).length
  return inlineCount > 1 && inlineCount > taggedLines.length / 2
}

/** Reads the `[ch]` and `[tab]` tags of chord sites, which take no column. */
export function readTaggedRow(line: string, isSheetInline = false): Row {
  if (!/\[\/?(?:ch|tab)\]/i.test(line)) return { text: line }
  const text = line.replace(/\[\/?tab\]/gi, '')
  const untagged = text.replace(/\[\/?ch\]/gi, '')
  if (untagged === text) return { text }
  const isAmongLyrics =
    isSheetInline ||
    /\[\/ch\][A-Za-z]{2}|[a-z]\[ch\]/.test(text) ||
    hasSentenceBesideTags(text)
  return isAmongLyrics
    ? { text: text.replace(/\[ch\]\[?/gi, '[').replace(/\]?\[\/ch\]/gi, ']') }
    : { text: untagged, isTagged: true }
}
